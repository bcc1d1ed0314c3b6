import { createBlockPlan } from "../frontend/domain/blockPlan.js";
import { applyCalibration, rotateToVehicleAxes } from "../frontend/domain/calibration.js";
import { createPlanSummary } from "../frontend/domain/planSummary.js";
import { ZERO_TILT } from "../frontend/domain/tilt.js";

const INVERSE_DIRECTIONS = { front: "front", rear: "rear", left: "right", right: "left" };

async function readRecord(storage, key) {
	return JSON.parse(await storage.getItem(key))?.data;
}

/** The vehicle's tilt after the plan's next step; a caravan takes two steps. */
function getPlannedTilt(vehicle, tilt) {
	const plan = createBlockPlan(vehicle, tilt);
	const { outcome } = createPlanSummary({ vehicle, plan, baselineTilt: tilt });
	if (outcome === "jockeyOnly") return { ...tilt, pitchDeg: 0 };
	const endTilt = outcome === "noBlocks" ? ZERO_TILT : plan.residualTilt;
	return vehicle.type === "caravan" ? { ...tilt, rollDeg: endTilt.rollDeg } : endTilt;
}

/** The device tilt once the stored active vehicle follows its plan; null without one. */
export async function getDriveTarget(storage, deviceTilt) {
	const settings = await readRecord(storage, "settings");
	const vehicle = await readRecord(storage, `vehicle/${settings?.activeVehicleId}`);
	if (!vehicle) return null;

	const calibration = vehicle.calibration[settings.preferredSource ?? "phone"];
	const { pitchDeg, rollDeg } = getPlannedTilt(
		vehicle,
		applyCalibration(deviceTilt, calibration),
	);
	return rotateToVehicleAxes(
		{ pitchDeg: pitchDeg + calibration.pitch, rollDeg: rollDeg + calibration.roll },
		INVERSE_DIRECTIONS[calibration.direction],
	);
}
