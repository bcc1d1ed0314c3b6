import { screen, within } from "@testing-library/react-native";
import { toDegrees } from "../../frontend/domain/tilt.js";
import { GUIDE_PALETTES, LIGHT_PALETTE } from "../../frontend/theme/palettes.js";
import {
	advanceTime,
	launchApp,
	launchAtPlan,
	press,
	setTilt,
	STEADY_DURATION_MS,
	typeText,
} from "../support/appDriver.js";
import { CARAVAN, createRecords, RAMP } from "../support/vehicleFixtures.js";

/** The roll at which the caravan's left wheel is `dropMm` lower than its right. */
function getLeftLowRollDeg(dropMm) {
	return -toDegrees(Math.atan(dropMm / CARAVAN.trackWidthMm));
}

function launchCaravanAtPlan(vehicleFields, dropMm, settings) {
	return launchAtPlan({
		records: createRecords([{ ...CARAVAN, ...vehicleFields }], settings),
		tilt: { pitchDeg: 0, rollDeg: getLeftLowRollDeg(dropMm) },
	});
}

test("check 1: Vehicles is empty on a fresh install and offers to create one", async () => {
	await launchApp();
	await press("Skip");
	await press("Your vehicle, change vehicle");

	expect(screen.getByText("No vehicles yet")).toBeVisible();
	expect(screen.getByRole("button", { name: "Create vehicle" })).toBeVisible();
});

test("check 2: a new caravan with a 2,000 mm track at 1.0° left low needs 35 mm", async () => {
	await launchApp({ tilt: { pitchDeg: 0, rollDeg: -1 } });
	await press("Create vehicle");
	await typeText("Name", "Swift");
	await typeText("Track width", "2,000");
	await typeText("Jockey wheel distance", "3500");
	await press("Save");
	await press("Blocks");
	await advanceTime(STEADY_DURATION_MS);

	expect(within(screen.getByTestId("wheel-L")).getByLabelText("35 mm")).toBeVisible();
});

test("check 3: a 35 mm lift takes step 30 and marks the remaining 5 mm amber", async () => {
	await launchCaravanAtPlan(
		{ blocks: [{ ...RAMP, quantity: 1, stepsMm: [30, 60, 90] }] },
		35,
	);

	const card = within(screen.getByTestId("wheel-L"));
	expect(card.getByText("Ramp step 1")).toBeVisible();
	expect(card.getByText("5 mm short")).toHaveStyle({
		color: LIGHT_PALETTE.foregroundWarning,
	});
});

test("check 4: air mode caps an 80 mm lift at 50 mm and warns", async () => {
	await launchCaravanAtPlan({ mode: "air", maxAirLiftMm: 50 }, 80);

	expect(screen.getByText("Inflate by 50 mm")).toBeVisible();
	expect(screen.getByText("More than your air cushion can lift")).toBeVisible();
});

/** The 40 mm step leaves 20 mm, which is outside tolerance, so only the height can turn green. */
async function launchGuide(settings) {
	const phone = await launchCaravanAtPlan(
		{ blocks: [{ ...RAMP, stepsMm: [40] }] },
		60,
		settings,
	);
	await press("Start drive-up");
	return {
		phone,
		driveTo: (remainingMm) => setTilt(phone, 0, getLeftLowRollDeg(20 + remainingMm)),
	};
}

describe("check 5", () => {
	test("the beeps speed up as the remaining height falls from 20 mm", async () => {
		const { phone, driveTo } = await launchGuide();
		const intervalsMs = [];
		for (const remainingMm of [20, 12, 5]) {
			await driveTo(remainingMm);
			expect(screen.getByTestId("guide-figure")).toHaveTextContent(String(remainingMm));
			intervalsMs.push(phone.audio.clips.at(-1).timeMs - phone.audio.clips.at(-2).timeMs);
		}

		// Linear from 1,000 ms at 40 mm to 100 ms at 3 mm.
		expect(intervalsMs).toEqual(
			[514, 319, 149].map((intervalMs) => expect.closeTo(intervalMs, -1)),
		);
	});

	test("at 3 mm the screen is green and the tone is continuous", async () => {
		const { phone, driveTo } = await launchGuide();
		await driveTo(3);

		expect(screen.getByTestId("screen")).toHaveStyle({
			backgroundColor: GUIDE_PALETTES.reached.backgroundPage,
		});
		expect(phone.audio.loop).toBe("reached");
	});
});

test("check 6: with sound off and vibration on there are pulses and no audio", async () => {
	const { phone, driveTo } = await launchGuide({ soundOn: false, vibrationOn: true });
	await driveTo(20);
	await driveTo(0);

	expect(phone.haptics.playPulse).toHaveBeenCalled();
	expect(phone.audio).toMatchObject({ clips: [], loop: null });
});

test("check 9: right low leans the drawing right, with a matching label and sign", async () => {
	await launchApp({
		records: createRecords([CARAVAN]),
		tilt: { pitchDeg: 0, rollDeg: 1.5 },
	});

	expect(screen.getByLabelText("Side to side, +1.5°, Right low")).toBeVisible();
	// A positive rotation is clockwise, which lowers the right of a view from behind.
	expect(screen.getByTestId("lean-rollDeg")).toHaveStyle({
		transform: [{ rotate: "6deg" }],
	});
});
