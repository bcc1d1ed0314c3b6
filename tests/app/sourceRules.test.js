import { act, screen } from "@testing-library/react-native";
import { createCalibration } from "../../frontend/domain/calibration.js";
import {
	advanceTime,
	FIRST_READING_MS,
	press,
	relaunchApp,
} from "../support/appDriver.js";
import {
	CONNECT_DURATION_MS,
	createGuideTilt,
	getGuideReadout,
	launchAtGuide,
	launchAtLevel,
	openPlan,
	openSensors,
	SENSOR,
} from "../support/levellingDriver.js";
import { CARAVAN } from "../support/vehicleFixtures.js";

const LOSS_TIMEOUT_MS = 3000;
const RECONNECT_DURATION_MS = 5000 + CONNECT_DURATION_MS;

const getSourceChip = () => screen.getByRole("button", { name: /^(Phone|Sensor), / });

async function loseSensor(phone) {
	phone.sensor.setMode("silent");
	await advanceTime(LOSS_TIMEOUT_MS);
}

async function restoreSensor(phone) {
	phone.sensor.setMode("normal");
	await advanceTime(RECONNECT_DURATION_MS + FIRST_READING_MS);
}

test("the header shows the sensor's link state, temperature and battery", async () => {
	await launchAtLevel({ source: "sensor" });

	expect(getSourceChip()).toHaveAccessibleName("Sensor, Connected, 21 °C, Battery 75%");
});

test("a lost sensor shows no old temperature or battery", async () => {
	await loseSensor(await launchAtLevel({ source: "sensor" }));

	expect(getSourceChip()).toHaveAccessibleName("Sensor, No signal");
});

test("a low sensor battery shows a warning", async () => {
	await launchAtLevel({
		source: "sensor",
		prepare: ({ sensor }) => sensor.setBatteryPct(10),
	});

	expect(screen.getByText(/^The sensor's battery is low/)).toBeVisible();
});

test("the sensor connects with no tap when Bluetooth is switched on after launch", async () => {
	const phone = await launchAtLevel({
		source: "sensor",
		prepare: ({ sensor }) => sensor.setAvailability("poweredOff"),
	});
	expect(screen.getByText("Bluetooth is off")).toBeVisible();

	await act(async () => phone.sensor.setAvailability("ready"));
	await advanceTime(CONNECT_DURATION_MS);
	expect(getSourceChip()).toHaveAccessibleName(/^Sensor, Connected/);
	expect(screen.queryByRole("alert")).toBeNull();
});

test("a denied permission offers the system settings and the phone on Level", async () => {
	await launchAtLevel({
		source: "sensor",
		prepare: ({ sensor }) => sensor.setAvailability("unauthorized"),
	});

	expect(screen.getByRole("button", { name: "Open settings" })).toBeVisible();
	expect(screen.getByRole("button", { name: "Use phone sensor" })).toBeVisible();
});

test("each source uses its own calibration", async () => {
	const calibration = {
		phone: createCalibration("front", { pitchDeg: 0, rollDeg: 0.5 }),
		sensor: createCalibration("rear", { pitchDeg: 0, rollDeg: -0.2 }),
	};
	await launchAtLevel({
		source: "sensor",
		vehicle: { ...CARAVAN, calibration },
		tilt: { pitchDeg: 0, rollDeg: 2 },
	});
	expect(screen.getByLabelText("Side to side, −1.8°, Left low")).toBeVisible();

	await openSensors();
	await press("Phone");
	await press("Back");
	await advanceTime(100);
	expect(screen.getByLabelText("Side to side, +1.5°, Right low")).toBeVisible();
});

test("a user who chose the phone stays on it after a reconnection and a relaunch", async () => {
	const phone = await launchAtLevel({ source: "sensor" });
	await loseSensor(phone);
	await press("Use phone sensor");
	await restoreSensor(phone);
	expect(phone.sensor.getUsage().linkCount).toBe(1);
	expect(getSourceChip()).toHaveAccessibleName(/^Phone/);

	await relaunchApp(phone);
	await advanceTime(CONNECT_DURATION_MS);
	expect(getSourceChip()).toHaveAccessibleName(/^Phone/);
});

describe("during a guide", () => {
	test("a lost sensor is not replaced by the phone, and resumes by itself", async () => {
		const phone = await launchAtGuide({ source: "sensor" });
		phone.sensorTilt = createGuideTilt(15);
		await loseSensor(phone);
		expect(screen.getByTestId("guide-noSignal")).toBeVisible();

		await restoreSensor(phone);
		expect(getGuideReadout()).toHaveAccessibleName("Slowly 15 mm to go");
	});

	test("switching to the phone ends the guide and discards the sensor's plan", async () => {
		const phone = await launchAtGuide({ source: "sensor" });
		await loseSensor(phone);
		await press("Use phone sensor");
		expect(getSourceChip()).toHaveAccessibleName(/^Phone/);
		expect(phone.audio.loop).toBeNull();

		await press("Blocks");
		expect(screen.getByText("Waiting for a steady reading")).toBeVisible();
	});

	test("a pairing that completes late does not change the source", async () => {
		const phone = await launchAtLevel({
			tilt: createGuideTilt(20),
			prepare: ({ sensor }) => sensor.setMode("silent"),
		});
		await openSensors();
		await advanceTime(CONNECT_DURATION_MS);
		await press(`Connect to ${SENSOR.name}`);
		await press("Back");
		await openPlan();
		await press("Start drive-up");
		phone.sensor.setMode("normal");
		await advanceTime(CONNECT_DURATION_MS);

		expect(phone.readRecord("sensors")).toHaveLength(1);
		expect(getGuideReadout()).toHaveAccessibleName("Slowly 40 mm to go");
	});
});
