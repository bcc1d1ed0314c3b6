import { getLevelFeedback } from "./levelFeedback.js";
import { createTilt } from "./levellingFixtures.js";

function getFeedback(rollDeg, overrides) {
	const tilt = rollDeg === null ? null : createTilt(0, rollDeg);
	return getLevelFeedback({
		tilt,
		motion: "moving",
		toleranceDeg: 0.3,
		isArmed: false,
		...overrides,
	});
}

function countConfirmations(rollsDeg) {
	let feedback = { isArmed: false };
	return rollsDeg.filter((rollDeg) => {
		feedback = getFeedback(rollDeg, { isArmed: feedback.isArmed });
		return feedback.shouldConfirm;
	}).length;
}

test.each([
	[5, 1000],
	[-2.8, 1000],
	[1.5, 518],
	[-0.4, 109],
])("a moving vehicle at %p° pulses every %i ms", (rollDeg, intervalMs) => {
	expect(getFeedback(rollDeg).cue).toEqual({
		type: "pulse",
		intervalMs: expect.closeTo(intervalMs, 0),
	});
});

test.each([
	["at rest", 2, "steady"],
	["before the motion is known", 2, "unknown"],
	["within tolerance", 0.3, "moving"],
	["without a reading", null, "moving"],
])("is silent %s", (_name, rollDeg, motion) => {
	expect(getFeedback(rollDeg, { motion }).cue).toEqual({ type: "silent" });
});

test.each([
	["once on entering tolerance", [1, 0.4, 0.3, 0.2, 0], 1],
	["once while hovering on the tolerance", [1, 0.3, 0.4, 0.3, 0.4, 0.3], 1],
	["again after clearly leaving tolerance", [1, 0.3, 0.5, 0.3], 2],
	["nothing if level from the start", [0, 0.1], 0],
	["nothing across a gap in the reading", [1, null, 0], 0],
])("confirms %s", (_name, rollsDeg, expectedCount) => {
	expect(countConfirmations(rollsDeg)).toBe(expectedCount);
});
