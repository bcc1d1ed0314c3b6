import fc from "fast-check";
import { createBlockPlan } from "./blockPlan.js";
import {
	calculateRemainingMm,
	getGuideState,
	getGuidedWheels,
	getPulseIntervalMs,
	getTargetMm,
} from "./driveUp.js";
import {
	PADS,
	PROPERTY_OPTIONS,
	RAMPS,
	createBlock,
	createCaravan,
	createLongMotorhome,
	createMotorhome,
	createTilt,
	createTwinAxleCaravan,
	createVehicleArbitrary,
	tiltArbitrary,
} from "./levellingFixtures.js";

function createGuide(vehicle, pitchDeg, rollDeg) {
	const baselineTilt = createTilt(pitchDeg, rollDeg);
	return { vehicle, plan: createBlockPlan(vehicle, baselineTilt), baselineTilt };
}

const STEP_GUIDE = createGuide(createCaravan([createBlock("a", 1, [30, 60, 90])]), 0, -1);
const AIR_GUIDE = createGuide(
	createCaravan([], { mode: "air", maxAirLiftMm: 50 }),
	0,
	-2.29,
);
const JOCKEY_GUIDE = createGuide(createCaravan([], { jockeyDistanceMm: 4000 }), -2.5, 0);
const TWISTED_GUIDE = createGuide(createLongMotorhome([RAMPS]), 1, -1);
const THREE_WHEEL_GUIDE = createGuide(createMotorhome([RAMPS, PADS]), 0.5, -2.07);
const TWIN_AXLE_GUIDE = createGuide(createTwinAxleCaravan([RAMPS]), 1, 2);
const NO_BLOCK_GUIDE = createGuide(createCaravan([createBlock("a", 1, [46])]), 0, 1);
const LEVEL_GUIDE = createGuide(createMotorhome([RAMPS]), 0.3, -0.3);
const STEEP_GUIDE = createGuide(createCaravan([RAMPS]), 2, 5);

describe("calculateRemainingMm", () => {
	// prettier-ignore
	test.each([
		["returns the stack height at the baseline tilt", STEP_GUIDE, "L", [0, -1], 30, "approaching"],
		["subtracts the measured lift change", STEP_GUIDE, "L", [0, -0.7136], 20, "approaching"],
		["returns 0 at the stack height", STEP_GUIDE, "L", [0, -0.1407], 0, "reached"],
		["reports reached beyond the stack height while within tolerance", STEP_GUIDE, "L", [0, 0.15], -10, "reached"],
		["reports overshoot beyond the stack height and outside tolerance", STEP_GUIDE, "L", [0, 0.5], -22, "overshoot"],
		["targets the capped air height", AIR_GUIDE, "L", [0, -2.29], 50, "approaching"],
		["derives the jockey height from the current pitch", JOCKEY_GUIDE, "jockey", [-1, 0], -70, "approaching"],
		["returns the FL stack height at the baseline of a twisted plan", TWISTED_GUIDE, "FL", [1, -1], 100, "approaching"],
		["returns the FR stack height at the baseline of a twisted plan", TWISTED_GUIDE, "FR", [1, -1], 40, "approaching"],
		["returns 0 for FL at the residual tilt of a twisted plan", TWISTED_GUIDE, "FL", [0, -0.0633], 0, "reached"],
		["returns 0 for FR at the residual tilt of a twisted plan", TWISTED_GUIDE, "FR", [0, -0.0633], 0, "reached"],
		["returns 0 for FR when its diagonal wheel is also raised", THREE_WHEEL_GUIDE, "FR", [0.0415, 0.0796], 0, "reached"],
		["returns 0 for RL when its diagonal wheel is also raised", THREE_WHEEL_GUIDE, "RL", [0.0415, 0.0796], 0, "reached"],
		["measures against the highest wheel when the diagonal wheel is raised", THREE_WHEEL_GUIDE, "RL", [0.5, -2.07], 67.5, "approaching"],
		["ignores a pitch change on a twin axle", TWIN_AXLE_GUIDE, "RR", [-2, 1], 35, "approaching"],
		["grows when the wheel moves down", STEP_GUIDE, "L", [0, -2], 65, "approaching"],
		["targets the lift when no block fits", NO_BLOCK_GUIDE, "R", [0, 1], 35, "approaching"],
	])("%s", (_name, guide, wheel, anglesDeg, expectedMm, expectedState) => {
		const currentTilt = createTilt(...anglesDeg);
		const remainingMm = calculateRemainingMm({ ...guide, wheel, currentTilt });
		// Lifts are rounded to whole millimetres, so the expected values hold to ±1 mm.
		expect(Math.abs(remainingMm - expectedMm)).toBeLessThanOrEqual(1);
		expect(getGuideState({ ...guide, wheel, remainingMm, currentTilt })).toBe(expectedState);
	});

	test.each([null, createTilt(0, NaN), createTilt(null, 0)])(
		"returns NaN for currentTilt=%j",
		(currentTilt) => {
			expect(calculateRemainingMm({ ...STEP_GUIDE, wheel: "L", currentTilt })).toBeNaN();
		},
	);

	test("throws RangeError for a wheel that the plan lacks", () => {
		const currentTilt = createTilt(0, 0);
		expect(() =>
			calculateRemainingMm({ ...STEP_GUIDE, wheel: "FL", currentTilt }),
		).toThrow(RangeError);
	});

	test("is within 1 mm of 0 for every guided wheel at the plan's residual tilt", () => {
		const arbitrary = createVehicleArbitrary([
			createCaravan,
			createTwinAxleCaravan,
			createMotorhome,
		]);
		fc.assert(
			fc.property(arbitrary, tiltArbitrary, (vehicle, { pitchDeg, rollDeg }) => {
				const guide = createGuide(vehicle, pitchDeg, rollDeg);
				fc.pre(guide.plan.entries.some(({ stack }) => stack.length > 0));
				for (const wheel of getGuidedWheels(guide)) {
					const currentTilt = guide.plan.residualTilt;
					expect(
						Math.abs(calculateRemainingMm({ ...guide, wheel, currentTilt })),
					).toBeLessThanOrEqual(1);
				}
			}),
			PROPERTY_OPTIONS,
		);
	});
});

