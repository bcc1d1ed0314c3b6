import { toDegrees, toRadians } from "./tilt.js";

export const JOCKEY_WHEEL = "jockey";

/** `front` is 1 on the front axle and −1 on the rear; `right` likewise for the sides. */
const WHEEL_POSITIONS = {
	FL: { front: 1, right: -1 },
	FR: { front: 1, right: 1 },
	RL: { front: -1, right: -1 },
	RR: { front: -1, right: 1 },
	L: { front: 0, right: -1 },
	R: { front: 0, right: 1 },
};

const OPPOSITE_WHEELS = { FL: "RR", FR: "RL", RL: "FR", RR: "FL", L: "R", R: "L" };

export function isCaravan(vehicle) {
	return vehicle.type === "caravan";
}

/** The wheels that can take blocks, in the order of a plan's entries. */
export function getRoadWheels(vehicle) {
	return isCaravan(vehicle) && vehicle.axles === 1
		? ["L", "R"]
		: ["FL", "FR", "RL", "RR"];
}

/** The wheel on the other side and, with two axles, on the other axle. */
export function getOppositeWheel(wheel) {
	return OPPOSITE_WHEELS[wheel];
}

/** The wheel on the other side of the same axle; `wheel` is FL, FR, RL or RR. */
export function getSameAxleWheel(wheel) {
	return wheel[0] + getOppositeWheel(wheel)[1];
}

/** The wheel on the same side of the other axle; `wheel` is FL, FR, RL or RR. */
export function getSameSideWheel(wheel) {
	return getOppositeWheel(wheel)[0] + wheel[1];
}

/**
 * A plane is `{ frontMm, rightMm }`: the front axle's value minus the rear axle's, and
 * the right side's minus the left side's. This one holds how much lower the front and
 * the right are at `tilt`. A caravan's pitch is left to its jockey wheel.
 */
export function calculateDropPlane(vehicle, { pitchDeg, rollDeg }) {
	return {
		frontMm: isCaravan(vehicle) ? 0 : vehicle.wheelbaseMm * Math.tan(toRadians(pitchDeg)),
		rightMm: vehicle.trackWidthMm * Math.tan(toRadians(rollDeg)),
	};
}

/** The least-squares plane through `getValueMm(wheel)` at every road wheel. */
export function fitPlane(vehicle, getValueMm) {
	const wheels = getRoadWheels(vehicle);
	const calculateDifferenceMm = (axis) =>
		wheels.reduce(
			(sum, wheel) => sum + WHEEL_POSITIONS[wheel][axis] * getValueMm(wheel),
			0,
		) /
		(wheels.length / 2);
	return {
		frontMm: isCaravan(vehicle) ? 0 : calculateDifferenceMm("front"),
		rightMm: calculateDifferenceMm("right"),
	};
}

/** The value of `plane` at `wheel` minus its value at `referenceWheel`. */
export function calculatePlaneDifferenceMm(plane, wheel, referenceWheel) {
	const position = WHEEL_POSITIONS[wheel];
	const reference = WHEEL_POSITIONS[referenceWheel];
	return (
		(plane.frontMm * (position.front - reference.front)) / 2 +
		(plane.rightMm * (position.right - reference.right)) / 2
	);
}

/** The unrounded lift that brings `wheel` to the height of the highest wheel. */
export function calculateLiftMm(vehicle, tilt, wheel) {
	const dropPlane = calculateDropPlane(vehicle, tilt);
	return Math.max(
		...getRoadWheels(vehicle).map((otherWheel) =>
			calculatePlaneDifferenceMm(dropPlane, wheel, otherWheel),
		),
	);
}

/** Unrounded and signed: a positive value means that the jockey wheel must be raised. */
export function calculateJockeyLiftMm(vehicle, { pitchDeg }) {
	return vehicle.jockeyDistanceMm * Math.tan(toRadians(pitchDeg));
}

/** The tilt that remains when each road wheel is `getUnresolvedMm(wheel)` too low. */
export function calculateResidualTilt(vehicle, getUnresolvedMm) {
	const { frontMm, rightMm } = fitPlane(vehicle, getUnresolvedMm);
	return {
		pitchDeg: isCaravan(vehicle)
			? 0
			: toDegrees(Math.atan(frontMm / vehicle.wheelbaseMm)),
		rollDeg: toDegrees(Math.atan(rightMm / vehicle.trackWidthMm)),
	};
}
