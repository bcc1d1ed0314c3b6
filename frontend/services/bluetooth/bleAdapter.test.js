import { BleErrorCode, State } from "react-native-ble-plx";
import {
	advanceTime,
	createBleFixture,
	pairSensor,
	SENSOR_ID,
} from "../../../dev/bleTestSetup.js";
import {
	concatBytes,
	encodeMotionFrame,
	getGravityG,
} from "../../../dev/witMotionEncoder.js";

jest.mock("react-native-ble-plx", () => ({
	...jest.requireActual("react-native-ble-plx"),
	BleManager: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const FROZEN_FRAME = encodeMotionFrame(
	{ pitchDeg: 0, rollDeg: 0 },
	getGravityG({ pitchDeg: 45, rollDeg: 0 }),
);
const SETUP_COMMANDS = ["ffaa6988b5", "ffaa030700"];
const POLL_COMMANDS = ["ffaa274000", "ffaa276400"];

const createPendingPromise = () => new Promise(() => {});

async function createPairedFixture() {
	const fixture = createBleFixture();
	await pairSensor(fixture.connection);
	return fixture;
}

describe("streaming", () => {
	test("delivers the tilt of base64 notifications", async () => {
		const { samples } = await createPairedFixture();
		expect(samples[0]).toEqual({
			pitchDeg: expect.closeTo(1, 2),
			rollDeg: expect.closeTo(-2, 2),
		});
	});

	test("reassembles a frame split across two notifications", async () => {
		const { ble, samples } = await createPairedFixture();
		const frame = encodeMotionFrame({ pitchDeg: 5, rollDeg: 0 });
		samples.length = 0;
		ble.sendBytes(frame.slice(0, 7));
		ble.sendBytes(concatBytes(frame.slice(7), frame));
		expect(samples.map(({ pitchDeg }) => Math.round(pitchDeg))).toEqual([5, 5]);
	});

	test("discards a partial frame of the previous link", async () => {
		const { ble, samples } = await createPairedFixture();
		const frame = ble.sensor.frame;
		ble.sendBytes(frame.slice(0, 18));
		ble.sensor.frame = null;
		ble.dropConnections();
		await advanceTime(6000);
		samples.length = 0;
		ble.sendBytes(frame.slice(18));
		expect(samples).toEqual([]);
	});

	test("withholds level angles that disagree with gravity", async () => {
		const { ble, samples } = await createPairedFixture();
		samples.length = 0;
		ble.sendBytes(FROZEN_FRAME);
		expect(samples).toEqual([]);
	});

	test("counts invalid samples as silence", async () => {
		const { ble, connection } = await createPairedFixture();
		ble.sensor.frame = FROZEN_FRAME;
		await advanceTime(3000);
		expect(connection.getState().status).toBe("lost");
	});
});

describe("commands", () => {
	test("sets 20 Hz without saving, then polls every 30 s", async () => {
		const { ble } = await createPairedFixture();
		await advanceTime(31_000);
		expect(ble.commands).toEqual([...SETUP_COMMANDS, ...POLL_COMMANDS, ...POLL_COMMANDS]);
	});

	test("sets the rate again on a new connection", async () => {
		const { ble } = await createPairedFixture();
		ble.dropConnections();
		ble.commands.length = 0;
		await advanceTime(7000);
		expect(ble.commands).toEqual([...SETUP_COMMANDS, ...POLL_COMMANDS]);
	});

	test("reports the polled temperature and battery", async () => {
		const { connection } = await createPairedFixture();
		expect(connection.getState()).toMatchObject({ tempC: 21, batteryPct: 75 });
	});

	test("replaces the battery level with unknown after an implausible reply", async () => {
		const { ble, connection } = await createPairedFixture();
		ble.sensor.batteryVolts = 4.93;
		await advanceTime(31_000);
		expect(connection.getState().batteryPct).toBeNull();
	});

	test("continues with the next command after a write times out", async () => {
		const { ble, connection } = createBleFixture();
		jest
			.spyOn(ble.manager, "writeCharacteristicWithResponseForDevice")
			.mockImplementationOnce(createPendingPromise);
		await pairSensor(connection, 4000);
		expect(connection.getState()).toMatchObject({ status: "connected", tempC: 21 });
	});
});

describe("failed pairing", () => {
	test.each([
		"OperationCancelled",
		"OperationTimedOut",
		"DeviceConnectionFailed",
		"DeviceDisconnected",
		"DeviceNotFound",
	])("reports %s as refused", async (errorName) => {
		const { ble, connection } = createBleFixture();
		ble.sensor.connectErrorCode = BleErrorCode[errorName];
		expect(await pairSensor(connection)).toBe(false);
		expect(connection.getState().error).toBe("refused");
	});

	test.each([
		["lacks the service", { hasService: false }],
		["sends nothing", { frame: null }],
		["sends only invalid tilt", { frame: FROZEN_FRAME }],
	])("closes a device that %s as not supported", async (_description, behavior) => {
		const { ble, connection } = createBleFixture();
		Object.assign(ble.sensor, behavior);
		await pairSensor(connection, 7000);
		expect(connection.getState().error).toBe("notSupported");
		expect(ble.getUsage().linkCount).toBe(0);
	});

	test.each([
		"connectToDevice",
		"discoverAllServicesAndCharacteristicsForDevice",
		"characteristicsForDevice",
	])("times out when %s never settles", async (methodName) => {
		const { ble, connection } = createBleFixture();
		jest.spyOn(ble.manager, methodName).mockImplementation(createPendingPromise);
		await pairSensor(connection, 11_000);
		expect(connection.getState().error).toBe("refused");
		expect(ble.getUsage().linkCount).toBe(0);
	});
});

describe("link loss", () => {
	test.each([
		["a disconnection", (ble) => ble.dropConnections()],
		[
			"a monitor error",
			(ble) => ble.failMonitor(SENSOR_ID, BleErrorCode.CharacteristicNotifyChangeFailed),
		],
		["Bluetooth going off", (ble) => ble.setState(State.PoweredOff)],
		["a Bluetooth reset", (ble) => ble.setState(State.Resetting)],
	])("is lost immediately after %s", async (_description, breakLink) => {
		const { ble, connection } = await createPairedFixture();
		breakLink(ble);
		expect(connection.getState().status).toBe("lost");
		expect(ble.getUsage()).toMatchObject({ linkCount: 0, linkSubscriptionCount: 0 });
	});

	test("closes a half-open link before the retry", async () => {
		const { ble } = await createPairedFixture();
		ble.sensor.isResponding = false;
		await advanceTime(3000);
		expect(ble.getUsage().linkCount).toBe(0);
	});

	test("retries although a cancellation never settles", async () => {
		const { ble, connection } = await createPairedFixture();
		jest
			.spyOn(ble.manager, "cancelDeviceConnection")
			.mockImplementationOnce(createPendingPromise);
		ble.dropConnections();
		await advanceTime(6000);
		expect(connection.getState().status).toBe("connected");
	});

	test("cancels a native connection that succeeds after disconnect", async () => {
		const { ble, connection } = createBleFixture();
		const { connectToDevice } = ble.manager;
		// On Android the library awaits another call first, which a cancellation overtakes.
		ble.manager.connectToDevice = async (...parameters) => {
			await new Promise((resolve) => setTimeout(resolve, 100));
			return connectToDevice(...parameters);
		};
		connection.reconnect(SENSOR_ID);
		await advanceTime(50);
		connection.disconnect();
		await advanceTime(1000);
		expect(ble.getUsage().linkCount).toBe(0);
	});
});
