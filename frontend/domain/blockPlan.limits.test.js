import { MAX_LIFT_MM, createBlockPlan } from "./blockPlan.js";
import {
	PADS,
	RAMPS,
	createBlock,
	createCaravan,
	createEntry,
	createMotorhome,
	createTilt,
} from "./levellingFixtures.js";

/** Plans a single-axle caravan whose right wheel needs `liftMm`. */
function createPlanForLift(blocks, liftMm) {
	const rollDeg = (Math.atan(liftMm / 2000) * 180) / Math.PI;
	return createBlockPlan(createCaravan(blocks), createTilt(0, rollDeg));
}

describe("stack selection", () => {
	test.each([
		[
			"prefers fewer blocks at equal distance",
			[createBlock("a", 2, [20, 50])],
			45,
			-5,
			["a:1"],
		],
		[
			"prefers the lower height at equal distance",
			[createBlock("a", 1, [30, 40])],
			35,
			5,
			["a:0"],
		],
		["stacks a type on itself", [PADS], 50, 0, ["pad:0", "pad:0"]],
		[
			"does not stack a type on itself when quantity is 1",
			[{ ...PADS, quantity: 1 }],
			50,
			25,
			["pad:0"],
		],
		["stacks at most two blocks", [PADS], 100, 50, ["pad:0", "pad:0"]],
		["puts nothing on a non-stackable block", [RAMPS], 140, 40, ["ramp:2"]],
		[
			"treats a block without isStackable as stackable",
			[{ id: "a", quantity: 2, stepsMm: [25] }],
			50,
			0,
			["a:0", "a:0"],
		],
		[
			"puts a flat pad below a stackable ramp",
			[{ ...RAMPS, isStackable: true }, PADS],
			95,
			0,
			["ramp:1", "pad:0"],
		],
	])("%s", (_name, blocks, liftMm, unresolvedMm, layers) => {
		expect(createPlanForLift(blocks, liftMm).entries[1]).toEqual(
			createEntry("R", liftMm, unresolvedMm, ...layers),
		);
	});
});

describe("limits", () => {
	test("sets isTooSteep when a lift exceeds 150 mm", () => {
		expect(createBlockPlan(createMotorhome([RAMPS]), createTilt(2, 1.2))).toMatchObject({
			isTooSteep: true,
			entries: [
				createEntry("FL", 120, 120),
				createEntry("FR", 158, 158),
				createEntry("RL", 0, 0),
				createEntry("RR", 38, 38),
			],
		});
	});

	test.each([
		[MAX_LIFT_MM, false],
		[MAX_LIFT_MM + 1, true],
	])("a lift of %i mm gives isTooSteep=%s", (liftMm, expected) => {
		expect(createPlanForLift([RAMPS], liftMm).isTooSteep).toBe(expected);
	});

	test.each([NaN, Infinity, null])("throws RangeError for rollDeg=%s", (rollDeg) => {
		expect(() => createBlockPlan(createCaravan([]), createTilt(0, rollDeg))).toThrow(
			RangeError,
		);
	});
});

test("copies the vehicle's id to vehicleId", () => {
	expect(createBlockPlan(createCaravan([]), createTilt(0, 0)).vehicleId).toBe(
		"vehicle-1",
	);
});