describe("getTargetMm", () => {
	test.each([
		["is the stack height, not the lift", STEP_GUIDE, "L", 30],
		["is the capped air height", AIR_GUIDE, "L", 50],
		["is the signed lift of the jockey wheel", JOCKEY_GUIDE, "jockey", -175],
		["is the lift when no block fits any wheel", NO_BLOCK_GUIDE, "R", 35],
		["is 0 without a stack while another wheel has one", TWISTED_GUIDE, "RL", 0],
		["is 0 within tolerance", LEVEL_GUIDE, "FL", 0],
		["is 0 when too steep", STEEP_GUIDE, "R", 0],
	])("%s", (_name, guide, wheel, expectedMm) => {
		expect(getTargetMm({ ...guide, wheel })).toBe(expectedMm);
	});
});

describe("getGuidedWheels", () => {
	test.each([
		["lists the largest lift first", THREE_WHEEL_GUIDE, ["FL", "RL", "FR"]],
		["omits wheels without a target", TWISTED_GUIDE, ["FL", "FR"]],
		[
			"lists the jockey wheel last",
			createGuide(createTwinAxleCaravan([RAMPS]), 3, 2),
			["FR", "RR", "jockey"],
		],
		[
			"omits the jockey wheel when the pitch is within tolerance",
			createGuide(createCaravan([RAMPS]), 0.34, 2),
			["R"],
		],
		["lists only the jockey wheel without roll", JOCKEY_GUIDE, ["jockey"]],
		[
			"omits a caravan's wedge when the roll is within tolerance",
			createGuide(createCaravan([RAMPS]), 2, 0.3),
			["jockey"],
		],
		[
			"keeps a caravan's planned block when the roll is within tolerance",
			createGuide(createCaravan([createBlock("a", 1, [10])]), 2, 0.3),
			["R", "jockey"],
		],
		[
			"keeps a caravan's wedge when the roll is outside tolerance",
			createGuide(createCaravan([]), 2, 0.4),
			["R", "jockey"],
		],
		[
			"keeps a motorhome's wedges when the roll is within tolerance",
			createGuide(createMotorhome([]), 1, 0),
			["FL", "FR"],
		],
		["lists the low wheel when no block fits", NO_BLOCK_GUIDE, ["R"]],
		["is empty within tolerance", LEVEL_GUIDE, []],
		["is empty when too steep", STEEP_GUIDE, []],
	])("%s", (_name, guide, expectedWheels) => {
		expect(getGuidedWheels(guide)).toEqual(expectedWheels);
	});
});

describe("getGuideState", () => {
	const input = { vehicle: createCaravan([]), wheel: "L", currentTilt: createTilt(1, 1) };

	test.each([
		["approaching", 4, "approaching"],
		["approaching", 3, "reached"],
		["approaching", -3, "reached"],
		["approaching", -4, "overshoot"],
		["reached", 5, "reached"],
		["reached", -5, "reached"],
		["reached", 6, "approaching"],
		["reached", -6, "overshoot"],
		["overshoot", -4, "overshoot"],
		["overshoot", -3, "reached"],
		["noSignal", 4, "approaching"],
	])("goes from %s at %i mm to %s", (previousState, remainingMm, expectedState) => {
		expect(getGuideState({ ...input, previousState, remainingMm })).toBe(expectedState);
	});

	test.each([
		[0.34, -0.34, "reached"],
		[0.35, 0, "approaching"],
		[0, -0.35, "approaching"],
	])("at 20 mm, pitch %f° and roll %f° is %s", (pitchDeg, rollDeg, expectedState) => {
		const currentTilt = createTilt(pitchDeg, rollDeg);
		expect(getGuideState({ ...input, remainingMm: 20, currentTilt })).toBe(expectedState);
	});

	test("has no overshoot for the jockey wheel", () => {
		expect(getGuideState({ ...input, wheel: "jockey", remainingMm: -40 })).toBe(
			"approaching",
		);
	});

	test.each([
		["a null tilt", null, 0],
		["a NaN angle", createTilt(NaN, 0), 0],
		["a null angle", createTilt(0, null), 0],
		["an implausible tilt", createTilt(25, 0), 0],
		["a NaN height", createTilt(0, 0), NaN],
		["a null height", createTilt(0, 0), null],
	])("goes from reached to noSignal on %s", (_name, currentTilt, remainingMm) => {
		expect(
			getGuideState({ ...input, previousState: "reached", currentTilt, remainingMm }),
		).toBe("noSignal");
	});
});

describe("getPulseIntervalMs", () => {
	test.each([
		[43, 43, 1000],
		[23, 43, 550],
		[3, 43, 100],
		[0, 43, 100],
		[80, 43, 1000],
		[-23, -43, 550],
		[-23, 43, 550],
		[3, 3, 100],
		[10, 3, 1000],
		[10, 0, 1000],
	])("at %i mm from a start of %i mm is %i ms", (remainingMm, startMm, expectedMs) => {
		expect(getPulseIntervalMs({ remainingMm, startMm })).toBe(expectedMs);
	});
});
