import { createCalibration } from "../../frontend/domain/calibration.js";
import { ZERO_TILT } from "../../frontend/domain/tilt.js";

export const RAMP = {
	id: "ramp",
	label: "Ramp",
	quantity: 2,
	stepsMm: [40, 70, 100],
	isStackable: false,
};
export const PAD = {
	id: "pad",
	label: "Pad",
	quantity: 4,
	stepsMm: [25],
	isStackable: true,
};

const COMMON_FIELDS = {
	mode: "blocks",
	maxAirLiftMm: 100,
	toleranceDeg: 0.3,
	calibration: {
		phone: createCalibration("front", ZERO_TILT),
		sensor: createCalibration("front", ZERO_TILT),
	},
	createdAt: "2026-06-01T09:00:00.000Z",
	updatedAt: "2026-06-01T09:00:00.000Z",
};

export const MOTORHOME = {
	...COMMON_FIELDS,
	id: "motorhome",
	name: "Ducato",
	type: "motorhome",
	axles: 2,
	trackWidthMm: 1800,
	wheelbaseMm: 3450,
	jockeyDistanceMm: null,
	blocks: [RAMP, PAD],
};

export const CARAVAN = {
	...COMMON_FIELDS,
	id: "caravan",
	name: "Family caravan",
	type: "caravan",
	axles: 1,
	trackWidthMm: 2000,
	wheelbaseMm: null,
	jockeyDistanceMm: 3500,
	blocks: [RAMP],
};

export const TWIN_AXLE_CARAVAN = {
	...CARAVAN,
	id: "twin",
	name: "Twin axle",
	axles: 2,
	wheelbaseMm: 800,
};

export const AIR_VAN = {
	...MOTORHOME,
	id: "van",
	name: "Weekend van",
	type: "van",
	mode: "air",
	blocks: [],
};

/** Storage records for an installation with `vehicles`, the first of them active. */
export function createRecords(vehicles, settings = {}) {
	return {
		settings: {
			onboardingDone: true,
			activeVehicleId: vehicles[0]?.id ?? null,
			...settings,
		},
		...Object.fromEntries(vehicles.map((vehicle) => [`vehicle/${vehicle.id}`, vehicle])),
	};
}

/** Storage records for an installation that measures with the paired `device`. */
export function createPairedRecords(vehicles, device, settings = {}) {
	const { id, name } = device;
	return {
		...createRecords(vehicles, { preferredSource: "sensor", ...settings }),
		sensors: [{ id, name, lastConnectedAt: COMMON_FIELDS.createdAt, isLastUsed: true }],
	};
}

/** The stored strings of `records`, by key. */
export function encodeRecords(records) {
	return Object.fromEntries(
		Object.entries(records).map(([key, data]) => [
			key,
			JSON.stringify({ version: 1, data }),
		]),
	);
}
