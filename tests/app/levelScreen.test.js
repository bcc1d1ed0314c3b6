import { screen } from "@testing-library/react-native";
import { DEFAULT_CALIBRATION } from "../../frontend/domain/calibration.js";
import { ZERO_TILT } from "../../frontend/domain/tilt.js";
import { advanceTime, press } from "../support/appDriver.js";
import {
	getGaugeStatus,
	launchAtLevel,
	moveVehicle,
	setSamplesEnabled,
	STALE_TIMEOUT_MS,
} from "../support/levellingDriver.js";
import { CARAVAN, MOTORHOME } from "../support/vehicleFixtures.js";

const getInstruction = () => screen.getByTestId("level-instruction");

test.each([
	[0.2, -0.3, "success", "Level"],
	[0, -0.9, "warning", "Raise the left side"],
	[0.5, 1, "error", "Raise the right side"],
	[0.4, 0, "warning", "Raise the front"],
	[-2, 0.5, "error", "Raise the rear"],
])(
	"a motorhome at pitch %p° and roll %p° is %s and reads %p",
	async (pitchDeg, rollDeg, expectedStatus, expectedText) => {
		await launchAtLevel({ vehicle: MOTORHOME, tilt: { pitchDeg, rollDeg } });

		expect(getGaugeStatus()).toBe(expectedStatus);
		expect(getInstruction()).toHaveTextContent(expectedText);
	},
);

test("a caravan that is low at the rear is told to lower the front", async () => {
	await launchAtLevel({ tilt: { pitchDeg: -2, rollDeg: 0 } });

	expect(getInstruction()).toHaveTextContent("Lower the front");
});

test("front low leans the side view forward, with a matching label and sign", async () => {
	await launchAtLevel({ tilt: { pitchDeg: 1, rollDeg: 0 } });

	expect(screen.getByLabelText("Front / rear, +1.0°, Front low")).toBeVisible();
	// The view is from the left, so the front is at the left and drops anticlockwise.
	expect(screen.getByTestId("lean-pitchDeg")).toHaveStyle({
		transform: [{ rotate: "-4deg" }],
	});
});

test("a small negative angle reads 0.0° with no sign", async () => {
	await launchAtLevel({ tilt: { pitchDeg: 0, rollDeg: -0.04 } });

	expect(screen.getByLabelText("Side to side, 0.0°, Level")).toBeVisible();
});

test("a reading that hovers on the tolerance keeps its figure and color", async () => {
	const phone = await launchAtLevel({ tilt: { pitchDeg: 0, rollDeg: 0.33 } });

	for (const rollDeg of [0.37, 0.33, 0.37]) {
		await moveVehicle(phone, { pitchDeg: 0, rollDeg });
		expect(screen.getByLabelText("Side to side, +0.3°, Level")).toBeVisible();
		expect(getGaugeStatus()).toBe("success");
	}
});

test("the header names the vehicle, the source and the phone's battery", async () => {
	await launchAtLevel();

	expect(screen.getByRole("button", { name: /^Family caravan/ })).toBeVisible();
	expect(screen.getByRole("button", { name: "Phone, Battery 82%" })).toBeVisible();
});

test("Hold freezes the reading until Resume", async () => {
	const phone = await launchAtLevel({ tilt: { pitchDeg: 0, rollDeg: -1 } });
	await press("Hold");
	await moveVehicle(phone, ZERO_TILT);

	expect(screen.getByText("Reading held, not live")).toBeVisible();
	expect(screen.getByLabelText("Side to side, −1.0°, Left low")).toBeVisible();

	await press("Resume");
	expect(screen.getByLabelText("Side to side, 0.0°, Level")).toBeVisible();
});

test("an uncalibrated source shows a prompt that opens Calibration", async () => {
	await launchAtLevel({ vehicle: { ...CARAVAN, calibration: DEFAULT_CALIBRATION } });
	expect(screen.getByText("Not calibrated")).toBeVisible();

	await press("Set up");
	expect(screen.getByRole("button", { name: "Zero" })).toBeVisible();
});

test("a phone with no motion sensor explains it and offers the sensor", async () => {
	await launchAtLevel({ prepare: (phone) => (phone.motionMode = "unavailable") });
	expect(screen.getByText(/^This phone has no motion sensor/)).toBeVisible();
	expect(screen.getByRole("switch", { name: "Hold" })).toBeDisabled();

	await press("Connect a sensor");
	expect(screen.getByRole("heading", { name: "Sensors" })).toBeVisible();
});

describe.each(["phone", "sensor"])("with the %s as the source", (source) => {
	test("an implausible reading asks to lay it flat and is not green", async () => {
		const phone = await launchAtLevel({ source });
		await moveVehicle(phone, { pitchDeg: -45, rollDeg: 0 });

		expect(getInstruction()).toHaveTextContent(`Lay the ${source} flat`);
		expect(getGaugeStatus()).toBe("subtle");
	});

	test.each([
		["silence", (phone) => setSamplesEnabled(phone, false)],
		["NaN samples", (phone) => (phone.tilt = { pitchDeg: 0, rollDeg: NaN })],
	])("1 s of %s replaces a green reading", async (_name, startFault) => {
		const phone = await launchAtLevel({ source });
		expect(getGaugeStatus()).toBe("success");
		startFault(phone);
		await advanceTime(STALE_TIMEOUT_MS);

		expect(getGaugeStatus()).toBe("subtle");
		expect(screen.getByLabelText("Side to side, No reading")).toBeVisible();
	});
});
