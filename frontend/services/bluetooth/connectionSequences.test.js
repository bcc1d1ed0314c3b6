import fc from "fast-check";
import { BleErrorCode, State } from "react-native-ble-plx";
import { advanceTime, createBleFixture } from "../../../dev/bleTestSetup.js";

jest.mock("react-native-ble-plx", () => ({
	...jest.requireActual("react-native-ble-plx"),
	BleManager: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const ACTIONS = {
	pairFirst: ({ connection, pairResults }) => pairResults.push(connection.pair("first")),
	pairSecond: ({ connection, pairResults }) =>
		pairResults.push(connection.pair("second")),
	reconnect: ({ connection }) => connection.reconnect("first"),
	forget: ({ connection }) => connection.disconnect(),
	startScan: ({ connection }) => connection.startScan(),
	stopScan: ({ connection }) => connection.stopScan(),
	silenceSensor: ({ ble }) => (ble.sensor.isResponding = false),
	refuseConnections: ({ ble }) =>
		(ble.sensor.connectErrorCode = BleErrorCode.DeviceConnectionFailed),
	restoreSensor: ({ ble }) => restoreSensor(ble),
	dropLink: ({ ble }) => ble.dropConnections(),
	disableBluetooth: ({ ble }) => ble.setState(State.PoweredOff),
	enableBluetooth: ({ ble }) => ble.setState(State.PoweredOn),
};

/** A null delay runs the next action before any promise callback. */
const stepArbitrary = fc.record({
	actionName: fc.constantFrom(...Object.keys(ACTIONS)),
	delayMs: fc.constantFrom(null, 0, 100, 200, 500, 3000, 5200),
});

function restoreSensor(ble) {
	Object.assign(ble.sensor, { isResponding: true, connectErrorCode: null });
}

async function checkSequence(steps) {
	const { ble, connection } = createBleFixture();
	const pairResults = [];
	const sampleStatuses = new Set(["connected"]);
	connection.subscribeToSamples(() => sampleStatuses.add(connection.getState().status));

	for (const { actionName, delayMs } of steps) {
		ACTIONS[actionName]({ ble, connection, pairResults });
		if (delayMs !== null) await advanceTime(delayMs);
		expect(ble.getUsage().linkCount).toBeLessThanOrEqual(1);
	}
	expect([...sampleStatuses]).toEqual(["connected"]);

	// Once the faults end, a sensor that is still kept alive must connect again.
	restoreSensor(ble);
	ble.setState(State.PoweredOn);
	await advanceTime(16_000);
	const { status, sensorId } = connection.getState();
	expect(status).toBe(sensorId === null ? "disconnected" : "connected");

	connection.disconnect();
	await advanceTime(0);
	expect(jest.getTimerCount()).toBe(0);
	expect(ble.getUsage()).toMatchObject({
		linkCount: 0,
		scanCount: 0,
		linkSubscriptionCount: 0,
	});

	connection.dispose();
	expect(ble.getUsage().stateSubscriptionCount).toBe(0);
	await Promise.all(pairResults);
}

test("1,000 random sequences hold at most one link and leak nothing", async () => {
	const stepsArbitrary = fc.array(stepArbitrary, {
		minLength: 3,
		maxLength: 15,
		size: "max",
	});
	const property = fc.asyncProperty(stepsArbitrary, checkSequence).afterEach(() => {
		jest.clearAllTimers();
	});
	await fc.assert(property, { numRuns: 1000, seed: 901 });
});
