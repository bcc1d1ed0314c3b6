import { z } from "zod";
import { getLargestAngleDeg } from "./tilt.js";

export const MAX_CALIBRATION_DEG = 10;

/** Where the device's top edge points in the vehicle, clockwise seen from above. */
export const MOUNTING_DIRECTIONS = ["front", "right", "rear", "left"];

/** `pitch` and `roll` are offsets in degrees, in the vehicle's axes. */
const sourceCalibrationSchema = z.object({
	pitch: z.number(),
	roll: z.number(),
	direction: z.enum(MOUNTING_DIRECTIONS),
	isCalibrated: z.boolean(),
});

export const calibrationSchema = z.object({
	phone: sourceCalibrationSchema,
	sensor: sourceCalibrationSchema,
});

export function createEmptyCalibration(direction) {
	return { pitch: 0, roll: 0, direction, isCalibrated: false };
}

export function createCalibration(direction, offsetTilt) {
	const { pitchDeg, rollDeg } = offsetTilt;
	return { pitch: pitchDeg, roll: rollDeg, direction, isCalibrated: true };
}

export const DEFAULT_CALIBRATION = {
	phone: createEmptyCalibration("front"),
	sensor: createEmptyCalibration("front"),
};

/** Converts a tilt in device axes (top edge low, right edge low) to vehicle axes. */
export function rotateToVehicleAxes({ pitchDeg, rollDeg }, direction) {
	switch (direction) {
		case "right":
			return { pitchDeg: -rollDeg, rollDeg: pitchDeg };
		case "rear":
			return { pitchDeg: -pitchDeg, rollDeg: -rollDeg };
		case "left":
			return { pitchDeg: rollDeg, rollDeg: -pitchDeg };
		default:
			return { pitchDeg, rollDeg };
	}
}

export function applyCalibration(deviceTilt, calibration) {
	const { pitchDeg, rollDeg } = rotateToVehicleAxes(deviceTilt, calibration.direction);
	return { pitchDeg: pitchDeg - calibration.pitch, rollDeg: rollDeg - calibration.roll };
}

/**
 * Derives the uncalibrated steady tilt from the reading store's state. Returns `{ tilt }`,
 * or `{ refusal }` with "noSignal", "moving" or "tooSteep".
 */
export function measureOffset({ signal, motion, meanTilt }, calibration) {
	if (signal === "implausible") return { refusal: "tooSteep" };
	if (signal !== "live") return { refusal: "noSignal" };
	if (motion !== "steady") return { refusal: "moving" };
	const tilt = {
		pitchDeg: meanTilt.pitchDeg + calibration.pitch,
		rollDeg: meanTilt.rollDeg + calibration.roll,
	};
	return getLargestAngleDeg(tilt) > MAX_CALIBRATION_DEG
		? { refusal: "tooSteep" }
		: { tilt };
}
