import { getPlanEntry } from "./blockPlan.js";
import {
	getAngleStatus,
	isFiniteTilt,
	isPlausibleTilt,
	isWithinTolerance,
} from "./tilt.js";
import {
	JOCKEY_WHEEL,
	calculateDropPlane,
	calculateJockeyLiftMm,
	calculatePlaneDifferenceMm,
	fitPlane,
	getOppositeWheel,
	getRoadWheels,
} from "./wheelGeometry.js";

const REACHED_ENTRY_MM = 3;
const REACHED_EXIT_MM = 5;
const MAX_PULSE_INTERVAL_MS = 1000;
const MIN_PULSE_INTERVAL_MS = 100;

function needsLevelling({ vehicle, plan, baselineTilt }) {
	return !plan.isTooSteep && !isWithinTolerance(baselineTilt, vehicle.toleranceDeg);
}

/**
 * The height that `plan` delivers at `wheel`: its stack or capped air height, and the
 * signed lift for the jockey wheel. If levelling is needed but no wheel has a block, it
 * is the lift itself, for a wedge or boards.
 */
export function getTargetMm({ vehicle, plan, wheel, baselineTilt }) {
	const { liftMm, unresolvedMm } = getPlanEntry(plan, wheel);
	const hasNoFittingBlock =
		vehicle.mode !== "air" &&
		plan.entries.every((entry) => entry.stack.length === 0) &&
		needsLevelling({ vehicle, plan, baselineTilt });
	return hasNoFittingBlock ? liftMm : liftMm - unresolvedMm;
}

/**
 * The wheels to guide, largest lift first and the jockey wheel last. A caravan that is
 * level from side to side is not sent onto a wedge for the last few millimetres.
 */
export function getGuidedWheels({ vehicle, plan, baselineTilt }) {
	if (!needsLevelling({ vehicle, plan, baselineTilt })) return [];
	const isAxisLevel = (axis) =>
		getAngleStatus(baselineTilt[axis], vehicle.toleranceDeg) === "success";
	const hasJockeyWheel = plan.entries.some((entry) => entry.wheel === JOCKEY_WHEEL);
	const isLiftPlanned = plan.entries.some(
		(entry) => entry.stack.length > 0 || entry.airMm > 0,
	);
	const needsNoWedge = hasJockeyWheel && isAxisLevel("rollDeg") && !isLiftPlanned;
	const wheels = (needsNoWedge ? [] : getRoadWheels(vehicle)).sort(
		(first, second) =>
			getPlanEntry(plan, second).liftMm - getPlanEntry(plan, first).liftMm,
	);
	if (hasJockeyWheel && !isAxisLevel("pitchDeg")) wheels.push(JOCKEY_WHEEL);
	return wheels.filter(
		(wheel) => getTargetMm({ vehicle, plan, wheel, baselineTilt }) !== 0,
	);
}

/**
 * The height still to gain at `wheel`, unrounded and negative beyond the target. Returns
 * NaN if `currentTilt` is null or not finite.
 *
 * A tilt sensor measures only differences, so both the planned and the measured change
 * are taken against a reference wheel: the opposite one, or the highest one if the
 * opposite one is raised too.
 */
export function calculateRemainingMm({
	vehicle,
	plan,
	wheel,
	baselineTilt,
	currentTilt,
}) {
	if (!isFiniteTilt(currentTilt)) return NaN;
	if (getPlanEntry(plan, wheel).wheel === JOCKEY_WHEEL) {
		return calculateJockeyLiftMm(vehicle, currentTilt);
	}

	const getWheelTargetMm = (roadWheel) =>
		getTargetMm({ vehicle, plan, wheel: roadWheel, baselineTilt });
	const oppositeWheel = getOppositeWheel(wheel);
	const referenceWheel =
		getWheelTargetMm(oppositeWheel) === 0
			? oppositeWheel
			: getRoadWheels(vehicle).find(
					(roadWheel) => getPlanEntry(plan, roadWheel).liftMm === 0,
				);
	const calculateDifferenceMm = (plane) =>
		calculatePlaneDifferenceMm(plane, wheel, referenceWheel);

	const plannedChangeMm = calculateDifferenceMm(fitPlane(vehicle, getWheelTargetMm));
	const measuredChangeMm =
		calculateDifferenceMm(calculateDropPlane(vehicle, baselineTilt)) -
		calculateDifferenceMm(calculateDropPlane(vehicle, currentTilt));
	return plannedChangeMm - measuredChangeMm;
}

/** Whether `remainingMm` is inside the target band, which widens once it is reached. */
export function isAtHeight(remainingMm, wasReached) {
	return Math.abs(remainingMm) <= (wasReached ? REACHED_EXIT_MM : REACHED_ENTRY_MM);
}

/**
 * Returns "noSignal", "reached", "overshoot" or "approaching". "reached" is entered within
 * ±3 mm or within tolerance, and left only beyond ±5 mm and outside tolerance. The jockey
 * wheel is approached from either side, so it has no overshoot.
 */
export function getGuideState({
	vehicle,
	wheel,
	remainingMm,
	currentTilt,
	previousState,
}) {
	const isValid =
		isFiniteTilt(currentTilt) &&
		isPlausibleTilt(currentTilt) &&
		Number.isFinite(remainingMm);
	if (!isValid) return "noSignal";
	if (isAtHeight(remainingMm, previousState === "reached")) return "reached";
	if (isWithinTolerance(currentTilt, vehicle.toleranceDeg)) return "reached";
	return remainingMm < 0 && wheel !== JOCKEY_WHEEL ? "overshoot" : "approaching";
}

/** Linear from 1,000 ms at |startMm| to 100 ms at 3 mm, and clamped to that range. */
export function getPulseIntervalMs({ remainingMm, startMm }) {
	const distanceMm = Math.abs(remainingMm) - REACHED_ENTRY_MM;
	const startDistanceMm = Math.abs(startMm) - REACHED_ENTRY_MM;
	if (distanceMm <= 0) return MIN_PULSE_INTERVAL_MS;
	const fraction = distanceMm < startDistanceMm ? distanceMm / startDistanceMm : 1;
	return (
		MIN_PULSE_INTERVAL_MS + fraction * (MAX_PULSE_INTERVAL_MS - MIN_PULSE_INTERVAL_MS)
	);
}
