import { BATTERY_REGISTER, TEMPERATURE_REGISTER } from "./witMotionProtocol.js";

const FRAME_LENGTH = 20;
const SYNC_BYTE = 0x55;
const MOTION_FLAG = 0x61;
const REGISTER_FLAG = 0x71;
const REGISTERS_PER_FRAME = 8;

const FULL_SCALE = 32768;
const ACCELERATION_RANGE_G = 16;
const ANGLE_RANGE_DEG = 180;

const MIN_TEMP_C = -40;
const MAX_TEMP_C = 85;
const MIN_BATTERY_CENTIVOLTS = 250;
const MAX_BATTERY_CENTIVOLTS = 450;

/** The maker's discharge table: `[minimum centivolts, percent]`, descending. */
const BATTERY_STEPS = [
	[396, 100],
	[393, 90],
	[387, 75],
	[382, 60],
	[379, 50],
	[377, 40],
	[373, 30],
	[370, 20],
	[368, 15],
	[350, 10],
	[340, 5],
	[MIN_BATTERY_CENTIVOLTS, 0],
];

function toBatteryPct(centivolts) {
	if (centivolts < MIN_BATTERY_CENTIVOLTS || centivolts > MAX_BATTERY_CENTIVOLTS) {
		return null;
	}
	return BATTERY_STEPS.find(([minCentivolts]) => centivolts >= minCentivolts)[1];
}

function toTempC(centidegrees) {
	const tempC = centidegrees / 100;
	return tempC >= MIN_TEMP_C && tempC <= MAX_TEMP_C ? tempC : null;
}

function decodeMotionFrame(view) {
	const readScaled = (offset, range) =>
		(view.getInt16(offset, true) / FULL_SCALE) * range;
	return {
		type: "motion",
		pitchDeg: readScaled(16, ANGLE_RANGE_DEG),
		rollDeg: readScaled(14, ANGLE_RANGE_DEG),
		accelerationG: {
			x: readScaled(2, ACCELERATION_RANGE_G),
			y: readScaled(4, ACCELERATION_RANGE_G),
			z: readScaled(6, ACCELERATION_RANGE_G),
		},
	};
}

/** Returns null for a reply that holds neither the temperature nor the battery. */
function decodeRegisterFrame(view) {
	const startRegister = view.getUint16(2, true);
	const hasRegister = (register) =>
		register >= startRegister && register < startRegister + REGISTERS_PER_FRAME;
	const readRegister = (register) =>
		view.getInt16(4 + 2 * (register - startRegister), true);

	if (hasRegister(TEMPERATURE_REGISTER)) {
		return { type: "temperature", tempC: toTempC(readRegister(TEMPERATURE_REGISTER)) };
	}
	if (hasRegister(BATTERY_REGISTER)) {
		return { type: "battery", batteryPct: toBatteryPct(readRegister(BATTERY_REGISTER)) };
	}
	return null;
}

/** A sync byte at the end of `bytes` counts as a header whose flag has not arrived. */
function isHeaderAt(bytes, offset) {
	if (bytes[offset] !== SYNC_BYTE) return false;
	return (
		offset === bytes.length - 1 ||
		[MOTION_FLAG, REGISTER_FLAG].includes(bytes[offset + 1])
	);
}

/** Whether a frame at `offset` would end at the next header or at the end of `bytes`. */
function isAlignedFrameAt(bytes, offset) {
	const endOffset = offset + FRAME_LENGTH;
	return (
		isHeaderAt(bytes, offset) &&
		(endOffset === bytes.length || isHeaderAt(bytes, endOffset))
	);
}

/**
 * Frames have no checksum. A header is taken for junk or a truncated frame when its
 * frame is not aligned and an aligned frame starts inside it.
 */
function isFalseHeaderAt(bytes, offset) {
	if (isAlignedFrameAt(bytes, offset)) return false;
	for (let index = offset + 1; index < offset + FRAME_LENGTH; index += 1) {
		if (isAlignedFrameAt(bytes, index)) return true;
	}
	return false;
}

/**
 * Decodes the complete WitMotion frames in `bytes`, skipping junk. `remainingBytes` is
 * the start of an incomplete frame; prepend it to the next notification.
 *
 * Angles are in the sensor's axes: positive pitch is +X low, positive roll is +Y (left)
 * high. An implausible `tempC` or `batteryPct` is null.
 */
export function decodeFrames(bytes) {
	const frames = [];
	let offset = 0;
	while (offset < bytes.length) {
		if (!isHeaderAt(bytes, offset) || isFalseHeaderAt(bytes, offset)) {
			offset += 1;
			continue;
		}
		if (offset + FRAME_LENGTH > bytes.length) break;

		const view = new DataView(bytes.buffer, bytes.byteOffset + offset, FRAME_LENGTH);
		const isMotionFrame = bytes[offset + 1] === MOTION_FLAG;
		const frame = isMotionFrame ? decodeMotionFrame(view) : decodeRegisterFrame(view);
		if (frame) frames.push(frame);
		offset += FRAME_LENGTH;
	}
	return { frames, remainingBytes: bytes.slice(offset) };
}
