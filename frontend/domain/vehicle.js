import { z } from "zod";
import { calibrationSchema, DEFAULT_CALIBRATION } from "./calibration.js";

export const VEHICLE_TYPES = ["caravan", "motorhome", "van"];
export const MAX_VEHICLE_COUNT = 50;
export const MAX_BLOCK_TYPE_COUNT = 8;
export const MAX_STEP_COUNT = 6;

export const LIMITS = {
	nameLength: { min: 1, max: 40 },
	trackWidthMm: { min: 1200, max: 2800 },
	wheelbaseMm: { min: 1500, max: 6000 },
	axleSpacingMm: { min: 600, max: 6000 },
	jockeyDistanceMm: { min: 1000, max: 8000 },
	maxAirLiftMm: { min: 10, max: 300 },
	toleranceDeg: { min: 0.1, max: 1 },
	labelLength: { min: 1, max: 30 },
	quantity: { min: 1, max: 20 },
	stepMm: { min: 10, max: 200 },
};

/** The unnamed profile that Level uses until the user creates a vehicle. */
export const DEFAULT_PROFILE = {
	id: null,
	name: "",
	type: "caravan",
	axles: 1,
	trackWidthMm: null,
	wheelbaseMm: null,
	jockeyDistanceMm: null,
	mode: "blocks",
	maxAirLiftMm: 100,
	toleranceDeg: 0.3,
	blocks: [],
	calibration: DEFAULT_CALIBRATION,
};

const RAMP_DEFAULTS = { quantity: 2, isStackable: false };

export const RAMP_PRESETS = [
	{ label: "Thule", stepsMm: [44, 78, 112], ...RAMP_DEFAULTS },
	{ label: "Fiamma Level Up", stepsMm: [40, 70, 100], ...RAMP_DEFAULTS },
	{ label: "Milenco Triple", stepsMm: [40, 80, 120], ...RAMP_DEFAULTS },
	{ label: "Milenco Quattro", stepsMm: [40, 80, 120, 160], ...RAMP_DEFAULTS },
	{ label: "Froli", stepsMm: [45, 75, 105], ...RAMP_DEFAULTS },
];

/** Its label is translated, so the caller supplies it. */
export const PAD_PRESET = { stepsMm: [25], quantity: 4, isStackable: true };

/** The limits of each length field that this type, axle count and mode need. */
export function getLengthLimits({ type, axles, mode }) {
	const isCaravan = type === "caravan";
	return {
		trackWidthMm: LIMITS.trackWidthMm,
		...(!isCaravan && { wheelbaseMm: LIMITS.wheelbaseMm }),
		...(isCaravan && axles === 2 && { wheelbaseMm: LIMITS.axleSpacingMm }),
		...(isCaravan && { jockeyDistanceMm: LIMITS.jockeyDistanceMm }),
		...(mode === "air" && { maxAirLiftMm: LIMITS.maxAirLiftMm }),
	};
}

export function isInRange(value, { min, max }) {
	return value !== null && value >= min && value <= max;
}

function limitNumber(schema, { min, max }) {
	return schema.min(min).max(max);
}

const blockTypeSchema = z.object({
	id: z.string().min(1),
	label: z.string().min(1),
	quantity: limitNumber(z.int(), LIMITS.quantity),
	stepsMm: z.array(limitNumber(z.int(), LIMITS.stepMm)).min(1).max(MAX_STEP_COUNT),
	isStackable: z.boolean().default(true),
});

export const vehicleSchema = z
	.object({
		id: z.string().min(1),
		name: z.string().min(1),
		type: z.enum(VEHICLE_TYPES),
		axles: z.literal([1, 2]),
		trackWidthMm: z.int(),
		wheelbaseMm: z.int().nullable(),
		jockeyDistanceMm: z.int().nullable(),
		mode: z.enum(["blocks", "air"]),
		maxAirLiftMm: z.int(),
		toleranceDeg: limitNumber(z.number(), LIMITS.toleranceDeg),
		blocks: z.array(blockTypeSchema).max(MAX_BLOCK_TYPE_COUNT),
		calibration: calibrationSchema,
		createdAt: z.iso.datetime(),
		updatedAt: z.iso.datetime(),
	})
	.refine(
		(vehicle) =>
			Object.entries(getLengthLimits(vehicle)).every(([field, limits]) =>
				isInRange(vehicle[field], limits),
			),
		"A length that the vehicle type requires is null or outside its limits",
	);
