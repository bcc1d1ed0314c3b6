import { screen } from "@testing-library/react-native";
import {
	advanceTime,
	FIRST_READING_MS,
	press,
	relaunchApp,
} from "../support/appDriver.js";
import {
	CONNECT_DURATION_MS,
	launchAtLevel,
	openSensors,
	SENSOR,
} from "../support/levellingDriver.js";

const PHONE_TILT = { pitchDeg: 0, rollDeg: 2 };
const SENSOR_TILT = { pitchDeg: 0, rollDeg: -1 };

test("check 7: a sensor paired once connects after a relaunch with no tap", async () => {
	const phone = await launchAtLevel({ tilt: PHONE_TILT });
	phone.sensorTilt = SENSOR_TILT;
	await openSensors();
	await advanceTime(CONNECT_DURATION_MS);
	await press(`Connect to ${SENSOR.name}`);
	await advanceTime(CONNECT_DURATION_MS);

	await relaunchApp(phone);
	await advanceTime(CONNECT_DURATION_MS);

	expect(screen.getByRole("button", { name: /^Sensor, Connected/ })).toBeVisible();
	expect(screen.getByLabelText("Side to side, −1.0°, Left low")).toBeVisible();
});

test("check 8: a silent sensor shows a banner after 3 s that switches to the phone", async () => {
	const phone = await launchAtLevel({ source: "sensor", tilt: PHONE_TILT });
	phone.sensorTilt = SENSOR_TILT;
	phone.sensor.setMode("silent");

	await advanceTime(2800);
	expect(screen.queryByText("Sensor lost. Reconnecting…")).toBeNull();
	await advanceTime(200);
	expect(screen.getByText("Sensor lost. Reconnecting…")).toBeVisible();

	await press("Use phone sensor");
	await advanceTime(FIRST_READING_MS);
	expect(screen.getByRole("button", { name: /^Phone, / })).toBeVisible();
	expect(screen.getByLabelText("Side to side, +2.0°, Right low")).toBeVisible();
});
