import { screen } from "@testing-library/react-native";
import { FAKE_DEVICES } from "../../dev/fakeSensor.js";
import { toDegrees } from "../../frontend/domain/tilt.js";
import { advanceTime, launchApp, press, STEADY_DURATION_MS } from "./appDriver.js";
import { CARAVAN, createPairedRecords, createRecords, RAMP } from "./vehicleFixtures.js";

export const [SENSOR, OTHER_SENSOR] = FAKE_DEVICES;
/** The fake sensor's connection delay and first sample, with a margin. */
export const CONNECT_DURATION_MS = 500;
/** The 0.5 s moving average plus one sample of the fake sensor. */
const AVERAGE_DURATION_MS = 600;
export const STALE_TIMEOUT_MS = 1000;

/** Its 40 mm step leaves 20 mm of the slope, so only the height can turn the guide green. */
const SINGLE_STEP_CARAVAN = { ...CARAVAN, blocks: [{ ...RAMP, stepsMm: [40] }] };

/** The tilt at which the caravan's left wheel is `dropMm` lower than its right. */
export function createLeftLowTilt(dropMm, pitchDeg = 0) {
	return { pitchDeg, rollDeg: -toDegrees(Math.atan(dropMm / CARAVAN.trackWidthMm)) };
}

/** The tilt at which the guide of `launchAtGuide` has `remainingMm` to go. */
export function createGuideTilt(remainingMm) {
	return createLeftLowTilt(20 + remainingMm);
}

/** Launches at Level, with `source` delivering samples. Other options are launchApp's. */
export async function launchAtLevel({
	vehicle = CARAVAN,
	source = "phone",
	...options
} = {}) {
	const records =
		source === "sensor"
			? createPairedRecords([vehicle], SENSOR)
			: createRecords([vehicle]);
	const phone = await launchApp({ records, ...options });
	if (source === "sensor") await advanceTime(CONNECT_DURATION_MS);
	return phone;
}

/** Opens the plan from Level and waits until the reading is steady. */
export async function openPlan() {
	await press(/^(Blocks|Air cushion)$/);
	await advanceTime(STEADY_DURATION_MS);
}

export function openSensors() {
	return press(/^(Phone|Sensor), /);
}

/** Launches at the left wheel's guide, with 40 mm to go. Options are launchAtLevel's. */
export async function launchAtGuide(options) {
	const phone = await launchAtLevel({
		vehicle: SINGLE_STEP_CARAVAN,
		tilt: createGuideTilt(40),
		...options,
	});
	await openPlan();
	await press(/^Start /);
	return phone;
}

/** Tilts the vehicle and waits for the moving average, but not for a steady reading. */
export async function moveVehicle(phone, tilt) {
	phone.tilt = tilt;
	await advanceTime(AVERAGE_DURATION_MS);
}

export function setSamplesEnabled(phone, isEnabled) {
	phone.motionMode = isEnabled ? "normal" : "silent";
	phone.sensor.setMode(phone.motionMode);
}

export function getGuideReadout() {
	return screen.getByTestId(/^guide-(approaching|reached|overshoot|noSignal)$/);
}

/** The gauge's status: "success", "warning", "error" or "subtle". */
export function getGaugeStatus() {
	const gauge = screen.getByTestId(/^gauge-/, { includeHiddenElements: true });
	return gauge.props.testID.replace("gauge-", "");
}
