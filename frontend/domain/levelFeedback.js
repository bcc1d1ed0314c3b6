import { getPulseIntervalMs } from "./driveUp.js";
import { getLargestAngleDeg, isWithinTolerance } from "./tilt.js";

/** Pulses are slowest this far outside tolerance, and beyond. */
const PULSE_RANGE_DEG = 2.5;
/** Maps the angle onto the millimetre scale of the drive-up cadence. */
const PULSE_RANGE_MM = 100;
/** The tilt must leave tolerance by this much before level is confirmed again. */
const REARM_MARGIN_DEG = 0.1;

const SILENT_CUE = { type: "silent" };

/**
 * Feedback for the Level screen: pulses only while the vehicle moves, and one
 * confirmation on entering tolerance. `isArmed` is passed back in on the next call.
 */
export function getLevelFeedback({ tilt, motion, toleranceDeg, isArmed }) {
	if (tilt === null) return { cue: SILENT_CUE, shouldConfirm: false, isArmed: false };
	if (isWithinTolerance(tilt, toleranceDeg)) {
		return { cue: SILENT_CUE, shouldConfirm: isArmed, isArmed: false };
	}
	const excessDeg = getLargestAngleDeg(tilt) - toleranceDeg;
	const intervalMs = getPulseIntervalMs({
		remainingMm: (excessDeg / PULSE_RANGE_DEG) * PULSE_RANGE_MM,
		startMm: PULSE_RANGE_MM,
	});
	return {
		cue: motion === "moving" ? { type: "pulse", intervalMs } : SILENT_CUE,
		shouldConfirm: false,
		isArmed: isArmed || !isWithinTolerance(tilt, toleranceDeg + REARM_MARGIN_DEG),
	};
}
