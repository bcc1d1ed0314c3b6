import { screen } from "@testing-library/react-native";
import { GUIDE_PALETTES, LIGHT_PALETTE } from "../../frontend/theme/palettes.js";
import { advanceTime, press } from "../support/appDriver.js";
import {
	createGuideTilt,
	createLeftLowTilt,
	getGuideReadout,
	launchAtGuide,
	moveVehicle,
	setSamplesEnabled,
	STALE_TIMEOUT_MS,
} from "../support/levellingDriver.js";
import { CARAVAN } from "../support/vehicleFixtures.js";

const NO_SIGNAL_LABEL = "Stop: no signal Wait for the reading to return";

/** Asserts that the readout, the screen's color and the tone all belong to `state`. */
function expectGuideState(phone, state) {
	const palette = GUIDE_PALETTES[state] ?? LIGHT_PALETTE;
	expect(screen.getByTestId(`guide-${state}`)).toBeVisible();
	expect(screen.getByTestId("screen")).toHaveStyle({
		backgroundColor: palette.backgroundPage,
	});
	expect(phone.audio.loop).toBe(state === "approaching" ? null : state);
}

describe.each(["phone", "sensor"])("with the %s as the source", (source) => {
	test("the guide passes from approaching through reached to overshoot", async () => {
		const phone = await launchAtGuide({ source });

		for (const [remainingMm, state, label] of [
			[12, "approaching", "Slowly 12 mm to go"],
			[0, "reached", "Stop 0 mm · height reached"],
			[-7, "overshoot", "Too far 7 mm too high · roll back"],
		]) {
			await moveVehicle(phone, createGuideTilt(remainingMm));
			expectGuideState(phone, state);
			expect(getGuideReadout()).toHaveAccessibleName(label);
		}
	});

	test("samples that stop at 12 mm end the beeps within 1 s and never turn green", async () => {
		const phone = await launchAtGuide({ source });
		await moveVehicle(phone, createGuideTilt(12));
		setSamplesEnabled(phone, false);
		phone.tilt = createGuideTilt(0);
		await advanceTime(STALE_TIMEOUT_MS);
		expectGuideState(phone, "noSignal");

		phone.audio.clips.length = 0;
		await advanceTime(4000);
		expect(getGuideReadout()).toHaveAccessibleName(NO_SIGNAL_LABEL);
		expect(phone.audio.clips).toEqual([]);
		expect(phone.haptics.playLong).not.toHaveBeenCalled();
	});

	test("NaN samples end a green state within 1 s", async () => {
		const phone = await launchAtGuide({ source });
		await moveVehicle(phone, createGuideTilt(0));
		phone.tilt = { pitchDeg: NaN, rollDeg: NaN };
		await advanceTime(STALE_TIMEOUT_MS);

		expectGuideState(phone, "noSignal");
	});

	test("the guide continues from its baseline when samples return", async () => {
		const phone = await launchAtGuide({ source });
		setSamplesEnabled(phone, false);
		await advanceTime(STALE_TIMEOUT_MS);
		setSamplesEnabled(phone, true);
		await moveVehicle(phone, createGuideTilt(25));

		expectGuideState(phone, "approaching");
		expect(getGuideReadout()).toHaveAccessibleName("Slowly 25 mm to go");
	});
});

test("figure, color and tone agree after every sample of a drive past the target", async () => {
	const phone = await launchAtGuide();
	await moveVehicle(phone, createGuideTilt(8));
	const states = new Set();

	for (let stepIndex = 0; stepIndex < 80; stepIndex += 1) {
		phone.tilt = createGuideTilt(Math.max(-7, 8 - stepIndex / 4));
		await advanceTime(20);
		const state = getGuideReadout().props.testID.replace("guide-", "");
		const figureMm = Number(screen.getByTestId("guide-figure").props.children);
		const reachedLimitMm = states.has("reached") ? 5 : 3;
		expect(state === "reached").toBe(figureMm <= reachedLimitMm);
		expectGuideState(phone, state);
		states.add(state);
	}

	expect([...states]).toEqual(["approaching", "reached", "overshoot"]);
});

test("a height that hovers on the 3 mm threshold stays green and vibrates once", async () => {
	const phone = await launchAtGuide();

	for (const remainingMm of [2.5, 4.5, 2.5, 4.5]) {
		await moveVehicle(phone, createGuideTilt(remainingMm));
		expectGuideState(phone, "reached");
	}
	expect(phone.haptics.playLong).toHaveBeenCalledTimes(1);
});

test("a vehicle within tolerance is green and reads Level before the height is reached", async () => {
	const phone = await launchAtGuide({ tilt: createLeftLowTilt(40) });
	await moveVehicle(phone, createLeftLowTilt(8));

	expectGuideState(phone, "reached");
	expect(getGuideReadout()).toHaveAccessibleName("Level Stop here");
});

test("picking the phone up gives no signal, not a figure", async () => {
	const phone = await launchAtGuide();
	await moveVehicle(phone, { pitchDeg: -45, rollDeg: 0 });

	expectGuideState(phone, "noSignal");
});

test("air mode says inflate, stops at the cap and says let air out beyond it", async () => {
	const phone = await launchAtGuide({
		vehicle: { ...CARAVAN, mode: "air", maxAirLiftMm: 50 },
		tilt: createLeftLowTilt(80),
	});
	expect(getGuideReadout()).toHaveAccessibleName("Inflate 50 mm to go");

	await moveVehicle(phone, createLeftLowTilt(30));
	expectGuideState(phone, "reached");
	await moveVehicle(phone, createLeftLowTilt(20));
	expect(getGuideReadout()).toHaveAccessibleName("Too far 10 mm too high · let air out");
});

test.each(["Back", "Done", "Sound"])(
	"%s ends the continuous tone",
	async (controlName) => {
		const phone = await launchAtGuide();
		await moveVehicle(phone, createGuideTilt(0));
		await press(controlName);

		expect(phone.audio.loop).toBeNull();
	},
);
