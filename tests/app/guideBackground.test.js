import { screen } from "@testing-library/react-native";
import { advanceTime, FIRST_READING_MS, setForeground } from "../support/appDriver.js";
import {
	createGuideTilt,
	getGuideReadout,
	launchAtGuide,
	moveVehicle,
	setSamplesEnabled,
	STALE_TIMEOUT_MS,
} from "../support/levellingDriver.js";

describe.each(["phone", "sensor"])("with the %s as the source", (source) => {
	async function launchAndLeaveGuide(remainingMm) {
		const phone = await launchAtGuide({ source });
		await moveVehicle(phone, createGuideTilt(remainingMm));
		await setForeground(phone, false);
		return phone;
	}

	test.each([12, 0])(
		"a guide left at %i mm is silent in the background",
		async (remainingMm) => {
			const phone = await launchAndLeaveGuide(remainingMm);
			phone.audio.clips.length = 0;
			await advanceTime(2000);

			expect(phone.audio).toMatchObject({ clips: [], loop: null });
			expect(phone.haptics.playWarning).not.toHaveBeenCalled();
		},
	);

	test("returning resumes neither the old tone nor the old green", async () => {
		const phone = await launchAndLeaveGuide(0);
		phone.tilt = createGuideTilt(20);
		const startLoop = jest.spyOn(phone.audio, "startLoop");
		await setForeground(phone, true);
		expect(screen.queryByTestId("guide-reached")).toBeNull();

		await advanceTime(FIRST_READING_MS);
		expect(getGuideReadout()).toHaveAccessibleName("Slowly 20 mm to go");
		expect(startLoop).not.toHaveBeenCalled();
	});

	test("returning without samples sounds the no-signal warning", async () => {
		const phone = await launchAndLeaveGuide(0);
		setSamplesEnabled(phone, false);
		await setForeground(phone, true);
		await advanceTime(STALE_TIMEOUT_MS);

		expect(phone.audio.loop).toBe("noSignal");
	});
});
