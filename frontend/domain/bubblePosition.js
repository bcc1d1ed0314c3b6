import { scaleLinear } from "d3-scale";
import { getLargestAngleDeg } from "./tilt.js";

/** Radii as fractions of the gauge's radius. */
export const GAUGE_RADII = { bubble: 0.18, success: 0.27, warning: 0.5, dial: 0.8 };

/** The bubble touches the rim of the dial at this angle beyond the warning zone. */
const RIM_MARGIN_DEG = 2;

/**
 * The bubble's offset from the centre, in gauge radii, with y down and the front at the
 * top. It moves toward the high side. Its distance follows the worse axis, so that the
 * zone that holds it agrees with its color.
 */
export function getBubblePosition(tilt, toleranceDeg) {
	const magnitudeDeg = Math.hypot(tilt.pitchDeg, tilt.rollDeg);
	if (magnitudeDeg === 0) return { x: 0, y: 0 };

	const { bubble, success, warning, dial } = GAUGE_RADII;
	const getDistance = scaleLinear(
		[0, toleranceDeg, 3 * toleranceDeg, 3 * toleranceDeg + RIM_MARGIN_DEG],
		[0, success - bubble, warning - bubble, dial - bubble],
	).clamp(true);
	const scale = getDistance(getLargestAngleDeg(tilt)) / magnitudeDeg;
	return { x: -tilt.rollDeg * scale, y: tilt.pitchDeg * scale };
}
