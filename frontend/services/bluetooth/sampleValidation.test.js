import { getGravityG } from "../../../dev/witMotionEncoder.js";
import { isValidMotionFrame } from "./sampleValidation.js";

const LEVEL = { pitchDeg: 0, rollDeg: 0 };

test.each([
	[{ pitchDeg: 2.9, rollDeg: 0 }, true],
	[{ pitchDeg: 3.1, rollDeg: 0 }, false],
	[{ pitchDeg: 0, rollDeg: -3.1 }, false],
	[{ pitchDeg: 0, rollDeg: 180 }, false],
])("level angles with gravity at %j are valid: %p", (trueTilt, isValid) => {
	expect(isValidMotionFrame({ ...LEVEL, accelerationG: getGravityG(trueTilt) })).toBe(
		isValid,
	);
});

test.each([0, 0.7, 1.3])("rejects an acceleration of %d g", (z) => {
	expect(isValidMotionFrame({ ...LEVEL, accelerationG: { x: 0, y: 0, z } })).toBe(false);
});

test("positive pitch is +X low and positive roll is +Y high", () => {
	const accelerationG = { x: -0.174, y: 0.171, z: 0.97 };
	expect(isValidMotionFrame({ pitchDeg: 10, rollDeg: 10, accelerationG })).toBe(true);
});

test("accepts a roll that wraps around at 180°", () => {
	const accelerationG = getGravityG({ pitchDeg: 0, rollDeg: -179.5 });
	expect(isValidMotionFrame({ pitchDeg: 0, rollDeg: 179.5, accelerationG })).toBe(true);
});
