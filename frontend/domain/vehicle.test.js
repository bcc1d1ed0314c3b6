import {
	AIR_VAN,
	CARAVAN,
	MOTORHOME,
	RAMP,
	TWIN_AXLE_CARAVAN,
} from "../../tests/support/vehicleFixtures.js";
import { getLengthLimits, PAD_PRESET, RAMP_PRESETS, vehicleSchema } from "./vehicle.js";

const TRACK_LIMITS = { trackWidthMm: { min: 1200, max: 2800 } };
const JOCKEY_LIMITS = { jockeyDistanceMm: { min: 1000, max: 8000 } };
const WHEELBASE_LIMITS = { wheelbaseMm: { min: 1500, max: 6000 } };

test.each([
	["a caravan", CARAVAN, JOCKEY_LIMITS],
	[
		"a twin axle",
		TWIN_AXLE_CARAVAN,
		{ ...JOCKEY_LIMITS, wheelbaseMm: { min: 600, max: 6000 } },
	],
	["a motorhome", MOTORHOME, WHEELBASE_LIMITS],
	[
		"a van in air mode",
		AIR_VAN,
		{ ...WHEELBASE_LIMITS, maxAirLiftMm: { min: 10, max: 300 } },
	],
])("getLengthLimits lists the lengths of %s", (_, vehicle, expectedLimits) => {
	expect(getLengthLimits(vehicle)).toEqual({ ...TRACK_LIMITS, ...expectedLimits });
});

describe("vehicleSchema", () => {
	test.each([CARAVAN, TWIN_AXLE_CARAVAN, MOTORHOME, AIR_VAN])(
		"accepts $name",
		(vehicle) => {
			expect(vehicleSchema.parse(vehicle)).toEqual(vehicle);
		},
	);

	test.each([
		{ name: "" },
		{ type: "trailer" },
		{ axles: 3 },
		{ trackWidthMm: 1199 },
		{ trackWidthMm: 1800.5 },
		{ wheelbaseMm: null },
		{ toleranceDeg: 0 },
		{ calibration: {} },
		{ createdAt: "yesterday" },
	])("rejects a motorhome with %j", (fields) => {
		expect(vehicleSchema.safeParse({ ...MOTORHOME, ...fields }).success).toBe(false);
	});

	test.each([{ quantity: 0 }, { stepsMm: [] }, { stepsMm: [201] }])(
		"rejects a block with %j",
		(fields) => {
			const vehicle = { ...MOTORHOME, blocks: [{ ...RAMP, ...fields }] };

			expect(vehicleSchema.safeParse(vehicle).success).toBe(false);
		},
	);

	test("treats a block without isStackable as stackable", () => {
		const vehicle = { ...MOTORHOME, blocks: [{ ...RAMP, isStackable: undefined }] };

		expect(vehicleSchema.parse(vehicle).blocks[0].isStackable).toBe(true);
	});
});

test("the presets have the makers' heights, and only the pad is stackable", () => {
	expect(
		RAMP_PRESETS.map(({ label, stepsMm, isStackable }) => [label, stepsMm, isStackable]),
	).toEqual([
		["Thule", [44, 78, 112], false],
		["Fiamma Level Up", [40, 70, 100], false],
		["Milenco Triple", [40, 80, 120], false],
		["Milenco Quattro", [40, 80, 120, 160], false],
		["Froli", [45, 75, 105], false],
	]);
	expect(PAD_PRESET).toMatchObject({ stepsMm: [25], isStackable: true });
});
