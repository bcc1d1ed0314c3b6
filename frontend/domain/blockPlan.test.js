import { createBlockPlan } from "./blockPlan.js";
import {
	PADS,
	RAMPS,
	createBlock,
	createCaravan,
	createEntry,
	createLongMotorhome,
	createMotorhome,
	createTilt,
	createTwinAxleCaravan,
} from "./levellingFixtures.js";

function createAirEntry(wheel, liftMm, airMm, unresolvedMm) {
	return { wheel, liftMm, stack: [], airMm, unresolvedMm };
}

function expectEntries(vehicle, tilt, expectedEntries) {
	const { isTooSteep, entries } = createBlockPlan(vehicle, tilt);
	expect({ isTooSteep, entries }).toEqual({
		isTooSteep: false,
		entries: expectedEntries,
	});
}

const HIGH_LEFT = createEntry("L", 0, 0);
const HIGH_RIGHT = createEntry("R", 0, 0);
const LEVEL_JOCKEY = createEntry("jockey", 0, 0);

describe("single-axle caravan", () => {
	test("selects step 30 for a 35 mm lift at roll −1.0°", () => {
		expectEntries(createCaravan([createBlock("a", 1, [30, 60, 90])]), createTilt(0, -1), [
			createEntry("L", 35, 5, "a:0"),
			HIGH_RIGHT,
			LEVEL_JOCKEY,
		]);
	});

	test("accepts a step that exceeds the lift by 10 mm", () => {
		expectEntries(createCaravan([createBlock("a", 1, [45])]), createTilt(0, 1), [
			HIGH_LEFT,
			createEntry("R", 35, -10, "a:0"),
			LEVEL_JOCKEY,
		]);
	});

	test("rejects a step that exceeds the lift by 11 mm", () => {
		expectEntries(createCaravan([createBlock("a", 1, [46])]), createTilt(0, 1), [
			HIGH_LEFT,
			createEntry("R", 35, 35),
			LEVEL_JOCKEY,
		]);
	});

	test("stacks two blocks when their sum is closest", () => {
		const blocks = [createBlock("a", 1, [30]), createBlock("b", 1, [40, 80], false)];
		expectEntries(createCaravan(blocks), createTilt(0, 3.15), [
			HIGH_LEFT,
			createEntry("R", 110, 0, "b:1", "a:0"),
			LEVEL_JOCKEY,
		]);
	});

	test("returns a negative jockey lift beyond 150 mm without isTooSteep", () => {
		expectEntries(createCaravan([], { jockeyDistanceMm: 4000 }), createTilt(-2.5, 0), [
			HIGH_LEFT,
			HIGH_RIGHT,
			createEntry("jockey", -175, 0),
		]);
	});

	test("returns no negative zero for a tiny negative tilt", () => {
		expectEntries(createCaravan([]), createTilt(-0.001, -0.001), [
			HIGH_LEFT,
			HIGH_RIGHT,
			LEVEL_JOCKEY,
		]);
	});

	test("reports the roll left by the low side's remainder and no residual pitch", () => {
		const plan = createBlockPlan(
			createCaravan([createBlock("a", 1, [30])]),
			createTilt(2, -1),
		);
		expect(plan.residualTilt).toEqual({
			pitchDeg: 0,
			rollDeg: expect.closeTo(-0.143, 3),
		});
	});
});

describe("twin-axle caravan", () => {
	test("assigns equal stacks to both low wheels of a twin axle", () => {
		expectEntries(createTwinAxleCaravan([RAMPS]), createTilt(1, 2), [
			createEntry("FL", 0, 0),
			createEntry("FR", 70, 0, "ramp:1"),
			createEntry("RL", 0, 0),
			createEntry("RR", 70, 0, "ramp:1"),
			createEntry("jockey", 61, 0),
		]);
	});

	test("assigns no stack to a twin axle when quantity is 1", () => {
		expectEntries(createTwinAxleCaravan([{ ...RAMPS, quantity: 1 }]), createTilt(0, 2), [
			createEntry("FL", 0, 0),
			createEntry("FR", 70, 70),
			createEntry("RL", 0, 0),
			createEntry("RR", 70, 70),
			LEVEL_JOCKEY,
		]);
	});
});

