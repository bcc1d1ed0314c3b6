import { Accelerometer, DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";
import { toDegrees } from "../domain/tilt.js";

const STALL_CHECK_INTERVAL_MS = 500;
/** Counted in checks, so that one long block of the JS thread is not taken for a stall. */
const STALL_CHECK_COUNT = 3;

// Each reader returns `{ x, y, z, timestamp }`: the up vector in device axes (x to the
// right edge, y to the top edge, z out of the screen), of any length.

/** Subtracting the user acceleration leaves CoreMotion's fused gravity. */
function readIosMotion({ acceleration, accelerationIncludingGravity }) {
	return {
		x: acceleration.x - accelerationIncludingGravity.x,
		y: acceleration.y - accelerationIncludingGravity.y,
		z: acceleration.z - accelerationIncludingGravity.z,
		timestamp: acceleration.timestamp,
	};
}

/**
 * Android's acceleration fields mix unsynchronized samples, so this uses the attitude.
 * `rotation` is absent until its sensor first fires.
 */
function readAndroidMotion({ rotation }) {
	if (!rotation) return null;
	const { beta, gamma, timestamp } = rotation;
	return {
		x: -Math.cos(beta) * Math.sin(gamma),
		y: Math.sin(beta),
		z: Math.cos(beta) * Math.cos(gamma),
		timestamp,
	};
}

/** At rest, Android's accelerometer points up and iOS's points down. */
function readAccelerometer({ x, y, z, timestamp }) {
	const sign = Platform.OS === "ios" ? -1 : 1;
	return { x: sign * x, y: sign * y, z: sign * z, timestamp };
}

/** Returns null for a vector of zero or non-finite length. */
function calculateTilt({ x, y, z }) {
	const length = Math.hypot(x, y, z);
	if (!Number.isFinite(length) || length === 0) return null;
	const pitchDeg = toDegrees(Math.atan2(-y, Math.hypot(x, z)));
	const rollDeg = toDegrees(Math.atan2(-x, Math.hypot(y, z)));
	// Face down, roll is always positive: samples of ±180° would average to level.
	return { pitchDeg, rollDeg: z < 0 ? 180 - Math.abs(rollDeg) : rollDeg };
}

/** Calls `onSample` for fresh, finite samples of `sensor`; returns the unsubscribe function. */
function subscribeToSensor(sensor, readUpVector, onSample) {
	let lastTimestamp = null;
	// Android emits on the first display frame after the interval: 20 ms would give 30 Hz.
	sensor.setUpdateInterval(Platform.OS === "android" ? 15 : 20);
	const subscription = sensor.addListener((event) => {
		const upVector = readUpVector(event);
		if (!Number.isFinite(upVector?.timestamp)) return;
		// Android re-emits its cached event, even one from an earlier subscription, so the
		// first event only supplies a timestamp.
		const isFresh = lastTimestamp !== null && upVector.timestamp > lastTimestamp;
		lastTimestamp = upVector.timestamp;
		const tilt = isFresh ? calculateTilt(upVector) : null;
		if (tilt) onSample(tilt);
	});
	return () => subscription.remove();
}

/** Unsubscribes and calls `onStall` when no sample arrives for 1 to 1.5 s. */
function subscribeToDeviceMotion(onSample, onStall) {
	let checksSinceSample = 0;
	const readMotion = Platform.OS === "ios" ? readIosMotion : readAndroidMotion;
	const unsubscribeFromSensor = subscribeToSensor(DeviceMotion, readMotion, (tilt) => {
		checksSinceSample = 0;
		onSample(tilt);
	});
	const intervalId = setInterval(() => {
		checksSinceSample += 1;
		if (checksSinceSample < STALL_CHECK_COUNT) return;
		unsubscribe();
		onStall();
	}, STALL_CHECK_INTERVAL_MS);

	function unsubscribe() {
		clearInterval(intervalId);
		unsubscribeFromSensor();
	}
	return unsubscribe;
}

function isSensorAvailable(sensor) {
	return sensor.isAvailableAsync().catch(() => false);
}

/**
 * The phone's tilt in device axes: positive pitch is top edge low, positive roll is right
 * edge low. Subscribing needs no permission; requesting one would show a fitness prompt.
 */
export function createMotionService() {
	return {
		subscribe({ onSample, onUnavailable }) {
			let isSubscribed = true;
			let unsubscribeFromSensor = null;

			async function startAccelerometer() {
				unsubscribeFromSensor = null;
				const isAvailable = await isSensorAvailable(Accelerometer);
				if (!isSubscribed) return;
				if (!isAvailable) return onUnavailable();
				unsubscribeFromSensor = subscribeToSensor(
					Accelerometer,
					readAccelerometer,
					onSample,
				);
			}

			async function startDeviceMotion() {
				const isAvailable = await isSensorAvailable(DeviceMotion);
				if (!isSubscribed) return;
				if (!isAvailable) return startAccelerometer();
				unsubscribeFromSensor = subscribeToDeviceMotion(onSample, startAccelerometer);
			}

			startDeviceMotion();
			return () => {
				isSubscribed = false;
				unsubscribeFromSensor?.();
			};
		},
	};
}
