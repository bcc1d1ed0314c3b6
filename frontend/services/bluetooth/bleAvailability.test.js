import { Platform } from "react-native";
import { BleManager, State } from "react-native-ble-plx";
import { advanceTime, createBleFixture, SENSOR_ID } from "../../../dev/bleTestSetup.js";

jest.mock("react-native-ble-plx", () => ({
	...jest.requireActual("react-native-ble-plx"),
	BleManager: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startScan(connection) {
	connection.startScan();
	await advanceTime(0);
}

test("does not prompt before Bluetooth is used", async () => {
	const { connection, permissions } = createBleFixture();
	await connection.refreshAvailability();
	connection.stopScan();
	connection.disconnect();
	connection.dispose();
	expect(BleManager).not.toHaveBeenCalled();
	expect(permissions.requests).toEqual([]);
});

test.each([
	[State.PoweredOn, "ready"],
	[State.PoweredOff, "poweredOff"],
	[State.Unauthorized, "unauthorized"],
	[State.Unsupported, "unsupported"],
	[State.Resetting, "unknown"],
])("reports the state %s as %s", async (state, expectedAvailability) => {
	const { ble, connection } = createBleFixture();
	ble.setState(state);
	await startScan(connection);
	expect(connection.getState().availability).toBe(expectedAvailability);
});

test("reports a missing native module as unsupported", async () => {
	const { connection } = createBleFixture();
	BleManager.mockImplementation(() => {
		throw new TypeError("BleModule is null.");
	});
	await startScan(connection);
	expect(connection.getState().availability).toBe("unsupported");
});

test("connects after the state has stayed unknown past the loss timeout", async () => {
	const { ble, connection } = createBleFixture();
	ble.setState(State.Unknown);
	connection.reconnect(SENSOR_ID);
	await advanceTime(3000);
	expect(connection.getState().status).toBe("lost");
	ble.setState(State.PoweredOn);
	await advanceTime(1000);
	expect(connection.getState().status).toBe("connected");
});

if (Platform.OS === "android") {
	describe("Android permissions", () => {
		test("requests scan and connect once, and no location", async () => {
			const { connection, permissions } = createBleFixture();
			connection.reconnect(SENSOR_ID);
			await startScan(connection);
			expect(permissions.requests).toEqual([
				["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"],
			]);
		});

		test.each(["denied", "never_ask_again"])(
			"reports %s as unauthorized",
			async (answer) => {
				const { connection, permissions } = createBleFixture();
				permissions.answer = answer;
				await startScan(connection);
				expect(connection.getState().availability).toBe("unauthorized");
			},
		);

		test("detects a grant in system settings without another prompt", async () => {
			const { connection, permissions } = createBleFixture();
			permissions.answer = "denied";
			await startScan(connection);
			permissions.isGranted = true;
			await connection.refreshAvailability();
			await advanceTime(0);
			expect(connection.getState().status).toBe("scanning");
			expect(permissions.requests).toHaveLength(1);
		});

		test("does not prompt on Android 11", async () => {
			const { connection, permissions } = createBleFixture({ androidApiLevel: 30 });
			await startScan(connection);
			expect(connection.getState().availability).toBe("androidTooOld");
			expect(permissions.requests).toEqual([]);
		});
	});
}
