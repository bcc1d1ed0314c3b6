export const ROUTES = {
	quickstart: "Quickstart",
	level: "Level",
	blockPlan: "BlockPlan",
	driveUp: "DriveUp",
	calibration: "Calibration",
	vehicles: "Vehicles",
	vehicleEditor: "VehicleEditor",
	sensors: "Sensors",
	weather: "Weather",
	settings: "Settings",
	language: "Language",
	manual: "Manual",
	manualChapter: "ManualChapter",
	licences: "Licences",
};

/** A navigation state whose stack holds exactly `routeNames`, bottom first. */
export function createStackState(...routeNames) {
	return { index: routeNames.length - 1, routes: routeNames.map((name) => ({ name })) };
}
