import { Accelerometer, DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";
import { createMotionService } from "./motion.js";

// The mocks have no permission methods, so a permission request fails every test.
jest.mock("expo-sensors", () => ({ Accelerometer: {}, DeviceMotion: {} }));

const IS_IOS = Platform.OS === "ios";

// Values at rest. `gravity` is accelerationIncludingGravity in m/s², on both platforms.
const LEVEL = { beta: 0, gamma: 0, gravity: [0, 0, -9.807] };
const TOP_LOW = { beta: -0.08727, gamma: 0, gravity: [0, 0.855, -9.769] };
const TILT_CASES = [
	["level", LEVEL, 0, 0],
	["top edge low", TOP_LOW, 5, 0],
	["bottom edge low", { beta: 0.08727, gamma: 0, gravity: [0, -0.855, -9.769] }, -5, 0],
	["right edge low", { beta: 0, gamma: 0.08727, gravity: [0.855, 0, -9.769] }, 0, 5],
	["left edge low", { beta: 0, gamma: -0.08727, gravity: [-0.855, 0, -9.769] }, 0, -5],
	["both", { beta: -0.17453, gamma: -0.08862, gravity: [-0.855, 1.703, -9.62] }, 10, -5],
	["face down", { beta: 0, gamma: 3.12414, gravity: [0.171, 0, 9.805] }, 0, 179],
	[
		"face down, mirrored",
		{ beta: 0, gamma: -3.12414, gravity: [-0.171, 0, 9.805] },
		0,
		179,
	],
];

function createMotionEvent({ beta, gamma, gravity: [x, y, z] }, timestamp, surge = 0) {
	return {
		acceleration: { x: 0, y: surge, z: 0, timestamp },
		accelerationIncludingGravity: { x, y: y + surge, z, timestamp },
		rotation: { alpha: 1.2, beta, gamma, timestamp },
		rotationRate: { alpha: 0, beta: 0, gamma: 0, timestamp },
		interval: IS_IOS ? 0.02 : 15,
		orientation: 0,
	};
}

function createAccelerometerEvent({ gravity }, timestamp) {
	const [x, y, z] = gravity.map((value) => value / (IS_IOS ? 9.807 : -9.807));
	return { x, y, z, timestamp };
}

function resetSensor(sensor) {
	const listeners = new Set();
	Object.assign(sensor, {
		listeners,
		isAvailableAsync: jest.fn(async () => true),
		setUpdateInterval: jest.fn(),
		addListener(listener) {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
		emit: (event) => listeners.forEach((listener) => listener(event)),
	});
}

async function subscribeToMotion() {
	const callbacks = { onSample: jest.fn(), onUnavailable: jest.fn() };
	const unsubscribe = createMotionService().subscribe(callbacks);
	await jest.advanceTimersByTimeAsync(0);
	return { ...callbacks, unsubscribe };
}

function emitMotion(pose, timestamps) {
	timestamps.forEach((timestamp) =>
		DeviceMotion.emit(createMotionEvent(pose, timestamp)),
	);
}

function expectOneSample(onSample, pitchDeg, rollDeg) {
	expect(onSample.mock.calls).toEqual([
		[{ pitchDeg: expect.closeTo(pitchDeg, 2), rollDeg: expect.closeTo(rollDeg, 2) }],
	]);
}

beforeEach(() => {
	jest.useFakeTimers();
	[Accelerometer, DeviceMotion].forEach(resetSensor);
});
afterEach(() => jest.useRealTimers());

describe("DeviceMotion", () => {
	test.each(TILT_CASES)("reads %s", async (_, pose, pitchDeg, rollDeg) => {
		const { onSample } = await subscribeToMotion();
		emitMotion(pose, [1, 1.02]);
		expectOneSample(onSample, pitchDeg, rollDeg);
	});

	test("does not read the vehicle's acceleration as tilt", async () => {
		const { onSample } = await subscribeToMotion();
		emitMotion(LEVEL, [1]);
		DeviceMotion.emit(createMotionEvent(LEVEL, 1.02, 0.5));
		expectOneSample(onSample, 0, 0);
	});

	test("requests an interval that yields at least 50 Hz", async () => {
		await subscribeToMotion();
		expect(DeviceMotion.setUpdateInterval).toHaveBeenCalledWith(IS_IOS ? 20 : 15);
	});

	test("drops a cached first event and repeated timestamps", async () => {
		const { onSample } = await subscribeToMotion();
		emitMotion(LEVEL, [1, 1]);
		emitMotion(TOP_LOW, [90, 90, 90]);
		expectOneSample(onSample, 5, 0);
	});

	test("drops non-finite values and recovers", async () => {
		const { onSample } = await subscribeToMotion();
		emitMotion({ beta: NaN, gamma: 0, gravity: [NaN, 0, -9.8] }, [1, 2]);
		emitMotion(LEVEL, [NaN]);
		emitMotion(TOP_LOW, [3]);
		expectOneSample(onSample, 5, 0);
	});

	if (!IS_IOS) {
		test("ignores events that precede the first rotation sample", async () => {
			const { onSample } = await subscribeToMotion();
			DeviceMotion.emit({ interval: 15, orientation: 0 });
			emitMotion(TOP_LOW, [1, 2]);
			expectOneSample(onSample, 5, 0);
		});
	}
});

describe("Accelerometer fallback", () => {
	test.each(TILT_CASES)(
		"reads %s without a gyroscope",
		async (_, pose, pitchDeg, rollDeg) => {
			DeviceMotion.isAvailableAsync.mockResolvedValue(false);
			const { onSample } = await subscribeToMotion();
			Accelerometer.emit(createAccelerometerEvent(pose, 1));
			Accelerometer.emit(createAccelerometerEvent(pose, 1.02));
			expectOneSample(onSample, pitchDeg, rollDeg);
		},
	);

	test("does not read a zero vector as level", async () => {
		DeviceMotion.isAvailableAsync.mockResolvedValue(false);
		const { onSample } = await subscribeToMotion();
		[1, 2].forEach((timestamp) => Accelerometer.emit({ x: 0, y: 0, z: 0, timestamp }));
		expect(onSample).not.toHaveBeenCalled();
	});

	test.each([
		["never delivers", []],
		["stalls", [1, 2, 3]],
	])("replaces a DeviceMotion that %s", async (_, timestamps) => {
		await subscribeToMotion();
		emitMotion(LEVEL, timestamps);
		await jest.advanceTimersByTimeAsync(1500);
		expect([DeviceMotion.listeners.size, Accelerometer.listeners.size]).toEqual([0, 1]);
	});

	test("is not used while DeviceMotion delivers", async () => {
		await subscribeToMotion();
		for (let timestamp = 0; timestamp < 20; timestamp++) {
			emitMotion(LEVEL, [timestamp]);
			await jest.advanceTimersByTimeAsync(200);
		}
		expect(Accelerometer.listeners.size).toBe(0);
	});

	test("reports unavailability when neither sensor can be used", async () => {
		DeviceMotion.isAvailableAsync.mockRejectedValue(new Error("Context lost"));
		Accelerometer.isAvailableAsync.mockResolvedValue(false);
		const { onUnavailable } = await subscribeToMotion();
		expect(onUnavailable).toHaveBeenCalledTimes(1);
	});
});

describe("unsubscribe", () => {
	test.each([0, 2000])("removes every listener after %i ms", async (elapsedMs) => {
		const { unsubscribe } = await subscribeToMotion();
		await jest.advanceTimersByTimeAsync(elapsedMs);
		unsubscribe();
		await jest.advanceTimersByTimeAsync(5000);
		expect([DeviceMotion.listeners.size, Accelerometer.listeners.size]).toEqual([0, 0]);
	});

	test("cancels a subscription whose availability check is pending", async () => {
		createMotionService().subscribe({ onSample: jest.fn(), onUnavailable: jest.fn() })();
		await jest.advanceTimersByTimeAsync(0);
		expect(DeviceMotion.listeners.size).toBe(0);
	});
});
