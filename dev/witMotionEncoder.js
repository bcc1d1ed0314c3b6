import { toRadians } from "../frontend/domain/tilt.js";

const FRAME_LENGTH = 20;
const MAX_INT16 = 32767;

/** The acceleration that a sensor at rest measures at `tilt`. */
export function getGravityG({ pitchDeg, rollDeg }) {
	const pitchRad = toRadians(pitchDeg);
	const rollRad = toRadians(rollDeg);
	return {
		x: -Math.sin(pitchRad),
		y: Math.cos(pitchRad) * Math.sin(rollRad),
		z: Math.cos(pitchRad) * Math.cos(rollRad),
	};
}

/** `words` are the signed 16-bit fields after the header; the rest is zero. */
function encodeFrame(flag, words) {
	const bytes = new Uint8Array(FRAME_LENGTH);
	const view = new DataView(bytes.buffer);
	bytes.set([0x55, flag]);
	words.forEach((word, index) => view.setInt16(2 + 2 * index, word, true));
	return bytes;
}

function toRawValue(value, range) {
	return Math.min(Math.round((value / range) * 32768), MAX_INT16);
}

/** Pass `accelerationG` for a frame whose angles disagree with gravity. */
export function encodeMotionFrame(tilt, accelerationG = getGravityG(tilt)) {
	const { x, y, z } = accelerationG;
	const angularRates = [0, 0, 0];
	return encodeFrame(0x61, [
		...[x, y, z].map((valueG) => toRawValue(valueG, 16)),
		...angularRates,
		toRawValue(tilt.rollDeg, 180),
		toRawValue(tilt.pitchDeg, 180),
	]);
}

export function encodeRegisterFrame(startRegister, values) {
	return encodeFrame(0x71, [startRegister, ...values]);
}

export function encodeTemperatureFrame(tempC) {
	return encodeRegisterFrame(0x40, [Math.round(tempC * 100)]);
}

export function encodeBatteryFrame(volts) {
	return encodeRegisterFrame(0x64, [Math.round(volts * 100)]);
}

export function concatBytes(...chunks) {
	return Uint8Array.from(chunks.flatMap((chunk) => [...chunk]));
}
