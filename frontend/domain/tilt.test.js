import { createCaravan, createMotorhome, createTilt } from "./levellingFixtures.js";
import {
	getAngleStatus,
	getAxisToCorrect,
	getDisplayedAngleDeg,
	getLowSide,
	getTiltStatus,
	isFiniteTilt,
	isPlausibleTilt,
	roundAngleDeg,
} from "./tilt.js";

test.each([
	[0.25, 0.3],
	[-0.25, -0.3],
	[1.04, 1],
	[-0.04, 0],
	[-0, 0],
])("roundAngleDeg(%p) is %p", (angleDeg, expectedDeg) => {
	expect(roundAngleDeg(angleDeg)).toBe(expectedDeg);
});

test.each([
	[0.37, 0.3, 0.3],
	[0.39, 0.3, 0.4],
	[0.33, 0.4, 0.4],
	[0.31, 0.4, 0.3],
	[0.37, undefined, 0.4],
])(
	"getDisplayedAngleDeg shows %p after %p as %p",
	(angleDeg, previousDeg, expectedDeg) => {
		expect(getDisplayedAngleDeg(angleDeg, previousDeg)).toBe(expectedDeg);
	},
);

test.each([
	[0.34, "success"],
	[-0.34, "success"],
	[0.35, "warning"],
	[-0.94, "warning"],
	[0.95, "error"],
	[NaN, "error"],
])("getAngleStatus(%p) at a tolerance of 0.3° is %s", (angleDeg, expectedStatus) => {
	expect(getAngleStatus(angleDeg, 0.3)).toBe(expectedStatus);
});

test("getTiltStatus follows the worse axis, not the combined slope", () => {
	expect(getTiltStatus(createTilt(0.3, -0.3), 0.3)).toBe("success");
	expect(getTiltStatus(createTilt(0.1, -1), 0.3)).toBe("error");
});

test.each([
	[createTilt(0, -20), true],
	[createTilt(20.1, 0), false],
	[createTilt(0, NaN), false],
])("isPlausibleTilt(%p) is %p", (tilt, isExpected) => {
	expect(isPlausibleTilt(tilt)).toBe(isExpected);
});

test.each([null, createTilt(NaN, 0), createTilt(0, Infinity), createTilt(null, 0)])(
	"isFiniteTilt rejects %p",
	(tilt) => {
		expect(isFiniteTilt(tilt)).toBe(false);
	},
);

test.each([
	["pitchDeg", 1, "front"],
	["pitchDeg", -1, "rear"],
	["rollDeg", 1, "right"],
	["rollDeg", -1, "left"],
])("getLowSide(%s, %p) is %s", (axis, angleDeg, expectedSide) => {
	expect(getLowSide(axis, angleDeg)).toBe(expectedSide);
});

describe("getAxisToCorrect", () => {
	test.each([
		["a caravan's roll before a larger pitch", createCaravan([]), [3, -0.4], "rollDeg"],
		["a caravan's pitch once its roll is level", createCaravan([]), [3, 0.3], "pitchDeg"],
		["a motorhome's larger pitch", createMotorhome([]), [-3, 1], "pitchDeg"],
		["a motorhome's larger roll", createMotorhome([]), [1, -3], "rollDeg"],
	])("selects %s", (_name, vehicle, anglesDeg, expectedAxis) => {
		expect(getAxisToCorrect(vehicle, createTilt(...anglesDeg))).toBe(expectedAxis);
	});
});
