import { AccessibilityInfo } from "react-native";
import { advanceTime, press, setTilt } from "../support/appDriver.js";
import {
	createGuideTilt,
	launchAtGuide,
	launchAtLevel,
	moveVehicle,
	openPlan,
	setSamplesEnabled,
} from "../support/levellingDriver.js";

const announceForAccessibility = jest.spyOn(
	AccessibilityInfo,
	"announceForAccessibility",
);

function getAnnouncements() {
	return announceForAccessibility.mock.calls.map(([message]) => message);
}

beforeEach(() => announceForAccessibility.mockClear());

test("Level announces each instruction once, and no figures", async () => {
	const phone = await launchAtLevel({ tilt: { pitchDeg: 0, rollDeg: -3 } });
	for (const rollDeg of [-2, -1, 0]) await setTilt(phone, 0, rollDeg);

	expect(getAnnouncements()).toEqual(["Raise the left side", "Level"]);
});

test("Level does not announce a state that the vehicle only passes through", async () => {
	const phone = await launchAtLevel({ tilt: { pitchDeg: 0, rollDeg: -1 } });
	await setTilt(phone, 0, -1);
	await setTilt(phone, 0, 1);

	expect(getAnnouncements()).toEqual(["Raise the left side", "Raise the right side"]);
});

test("the plan announces its summary, and the Level screen below it is silent", async () => {
	await launchAtLevel({ tilt: createGuideTilt(20) });
	await openPlan();
	await advanceTime(1000);

	expect(getAnnouncements()).toEqual(["This levels you from side to side"]);
});

test("the guide announces each state once, and no figures", async () => {
	const phone = await launchAtGuide();
	for (const remainingMm of [30, 10, 2, 4, 2, -7]) {
		await moveVehicle(phone, createGuideTilt(remainingMm));
	}
	setSamplesEnabled(phone, false);
	await advanceTime(2000);

	const guideStartIndex = getAnnouncements().indexOf("Slowly");
	expect(getAnnouncements().slice(guideStartIndex)).toEqual([
		"Slowly",
		"Stop",
		"Too far",
		"Stop: no signal",
	]);
});

test("the two-step calibration announces when to turn the phone", async () => {
	await launchAtLevel();
	await press("Calibrate");
	await press("No: two steps");
	await press("Measure");
	await press("Replace");
	await advanceTime(3000);

	expect(getAnnouncements().at(-1)).toMatch(/^Step 2 of 2: turn it half a turn/);
});