describe("motorhome", () => {
	test("assigns no stack within tolerance", () => {
		expectEntries(createMotorhome([RAMPS, PADS]), createTilt(0.3, -0.3), [
			createEntry("FL", 27, 27),
			createEntry("FR", 18, 18),
			createEntry("RL", 9, 9),
			createEntry("RR", 0, 0),
		]);
	});

	test.each([
		[0.34, 0],
		[0.35, 1],
	])("judges pitch %f° as displayed and stacks %i blocks", (pitchDeg, expectedCount) => {
		const plan = createBlockPlan(createMotorhome([PADS]), createTilt(pitchDeg, 0));
		expect(plan.entries[0].stack).toHaveLength(expectedCount);
	});

	test("keeps the per-wheel plan when it ends within tolerance", () => {
		expectEntries(createMotorhome([RAMPS, PADS]), createTilt(0.5, -2.07), [
			createEntry("FL", 95, 0, "ramp:1", "pad:0"),
			createEntry("FR", 30, 5, "pad:0"),
			createEntry("RL", 65, 0, "ramp:0", "pad:0"),
			createEntry("RR", 0, 0),
		]);
	});

	test("minimizes residual tilt when the per-wheel plan misses tolerance", () => {
		expectEntries(createLongMotorhome([RAMPS]), createTilt(1, -1), [
			createEntry("FL", 102, 2, "ramp:2"),
			createEntry("FR", 70, 30, "ramp:0"),
			createEntry("RL", 32, 32),
			createEntry("RR", 0, 0),
		]);
	});

	test("distributes two stackable ramps across the low axle", () => {
		expectEntries(
			createLongMotorhome([{ ...RAMPS, isStackable: true }]),
			createTilt(1.2, 0),
			[
				createEntry("FL", 85, 15, "ramp:1"),
				createEntry("FR", 85, 15, "ramp:1"),
				createEntry("RL", 0, 0),
				createEntry("RR", 0, 0),
			],
		);
	});

	test("keeps a per-wheel plan within tolerance although another ends more level", () => {
		// 100 and 70 mm would leave 0.25° instead of 0.29°.
		expectEntries(createMotorhome([RAMPS]), createTilt(0, 2.9), [
			createEntry("FL", 0, 0),
			createEntry("FR", 91, -9, "ramp:2"),
			createEntry("RL", 0, 0),
			createEntry("RR", 91, -9, "ramp:2"),
		]);
	});

	test("keeps the per-wheel plan when the search only equals its residual tilt", () => {
		// Without the FL ramp, the roll would end equally far from level on the other side.
		expectEntries(createMotorhome([RAMPS]), createTilt(0.7, 0.8), [
			createEntry("FL", 42, 2, "ramp:0"),
			createEntry("FR", 67, -3, "ramp:1"),
			createEntry("RL", 0, 0),
			createEntry("RR", 25, 25),
		]);
	});

	test("reports the least-squares plane of the remainders as residualTilt", () => {
		const plan = createBlockPlan(createLongMotorhome([RAMPS]), createTilt(1, -1));
		expect(plan.residualTilt).toEqual({
			pitchDeg: 0,
			rollDeg: expect.closeTo(-0.0633, 4),
		});
	});

	test.each([
		[100, 1],
		[101, 0],
	])(
		"with one %i mm block, the twist limit allows %i blocks",
		(stepMm, expectedCount) => {
			const vehicle = createMotorhome([createBlock("a", 1, [stepMm])]);
			const { entries } = createBlockPlan(vehicle, createTilt(1, 1.6));
			expect(entries.flatMap((entry) => entry.stack)).toHaveLength(expectedCount);
		},
	);
});

describe("air mode", () => {
	const vehicle = createCaravan([RAMPS], { mode: "air", maxAirLiftMm: 50 });

	test("caps airMm at maxAirLiftMm", () => {
		expectEntries(vehicle, createTilt(0, -2.29), [
			createAirEntry("L", 80, 50, 30),
			createAirEntry("R", 0, 0, 0),
			LEVEL_JOCKEY,
		]);
	});

	test.each([
		["equals the lift below the cap", -1, createAirEntry("L", 35, 35, 0)],
		["is 0 within tolerance", -0.3, createAirEntry("L", 10, 0, 10)],
		["is 0 when too steep", -5, createAirEntry("L", 175, 0, 175)],
	])("airMm %s", (_name, rollDeg, expectedEntry) => {
		expect(createBlockPlan(vehicle, createTilt(0, rollDeg)).entries[0]).toEqual(
			expectedEntry,
		);
	});
});
