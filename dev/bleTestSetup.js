import { jest } from "@jest/globals";
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { createBleAdapter } from "../frontend/services/bluetooth/bleAdapter.js";
import { createSensorConnection } from "../frontend/services/bluetooth/sensorConnection.js";
import { createFakeBleManager } from "./fakeBleManager.js";

export const SENSOR_ID = "sensor-1";

export function advanceTime(durationMs) {
	return jest.advanceTimersByTimeAsync(durationMs);
}

/** Android's permission dialog; `answer` is the user's response to the next prompt. */
function mockAndroidPermissions() {
	const permissions = { isGranted: false, answer: "granted", requests: [] };
	jest
		.spyOn(PermissionsAndroid, "check")
		.mockImplementation(async () => permissions.isGranted);
	jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation(async (names) => {
		permissions.requests.push(names);
		permissions.isGranted = permissions.answer === "granted";
		return Object.fromEntries(names.map((name) => [name, permissions.answer]));
	});
	return permissions;
}

/**
 * The real connection and adapter over a fake BleManager. The calling test file enables
 * fake timers and replaces the library's `BleManager` export with `jest.fn()`.
 */
export function createBleFixture({ androidApiLevel = 34 } = {}) {
	if (Platform.OS === "android") {
		jest.spyOn(Platform, "Version", "get").mockReturnValue(androidApiLevel);
	}
	const permissions = mockAndroidPermissions();
	const ble = createFakeBleManager();
	BleManager.mockReset().mockImplementation(() => ble.manager);
	const connection = createSensorConnection(createBleAdapter());
	const samples = [];
	connection.subscribeToSamples((sample) => samples.push(sample));
	return { ble, connection, permissions, samples };
}

/** Pairs with `SENSOR_ID` and returns the result, after `durationMs` of fake time. */
export async function pairSensor(connection, durationMs = 1500) {
	const result = connection.pair(SENSOR_ID);
	await advanceTime(durationMs);
	return result;
}
