import { screen, within } from "@testing-library/react-native";
import {
	createCalibration,
	createEmptyCalibration,
	DEFAULT_CALIBRATION,
} from "../../frontend/domain/calibration.js";
import { advanceTime, FIRST_READING_MS, press } from "../support/appDriver.js";
import {
	launchAtLevel,
	moveVehicle,
	openPlan,
	setSamplesEnabled,
} from "../support/levellingDriver.js";
import { CARAVAN, createRecords, MOTORHOME } from "../support/vehicleFixtures.js";

const MEASURING_DURATION_MS = 2000;
const UNCALIBRATED_CARAVAN = { ...CARAVAN, calibration: DEFAULT_CALIBRATION };
const OLD_OFFSETS = createCalibration("front", { pitchDeg: 0.5, rollDeg: -0.5 });
const CALIBRATED_CARAVAN = {
	...CARAVAN,
	calibration: { phone: OLD_OFFSETS, sensor: OLD_OFFSETS },
};

async function launchAtCalibration(options) {
	const phone = await launchAtLevel({ vehicle: UNCALIBRATED_CARAVAN, ...options });
	await press("Calibrate");
	return phone;
}

async function measure(buttonName) {
	await press(buttonName);
	await advanceTime(MEASURING_DURATION_MS);
}

function readCalibration(phone) {
	return phone.readRecord("vehicle/caravan").calibration;
}

function matchOffsets(pitchDeg, rollDeg) {
	return createCalibration("front", {
		pitchDeg: expect.closeTo(pitchDeg),
		rollDeg: expect.closeTo(rollDeg),
	});
}

test.each([
	["Front", { pitchDeg: 0, rollDeg: -1 }],
	["Right", { pitchDeg: -1, rollDeg: 0 }],
	["Rear", { pitchDeg: 0, rollDeg: 1 }],
	["Left", { pitchDeg: 1, rollDeg: 0 }],
])("1.0° left low gives left, 35 mm with the top edge at %s", async (direction, tilt) => {
	await launchAtCalibration({ tilt });
	await press(direction);
	await advanceTime(FIRST_READING_MS);
	expect(screen.getByLabelText("Side to side, −1.0°, Left low")).toBeVisible();

	await press("Back");
	await openPlan();
	expect(within(screen.getByTestId("wheel-L")).getByLabelText("35 mm")).toBeVisible();
});

describe("Zero", () => {
	test("makes the current tilt read level and removes the prompt", async () => {
		await launchAtCalibration({ tilt: { pitchDeg: 1.2, rollDeg: -0.7 } });
		await measure("Zero");
		await advanceTime(FIRST_READING_MS);

		expect(screen.getByTestId("level-instruction")).toHaveTextContent("Level");
		expect(screen.queryByText("Not calibrated")).toBeNull();
	});

	test.each(["phone", "sensor"])("stores offsets for the %s only", async (source) => {
		const phone = await launchAtCalibration({
			source,
			tilt: { pitchDeg: 1.2, rollDeg: -0.7 },
		});
		await measure("Zero");

		expect(readCalibration(phone)).toEqual({
			...DEFAULT_CALIBRATION,
			[source]: matchOffsets(1.2, -0.7),
		});
	});

	test("leaves other vehicles unchanged", async () => {
		const phone = await launchAtCalibration({
			records: createRecords([UNCALIBRATED_CARAVAN, MOTORHOME]),
			tilt: { pitchDeg: 1, rollDeg: 0 },
		});
		await measure("Zero");

		expect(readCalibration(phone).phone).toEqual(matchOffsets(1, 0));
		expect(phone.readRecord("vehicle/motorhome")).toEqual(MOTORHOME);
	});

	test("stores nothing if the user leaves while it measures", async () => {
		const phone = await launchAtCalibration();
		await press("Zero");
		await measure("Back");

		expect(readCalibration(phone)).toEqual(DEFAULT_CALIBRATION);
	});
});

