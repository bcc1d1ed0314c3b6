import { createBlockPlan } from "./blockPlan.js";
import {
	createGuide,
	getGuideCue,
	getGuideFrame,
	getGuideProgress,
} from "./guideFrame.js";
import { createBlock, createCaravan, createTilt } from "./levellingFixtures.js";
import { toDegrees } from "./tilt.js";

/** The left wheel is `dropMm` lower than the right on a 2,000 mm track. */
function createLeftLowTilt(dropMm, pitchDeg = 0) {
	return createTilt(pitchDeg, -toDegrees(Math.atan(dropMm / 2000)));
}

function createStepGuide(dropMm) {
	const vehicle = createCaravan([createBlock("ramp", 1, [40])]);
	const baselineTilt = createLeftLowTilt(dropMm);
	return createGuide(
		{ vehicle, baselineTilt, plan: createBlockPlan(vehicle, baselineTilt) },
		"L",
	);
}

/** Its 40 mm step leaves 20 mm, which is outside tolerance. */
const SHORT_GUIDE = createStepGuide(60);
const EXACT_GUIDE = createStepGuide(40);

function getFrames(guide, tilts) {
	let frame;
	return tilts.map((tilt) => {
		frame = getGuideFrame(guide, { tilt, displayedTilt: tilt }, frame);
		return frame;
	});
}

function getShortGuideFrames(remainingValuesMm) {
	return getFrames(
		SHORT_GUIDE,
		remainingValuesMm.map((remainingMm) =>
			remainingMm === null ? null : createLeftLowTilt(20 + remainingMm),
		),
	);
}

test("createGuide starts at the block's height, not at the lift", () => {
	expect(SHORT_GUIDE).toMatchObject({ targetMm: 40, startMm: 40 });
});

describe("getGuideFrame", () => {
	test("has no figure without a reading", () => {
		expect(getShortGuideFrames([0, null])[1]).toEqual({
			state: "noSignal",
			remainingMm: null,
			isLevel: false,
		});
	});

	test("keeps the figure while the height hovers between two millimetres", () => {
		const frames = getShortGuideFrames([12.4, 12.6, 12.4, 12.7, 12.8]);

		expect(frames.map((frame) => frame.remainingMm)).toEqual([12, 12, 12, 12, 13]);
	});

	test("never shows negative zero", () => {
		expect(getShortGuideFrames([-0.2])[0].remainingMm).toBe(0);
	});

	test("judges the figure as displayed", () => {
		expect(getShortGuideFrames([4, 3.4, 3.2])).toMatchObject([
			{ remainingMm: 4, state: "approaching" },
			{ remainingMm: 4, state: "approaching" },
			{ remainingMm: 3, state: "reached" },
		]);
	});

	test("does not keep the wider band across a loss of signal", () => {
		expect(getShortGuideFrames([3, null, 5])[2].state).toBe("approaching");
	});

	test("sets isLevel when only the tolerance is met", () => {
		expect(getFrames(EXACT_GUIDE, [createLeftLowTilt(8)])).toEqual([
			{ state: "reached", remainingMm: 8, isLevel: true },
		]);
	});

	test("keeps the figure of a reached height that drifts to 5 mm", () => {
		const frames = getFrames(EXACT_GUIDE, [createLeftLowTilt(3), createLeftLowTilt(5)]);

		expect(frames.map((frame) => frame.isLevel)).toEqual([false, false]);
	});

	test("clears isLevel when the other axis leaves tolerance", () => {
		const frames = getFrames(EXACT_GUIDE, [
			createLeftLowTilt(5),
			createLeftLowTilt(5, 2),
		]);

		expect(frames.map((frame) => frame.isLevel)).toEqual([true, false]);
	});
});

test.each([
	["approaching", 40, { type: "pulse", intervalMs: 1000 }],
	["reached", 0, { type: "reached" }],
	["overshoot", -9, { type: "overshoot" }],
	["noSignal", null, { type: "noSignal" }],
])("getGuideCue returns the cue of %s", (state, remainingMm, expectedCue) => {
	expect(getGuideCue(SHORT_GUIDE, { state, remainingMm })).toEqual(expectedCue);
});

test.each([
	[40, 50, 0],
	[40, 10, 0.75],
	[40, -10, 1.25],
	[-40, -10, 0.75],
	[0, 0, 1],
	[40, null, 0],
])(
	"getGuideProgress from %p mm at %p mm is %p",
	(startMm, remainingMm, expectedProgress) => {
		expect(getGuideProgress({ startMm }, { remainingMm })).toBe(expectedProgress);
	},
);
