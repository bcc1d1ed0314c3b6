import {
	concatBytes,
	encodeBatteryFrame,
	encodeMotionFrame,
	encodeRegisterFrame,
	encodeTemperatureFrame,
} from "../../../dev/witMotionEncoder.js";
import { decodeFrames } from "./witMotionDecoder.js";

const MOTION_BYTES = encodeMotionFrame({ pitchDeg: -3, rollDeg: 2 });
const MOTION_FRAME = {
	type: "motion",
	pitchDeg: expect.closeTo(-3, 2),
	rollDeg: expect.closeTo(2, 2),
};

function decodeChunks(...chunks) {
	return decodeFrames(concatBytes(...chunks)).frames;
}

test("reads signed little-endian fields at the documented offsets", () => {
	const accelerationBytes = [0x00, 0x02, 0x00, 0xfc, 0x00, 0x08];
	const angleBytes = [0x00, 0x10, 0x00, 0xe0, 0x00, 0x40];
	expect(
		decodeChunks([0x55, 0x61], accelerationBytes, new Uint8Array(6), angleBytes),
	).toEqual([
		{
			type: "motion",
			rollDeg: 22.5,
			pitchDeg: -45,
			accelerationG: { x: 0.25, y: -0.5, z: 1 },
		},
	]);
});

test("decodes several frames in one notification", () => {
	expect(
		decodeChunks(encodeTemperatureFrame(-4.5), MOTION_BYTES, encodeBatteryFrame(3.8)),
	).toMatchObject([
		{ type: "temperature", tempC: -4.5 },
		MOTION_FRAME,
		{ type: "battery", batteryPct: 50 },
	]);
});

test.each([1, 2, 10, 19])("completes a frame split after byte %i", (byteCount) => {
	const { frames, remainingBytes } = decodeFrames(MOTION_BYTES.slice(0, byteCount));
	expect(frames).toEqual([]);
	expect(decodeChunks(remainingBytes, MOTION_BYTES.slice(byteCount))).toMatchObject([
		MOTION_FRAME,
	]);
});

test.each([
	["arbitrary bytes", [0x00, 0xff, 0x61]],
	["sync bytes", [0x55, 0x55]],
	["a false header", [0x55, 0x61, 0x07]],
	["a truncated frame", MOTION_BYTES.slice(0, 16)],
])("skips %s before a frame", (_description, junkBytes) => {
	expect(decodeChunks(junkBytes, MOTION_BYTES)).toMatchObject([MOTION_FRAME]);
});

test("does not buffer junk", () => {
	expect(decodeFrames(new Uint8Array(100)).remainingBytes).toHaveLength(0);
});

test("ignores a header inside a payload", () => {
	const bytes = MOTION_BYTES.slice();
	bytes.set([0x55, 0x61], 8);
	expect(decodeChunks(bytes, bytes)).toMatchObject([MOTION_FRAME, MOTION_FRAME]);
});

test("skips the clock bytes of 28-byte frames", () => {
	const clockBytes = [27, 1, 11, 5, 42, 0, 0x55, 0x01];
	expect(decodeChunks(MOTION_BYTES, clockBytes, MOTION_BYTES, clockBytes)).toMatchObject([
		MOTION_FRAME,
		MOTION_FRAME,
	]);
});

test("decodes a view into a larger buffer", () => {
	const bytes = concatBytes([1, 2, 3], MOTION_BYTES).subarray(3);
	expect(decodeFrames(bytes).frames).toMatchObject([MOTION_FRAME]);
});

test("skips a reply for other registers", () => {
	expect(decodeChunks(encodeRegisterFrame(0x51, [400]))).toEqual([]);
});

test("reads the temperature from a reply that starts at an earlier register", () => {
	expect(decodeChunks(encodeRegisterFrame(0x3e, [1, 2, 1850]))).toEqual([
		{ type: "temperature", tempC: 18.5 },
	]);
});

test("reports an implausible temperature as unknown", () => {
	expect(decodeChunks(encodeTemperatureFrame(200))[0].tempC).toBeNull();
});

test.each([
	[0, null],
	[2.49, null],
	[2.5, 0],
	[3.7, 20],
	[3.95, 90],
	[3.96, 100],
	[4.5, 100],
	[4.51, null],
])("maps %d V to a battery percentage of %p", (volts, batteryPct) => {
	expect(decodeChunks(encodeBatteryFrame(volts))).toEqual([
		{ type: "battery", batteryPct },
	]);
});
