/**
 * A tilt is `{ pitchDeg, rollDeg }` with ISO 8855 signs: positive pitch is front low,
 * positive roll is right low.
 */

export const ZERO_TILT = { pitchDeg: 0, rollDeg: 0 };

const MAX_PLAUSIBLE_DEG = 20;
const WARNING_TOLERANCE_FACTOR = 3;
const DISPLAY_STEP_DEG = 0.1;
const DEAD_BAND_DEG = 0.03;
/** Absorbs binary rounding, as in 3 × 0.3 = 0.8999…. */
const EPSILON_DEG = 1e-9;

export function toRadians(angleDeg) {
	return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad) {
	return (angleRad * 180) / Math.PI;
}

/** Rounds to 0.1°, halves away from zero, and never returns negative zero. */
export function roundAngleDeg(angleDeg) {
	const roundedDeg = Math.round(Math.abs(angleDeg) * 10) / 10;
	return angleDeg < 0 && roundedDeg > 0 ? -roundedDeg : roundedDeg;
}

/** Rounds `angleDeg`, keeping `previousDeg` while the angle is inside its dead band. */
export function getDisplayedAngleDeg(angleDeg, previousDeg) {
	const isInDeadBand =
		Math.abs(angleDeg - previousDeg) < DISPLAY_STEP_DEG / 2 + DEAD_BAND_DEG;
	return isInDeadBand ? previousDeg : roundAngleDeg(angleDeg);
}

/** The larger magnitude of the two axes. */
export function getLargestAngleDeg({ pitchDeg, rollDeg }) {
	return Math.max(Math.abs(pitchDeg), Math.abs(rollDeg));
}

/** Returns "success", "warning" or "error" for the angle as it is displayed. */
export function getAngleStatus(angleDeg, toleranceDeg) {
	const magnitudeDeg = Math.abs(roundAngleDeg(angleDeg)) - EPSILON_DEG;
	if (magnitudeDeg <= toleranceDeg) return "success";
	return magnitudeDeg <= toleranceDeg * WARNING_TOLERANCE_FACTOR ? "warning" : "error";
}

/** The status of the worse axis. */
export function getTiltStatus(tilt, toleranceDeg) {
	return getAngleStatus(getLargestAngleDeg(tilt), toleranceDeg);
}

export function isWithinTolerance(tilt, toleranceDeg) {
	return getTiltStatus(tilt, toleranceDeg) === "success";
}

export function isFiniteTilt(tilt) {
	return Number.isFinite(tilt?.pitchDeg) && Number.isFinite(tilt?.rollDeg);
}

export function isPlausibleTilt(tilt) {
	return getLargestAngleDeg(tilt) <= MAX_PLAUSIBLE_DEG;
}

/** Returns "front", "rear", "left" or "right" for a non-zero angle on `axis`. */
export function getLowSide(axis, angleDeg) {
	if (axis === "pitchDeg") return angleDeg > 0 ? "front" : "rear";
	return angleDeg > 0 ? "right" : "left";
}

/**
 * The axis to correct next. A caravan corrects roll first, while it is still hitched;
 * other vehicles correct the larger angle.
 */
export function getAxisToCorrect(vehicle, tilt) {
	const isRollLevel = getAngleStatus(tilt.rollDeg, vehicle.toleranceDeg) === "success";
	if (vehicle.type === "caravan") return isRollLevel ? "pitchDeg" : "rollDeg";
	return Math.abs(tilt.rollDeg) >= Math.abs(tilt.pitchDeg) ? "rollDeg" : "pitchDeg";
}

export function getMeanTilt(tilts) {
	const getMean = (axis) =>
		tilts.reduce((sumDeg, tilt) => sumDeg + tilt[axis], 0) / tilts.length;
	return { pitchDeg: getMean("pitchDeg"), rollDeg: getMean("rollDeg") };
}

/** The larger per-axis difference between two tilts. */
export function getTiltDifferenceDeg(firstTilt, secondTilt) {
	return getLargestAngleDeg({
		pitchDeg: firstTilt.pitchDeg - secondTilt.pitchDeg,
		rollDeg: firstTilt.rollDeg - secondTilt.rollDeg,
	});
}
