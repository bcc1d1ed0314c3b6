import { createFakeSensor, FAKE_DEVICES } from "../../../dev/fakeSensor.js";
import { createSensorConnection } from "./sensorConnection.js";

const TILT = { pitchDeg: 1.5, rollDeg: -0.5 };
const [{ id: SENSOR_ID }, { id: OTHER_SENSOR_ID }] = FAKE_DEVICES;

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

let sensor;
let connection;
let statuses;
let samples;

beforeEach(() => {
	jest.useFakeTimers();
	sensor = createFakeSensor({ getTilt: () => TILT });
	connection = createSensorConnection(sensor);
	statuses = [];
	samples = [];
	connection.subscribe(
		({ status }) => statuses.at(-1) !== status && statuses.push(status),
	);
	connection.subscribeToSamples((sample) => samples.push(sample));
});

afterEach(() => connection.dispose());

async function pairSensor(sensorId = SENSOR_ID) {
	const result = connection.pair(sensorId);
	await advanceTime(1000);
	return result;
}

describe("scanning", () => {
	test("ends after 10 s and keeps the devices", async () => {
		connection.startScan();
		await advanceTime(10_000);
		expect(statuses).toEqual(["scanning", "disconnected"]);
		expect(connection.getState().devices).toEqual(FAKE_DEVICES);
	});

	test("starts a requested scan when Bluetooth comes on", async () => {
		sensor.setAvailability("poweredOff");
		connection.startScan();
		await advanceTime(20_000);
		sensor.setAvailability("ready");
		expect(connection.getState().status).toBe("scanning");
	});

	test("does not start a cancelled scan when Bluetooth comes on", async () => {
		sensor.setAvailability("poweredOff");
		connection.startScan();
		await advanceTime(0);
		connection.stopScan();
		sensor.setAvailability("ready");
		expect(connection.getState().isScanning).toBe(false);
	});

	test("stays connected during a scan", async () => {
		await pairSensor();
		connection.startScan();
		expect(connection.getState()).toMatchObject({
			status: "connected",
			isScanning: true,
		});
	});
});

describe("pairing", () => {
	test("connects and delivers samples", async () => {
		expect(await pairSensor()).toBe(true);
		expect(statuses).toEqual(["connecting", "connected"]);
		expect(samples[0]).toEqual(TILT);
	});

	test("keeps the snapshot while samples arrive", async () => {
		await pairSensor();
		const state = connection.getState();
		await advanceTime(5000);
		expect(connection.getState()).toBe(state);
	});

	test.each([
		["refusing", "refused"],
		["notSupported", "notSupported"],
	])("fails without a retry in mode %s", async (mode, error) => {
		sensor.setMode(mode);
		expect(await pairSensor()).toBe(false);
		expect(connection.getState()).toMatchObject({
			status: "disconnected",
			sensorId: null,
			error,
		});
		expect(jest.getTimerCount()).toBe(0);
	});

	test("fails while Bluetooth is off", async () => {
		sensor.setAvailability("poweredOff");
		expect(await pairSensor()).toBe(false);
	});

	test("resolves a superseded attempt with false", async () => {
		const firstResult = connection.pair(SENSOR_ID);
		await advanceTime(100);
		await pairSensor(OTHER_SENSOR_ID);
		expect(await firstResult).toBe(false);
		expect(connection.getState()).toMatchObject({
			sensorId: OTHER_SENSOR_ID,
			error: null,
		});
	});

	test("returns to the previous sensor when another one refuses", async () => {
		await pairSensor();
		sensor.setMode("refusing");
		await pairSensor(OTHER_SENSOR_ID);
		sensor.setMode("normal");
		await advanceTime(6000);
		expect(connection.getState()).toMatchObject({
			status: "connected",
			sensorId: SENSOR_ID,
			error: "refused",
		});
	});

	test("clears the error when the sensor that refused reconnects", async () => {
		sensor.setMode("refusing");
		connection.reconnect(SENSOR_ID);
		await pairSensor();
		sensor.setMode("normal");
		await advanceTime(6000);
		expect(connection.getState()).toMatchObject({ status: "connected", error: null });
	});
});

describe("keeping the link alive", () => {
	test("is lost after 3 s of silence, with no temperature or battery", async () => {
		await pairSensor();
		sensor.setMode("silent");
		await advanceTime(2999);
		expect(connection.getState()).toMatchObject({
			status: "connected",
			tempC: 21,
			batteryPct: 75,
		});
		await advanceTime(1);
		expect(connection.getState()).toMatchObject({
			status: "lost",
			tempC: null,
			batteryPct: null,
		});
	});

	test.each(["refusing", "silent"])("retries every 5 s in mode %s", async (mode) => {
		await pairSensor();
		sensor.setMode("silent");
		await advanceTime(3000);
		sensor.setMode(mode);
		statuses.length = 0;
		await advanceTime(14_999);
		expect(statuses).toEqual(["connecting", "lost", "connecting", "lost"]);
	});

	test("is lost when the first attempt at launch fails", async () => {
		sensor.setMode("refusing");
		connection.reconnect(SENSOR_ID);
		await advanceTime(1000);
		expect(connection.getState()).toMatchObject({ status: "lost", error: null });
	});

	test("connects when Bluetooth comes on after launch", async () => {
		sensor.setAvailability("poweredOff");
		connection.reconnect(SENSOR_ID);
		await advanceTime(21_000);
		sensor.setAvailability("ready");
		await advanceTime(500);
		expect(statuses).toEqual(["connecting", "lost", "connecting", "connected"]);
	});

	test("keeps the link when asked to reconnect to the same sensor", async () => {
		await pairSensor();
		connection.reconnect(SENSOR_ID);
		expect(connection.getState().status).toBe("connected");
	});

	test("cancels the retries on disconnect", async () => {
		sensor.setMode("refusing");
		connection.reconnect(SENSOR_ID);
		await advanceTime(1000);
		connection.disconnect();
		expect(jest.getTimerCount()).toBe(0);
	});

	test("delivers no sample after a state listener disconnects", async () => {
		connection.subscribe(
			({ status }) => status === "connected" && connection.disconnect(),
		);
		await pairSensor();
		expect(samples).toEqual([]);
	});

	test("releases the link and the scan on dispose", async () => {
		await pairSensor();
		connection.startScan();
		connection.dispose();
		expect(sensor.getUsage().linkCount).toBe(0);
		expect(jest.getTimerCount()).toBe(0);
	});
});