describe("the two-step method", () => {
	async function measureFirstStep() {
		const phone = await launchAtCalibration({ tilt: { pitchDeg: 1.4, rollDeg: -2 } });
		await press("No: two steps");
		await measure("Measure");
		return phone;
	}

	test("turns +1.4° and −0.6° into +0.4° and asks to turn the phone back", async () => {
		const phone = await measureFirstStep();
		phone.tilt = { pitchDeg: -0.6, rollDeg: 1 };
		await measure("Turned: measure again");

		expect(readCalibration(phone).phone).toEqual(matchOffsets(0.4, -0.5));
		expect(screen.getByText(/^Now turn it back/)).toBeVisible();
	});

	test("keeps the first measurement when the second is refused", async () => {
		const phone = await measureFirstStep();
		phone.tilt = { pitchDeg: 15, rollDeg: 0 };
		await measure("Turned: measure again");
		expect(readCalibration(phone)).toEqual(DEFAULT_CALIBRATION);

		phone.tilt = { pitchDeg: -0.6, rollDeg: 1 };
		await measure("Turned: measure again");
		expect(readCalibration(phone).phone).toEqual(matchOffsets(0.4, -0.5));
	});

	test("starts again when the direction changes", async () => {
		await measureFirstStep();
		await press("Rear");

		expect(screen.getByText(/^Step 1 of 2/)).toBeVisible();
	});
});

describe.each([
	["Yes: one step", "Zero"],
	["No: two steps", "Measure"],
])("the method %p", (methodName, buttonName) => {
	test.each([
		[
			"moves",
			/^It moved/,
			(phone) =>
				advanceTime(1000).then(() => moveVehicle(phone, { pitchDeg: 1, rollDeg: 0 })),
		],
		[
			"leans over 10°",
			/^It leans more than 10°/,
			(phone) => moveVehicle(phone, { pitchDeg: 11, rollDeg: 0 }),
		],
		["is silent", /^There is no reading/, (phone) => setSamplesEnabled(phone, false)],
	])(
		"keeps the old offsets if the phone %s",
		async (_name, expectedRefusal, startFault) => {
			const phone = await launchAtCalibration({ vehicle: CALIBRATED_CARAVAN });
			await press(methodName);
			await press(buttonName);
			await press("Replace");
			await startFault(phone);
			await advanceTime(MEASURING_DURATION_MS);

			expect(screen.getByText(expectedRefusal)).toBeVisible();
			expect(readCalibration(phone).phone).toEqual(OLD_OFFSETS);
		},
	);
});

describe("an existing calibration", () => {
	test.each(["Zero", "Reset", "Rear"])(
		"is kept when %s is cancelled",
		async (controlName) => {
			const phone = await launchAtCalibration({ vehicle: CALIBRATED_CARAVAN });
			await press(controlName);
			expect(
				screen.getByText(/^Calibration is done once, not on every pitch/),
			).toBeVisible();

			await measure("Cancel");
			expect(readCalibration(phone).phone).toEqual(OLD_OFFSETS);
		},
	);

	test("is replaced, not added to, by a second Zero", async () => {
		const phone = await launchAtCalibration({
			vehicle: CALIBRATED_CARAVAN,
			tilt: { pitchDeg: 1, rollDeg: 2 },
		});
		await press("Zero");
		await measure("Replace");

		expect(readCalibration(phone).phone).toEqual(matchOffsets(1, 2));
	});

	test.each([
		["Reset", "front"],
		["Rear", "rear"],
	])("is cleared by %s for the active source only", async (controlName, direction) => {
		const phone = await launchAtCalibration({ vehicle: CALIBRATED_CARAVAN });
		await press(controlName);
		await press("Reset");

		expect(readCalibration(phone)).toEqual({
			phone: createEmptyCalibration(direction),
			sensor: OLD_OFFSETS,
		});
	});
});
