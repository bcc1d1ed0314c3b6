import {
	applyCalibration,
	createCalibration,
	createEmptyCalibration,
	measureOffset,
	rotateToVehicleAxes,
} from "./calibration.js";
import { createTilt } from "./levellingFixtures.js";

const STEADY_READING = { signal: "live", motion: "steady", meanTilt: createTilt(1, -2) };

// The vehicle is 2° front low and 1° left low.
test.each([
	["front", createTilt(2, -1)],
	["right", createTilt(-1, -2)],
	["rear", createTilt(-2, 1)],
	["left", createTilt(1, 2)],
])("rotateToVehicleAxes converts a device that points %s", (direction, deviceTilt) => {
	expect(rotateToVehicleAxes(deviceTilt, direction)).toEqual(createTilt(2, -1));
});

test("applyCalibration subtracts the offsets after rotating", () => {
	const calibration = createCalibration("right", createTilt(0.5, 0.25));

	expect(applyCalibration(createTilt(-1, -2), calibration)).toEqual(
		createTilt(1.5, -1.25),
	);
});

describe("measureOffset", () => {
	test("adds back the offsets that are in use", () => {
		const calibration = createCalibration("front", createTilt(0.5, 0.25));

		expect(measureOffset(STEADY_READING, calibration)).toEqual({
			tilt: createTilt(1.5, -1.75),
		});
	});

	test("applies the 10° limit to the uncalibrated tilt", () => {
		const calibration = createCalibration("front", createTilt(9.5, 0));

		expect(measureOffset(STEADY_READING, calibration)).toEqual({ refusal: "tooSteep" });
	});

	test.each([
		["moving", { motion: "moving" }],
		["moving", { motion: "unknown" }],
		["tooSteep", { meanTilt: createTilt(0, -10.1) }],
		["tooSteep", { signal: "implausible", meanTilt: null }],
		["noSignal", { signal: "stale", meanTilt: null }],
		["noSignal", { signal: "unavailable", meanTilt: null }],
	])("refuses with %s for %j", (refusal, changes) => {
		const reading = { ...STEADY_READING, ...changes };

		expect(measureOffset(reading, createEmptyCalibration("front"))).toEqual({ refusal });
	});
});
