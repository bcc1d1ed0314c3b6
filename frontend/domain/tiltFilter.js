import { getMeanTilt } from "./tilt.js";

const AVERAGE_WINDOW_MS = 500;
/** An average over less time is too noisy to show: it could flash green. */
const WARM_UP_MS = 200;
const STEADY_WINDOW_MS = 1000;
const STEADY_SPREAD_DEG = 0.15;

function getSpreadDeg(tilts, axis) {
	const anglesDeg = tilts.map((tilt) => tilt[axis]);
	return Math.max(...anglesDeg) - Math.min(...anglesDeg);
}

function getMotion(averages, elapsedMs) {
	const spreadDeg = Math.max(
		getSpreadDeg(averages, "pitchDeg"),
		getSpreadDeg(averages, "rollDeg"),
	);
	if (spreadDeg >= STEADY_SPREAD_DEG) return "moving";
	return elapsedMs >= STEADY_WINDOW_MS ? "steady" : "unknown";
}

/**
 * A moving average over time, not over a sample count. `addSample` returns `tilt` (the
 * 0.5 s average), `delayedTilt` (that average 0.5 s ago), `meanTilt` (the 1 s average)
 * and `motion`: "moving", "steady", or "unknown" during the first second. It returns
 * null during the warm-up.
 */
export function createTiltFilter() {
	let samples = [];
	let averages = [];
	let startTimeMs = null;

	function addSample(sampleTilt, timeMs) {
		const selectRecent = (entries, windowMs) =>
			entries.filter((entry) => timeMs - entry.timeMs < windowMs);

		startTimeMs ??= timeMs;
		samples = [...selectRecent(samples, STEADY_WINDOW_MS), { ...sampleTilt, timeMs }];
		if (timeMs - startTimeMs < WARM_UP_MS) return null;

		const tilt = getMeanTilt(selectRecent(samples, AVERAGE_WINDOW_MS));
		averages = [...selectRecent(averages, STEADY_WINDOW_MS), { ...tilt, timeMs }];

		return {
			tilt,
			delayedTilt: selectRecent(averages, AVERAGE_WINDOW_MS)[0],
			meanTilt: getMeanTilt(samples),
			motion: getMotion(averages, timeMs - startTimeMs),
		};
	}

	return { addSample };
}
