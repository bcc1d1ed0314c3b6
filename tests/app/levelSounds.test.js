import { ZERO_TILT } from "../../frontend/domain/tilt.js";
import { advanceTime, press, setTilt } from "../support/appDriver.js";
import {
	createLeftLowTilt,
	launchAtGuide,
	launchAtLevel,
	moveVehicle,
} from "../support/levellingDriver.js";

const START_TILT = { pitchDeg: 0, rollDeg: -3 };

/** Rolls from 3° left low to `endDeg` at 0.5°/s. */
async function rollTo(phone, endDeg) {
	for (let rollDeg = START_TILT.rollDeg; rollDeg < endDeg; rollDeg += 0.1) {
		phone.tilt = { pitchDeg: 0, rollDeg };
		await advanceTime(200);
	}
}

function getClipTimesMs(phone, clipName) {
	return phone.audio.clips
		.filter(({ name }) => name === clipName)
		.map(({ timeMs }) => timeMs);
}

test("a vehicle at rest on a slope is silent", async () => {
	const phone = await launchAtLevel({ tilt: START_TILT });
	await advanceTime(2000);

	expect(phone.audio).toMatchObject({ clips: [], loop: null });
	expect(phone.haptics.playPulse).not.toHaveBeenCalled();
});

test("pulses speed up as a moving vehicle nears level", async () => {
	const phone = await launchAtLevel({ tilt: START_TILT });
	await rollTo(phone, -0.4);

	const timesMs = getClipTimesMs(phone, "pulse");
	expect(timesMs[1] - timesMs[0]).toBeGreaterThan(700);
	expect(timesMs.at(-1) - timesMs.at(-2)).toBeLessThan(300);
});

test("pulses end when the vehicle stops short of level", async () => {
	const phone = await launchAtLevel({ tilt: START_TILT });
	await setTilt(phone, 0, -1);
	expect(phone.audio.clips.splice(0)).not.toEqual([]);
	await advanceTime(1500);

	expect(phone.audio.clips).toEqual([]);
});

test("one short tone confirms level, and silence follows", async () => {
	const phone = await launchAtLevel({ tilt: START_TILT });
	await setTilt(phone, 0, 0);

	expect(getClipTimesMs(phone, "confirmation")).toHaveLength(1);
	expect(phone.audio.clips.at(-1).name).toBe("confirmation");
	expect(phone.audio.loop).toBeNull();
});

test.each(["Hold", "Settings"])("movement is silent after %s", async (controlName) => {
	const phone = await launchAtLevel({ tilt: START_TILT });
	await press(controlName);
	await moveVehicle(phone, ZERO_TILT);

	expect(phone.audio.clips).toEqual([]);
});

test.each([
	["Sound", { hasSound: false, hasVibration: true }],
	["Vibration", { hasSound: true, hasVibration: false }],
])("the %s switch turns off only that output", async (switchName, expectedOutputs) => {
	const phone = await launchAtLevel({ tilt: START_TILT });
	await press(switchName);
	await moveVehicle(phone, ZERO_TILT);

	expect({
		hasSound: phone.audio.clips.length > 0,
		hasVibration: phone.haptics.playPulse.mock.calls.length > 0,
	}).toEqual(expectedOutputs);
});

test("returning from a guide that ended level is silent", async () => {
	const phone = await launchAtGuide({ tilt: createLeftLowTilt(40) });
	await setTilt(phone, 0, 0);
	phone.audio.clips.length = 0;
	await press("Done");

	expect(phone.audio).toMatchObject({ clips: [], loop: null });
});
