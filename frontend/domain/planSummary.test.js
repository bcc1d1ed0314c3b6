import { createBlockPlan } from "./blockPlan.js";
import {
	PADS,
	RAMPS,
	createBlock,
	createCaravan,
	createEntry,
	createMotorhome,
	createTilt,
} from "./levellingFixtures.js";
import { createPlanSummary, getStackLayers } from "./planSummary.js";

const AIR_CARAVAN = createCaravan([], { mode: "air", maxAirLiftMm: 50 });

function getSummary(vehicle, pitchDeg, rollDeg) {
	const baselineTilt = createTilt(pitchDeg, rollDeg);
	return createPlanSummary({
		vehicle,
		baselineTilt,
		plan: createBlockPlan(vehicle, baselineTilt),
	});
}

test.each([
	["level", false, createMotorhome([RAMPS]), 0.3, -0.3],
	["tooSteep", false, createMotorhome([RAMPS]), 3, 0],
	["jockeyOnly", false, createCaravan([RAMPS]), 2, 0.3],
	["blocks", true, createCaravan([RAMPS]), 2, -2],
	["blocksShort", true, createCaravan([RAMPS]), 0, -4],
	["noBlocks", true, createMotorhome([]), 0, 1],
	["air", true, AIR_CARAVAN, 0, 1],
	["airCapped", true, AIR_CARAVAN, 0, 2],
])(
	"reports the outcome %s with raisesRoadWheels=%p",
	(outcome, raisesRoadWheels, vehicle, pitchDeg, rollDeg) => {
		expect(getSummary(vehicle, pitchDeg, rollDeg)).toMatchObject({
			outcome,
			raisesRoadWheels,
		});
	},
);

test("reports the residual tilt as a rounded magnitude", () => {
	// A 40 mm step under a 70 mm lift leaves atan(30 / 2000) = 0.86°.
	const vehicle = createCaravan([createBlock("ramp", 1, [40])]);

	expect(getSummary(vehicle, 0, -2).residualDeg).toBe(0.9);
});

test("getStackLayers resolves each block, top block first", () => {
	const { stack } = createEntry("L", 95, 0, "ramp:1", "pad:0");

	expect(getStackLayers(createCaravan([PADS, RAMPS]), stack)).toEqual([
		{ block: RAMPS, stepIndex: 1 },
		{ block: PADS, stepIndex: 0 },
	]);
});
