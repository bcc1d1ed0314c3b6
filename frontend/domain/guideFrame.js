import {
	calculateRemainingMm,
	getGuideState,
	getPulseIntervalMs,
	getTargetMm,
	isAtHeight,
} from "./driveUp.js";
import { isWithinTolerance } from "./tilt.js";

/** The figure keeps its value until the height differs from it by this much. */
const FIGURE_DEAD_BAND_MM = 0.75;

/** Everything about one wheel's guide that does not change while it runs. */
export function createGuide(measurement, wheel) {
	const guide = { ...measurement, wheel };
	return {
		...guide,
		targetMm: getTargetMm(guide),
		startMm: calculateRemainingMm({ ...guide, currentTilt: measurement.baselineTilt }),
	};
}

/**
 * Returns `{ state, remainingMm, isLevel }`. `remainingMm` is the displayed figure, null
 * without a signal. `isLevel` is true when only the tolerance makes the state "reached".
 */
export function getGuideFrame(guide, { tilt, displayedTilt }, previousFrame) {
	if (tilt === null) return { state: "noSignal", remainingMm: null, isLevel: false };

	const exactMm = calculateRemainingMm({ ...guide, currentTilt: tilt });
	const previousMm = previousFrame?.remainingMm ?? Infinity;
	// Adding 0 clears negative zero and, unlike `|| 0`, leaves NaN to mean no signal.
	const remainingMm =
		Math.abs(exactMm - previousMm) < FIGURE_DEAD_BAND_MM
			? previousMm
			: Math.round(exactMm) + 0;

	const state = getGuideState({
		...guide,
		remainingMm,
		currentTilt: displayedTilt,
		previousState: previousFrame?.state,
	});
	const wasAtHeight = previousFrame?.state === "reached" && !previousFrame.isLevel;
	const isLevel =
		isWithinTolerance(displayedTilt, guide.vehicle.toleranceDeg) &&
		!isAtHeight(remainingMm, wasAtHeight);
	return { state, remainingMm, isLevel };
}

export function getGuideCue({ startMm }, { state, remainingMm }) {
	return state === "approaching"
		? { type: "pulse", intervalMs: getPulseIntervalMs({ remainingMm, startMm }) }
		: { type: state };
}

/** 0 at the baseline, 1 at the target and more than 1 beyond it. */
export function getGuideProgress({ startMm }, { remainingMm }) {
	if (remainingMm === null) return 0;
	return startMm === 0 ? 1 : Math.max(0, 1 - remainingMm / startMm);
}
