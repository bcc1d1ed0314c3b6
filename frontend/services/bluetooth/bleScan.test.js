import { BleErrorCode, State } from "react-native-ble-plx";
import { advanceTime, createBleFixture } from "../../../dev/bleTestSetup.js";
import { SERVICE_UUID } from "./witMotionProtocol.js";

jest.mock("react-native-ble-plx", () => ({
	...jest.requireActual("react-native-ble-plx"),
	BleManager: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const SENSOR = { id: "a", name: "WT901BLE68", rssi: -60 };

async function createScanningFixture() {
	const fixture = createBleFixture();
	fixture.connection.startScan();
	await advanceTime(0);
	return fixture;
}

test.each([
	["a WT name", SENSOR, [SENSOR]],
	[
		"an advertised name only",
		{ ...SENSOR, name: null, localName: SENSOR.name },
		[SENSOR],
	],
	[
		"the service and no name",
		{ ...SENSOR, name: null, serviceUUIDs: [SERVICE_UUID] },
		[{ ...SENSOR, name: "WitMotion" }],
	],
	["another name", { ...SENSOR, name: "Headphones" }, []],
	["no RSSI measurement", { ...SENSOR, rssi: 127 }, []],
])("filters an advertisement with %s", async (_description, device, expectedDevices) => {
	const { ble, connection } = await createScanningFixture();
	ble.advertiseDevice(device);
	expect(connection.getState().devices).toEqual(expectedDevices);
});

test("updates the RSSI without reordering the devices", async () => {
	const { ble, connection } = await createScanningFixture();
	[SENSOR, { ...SENSOR, id: "b" }, { ...SENSOR, rssi: -90 }].forEach(ble.advertiseDevice);
	expect(connection.getState().devices).toMatchObject([
		{ id: "a", rssi: -90 },
		{ id: "b" },
	]);
});

test("keeps the snapshot when the RSSI changes by less than 5 dB", async () => {
	const { ble, connection } = await createScanningFixture();
	ble.advertiseDevice(SENSOR);
	const state = connection.getState();
	ble.advertiseDevice({ ...SENSOR, rssi: -64 });
	expect(connection.getState()).toBe(state);
});

test("runs one native scan when started twice", async () => {
	const { ble, connection } = await createScanningFixture();
	connection.startScan();
	await advanceTime(0);
	expect(ble.getUsage().scanCount).toBe(1);
});

test("ends the scan with an error when Android throttles it", async () => {
	const { ble, connection } = await createScanningFixture();
	ble.failScan(BleErrorCode.ScanStartFailed);
	expect(connection.getState()).toMatchObject({ isScanning: false, error: "scanFailed" });
	expect(ble.getUsage().scanCount).toBe(0);
});

test("reports Bluetooth going off as availability, not as a scan error", async () => {
	const { ble, connection } = await createScanningFixture();
	ble.failScan(BleErrorCode.BluetoothPoweredOff);
	ble.setState(State.PoweredOff);
	expect(connection.getState()).toMatchObject({
		availability: "poweredOff",
		error: null,
	});
});
