import { act, screen } from "@testing-library/react-native";
import { advanceTime, FIRST_READING_MS, press } from "../support/appDriver.js";
import {
	CONNECT_DURATION_MS,
	launchAtLevel,
	openSensors,
	OTHER_SENSOR,
	SENSOR,
} from "../support/levellingDriver.js";
import { CARAVAN, createPairedRecords } from "../support/vehicleFixtures.js";

const SCAN_DURATION_MS = 10_000;
const RETRY_INTERVAL_MS = 5000;

async function launchAtSensors(options) {
	const phone = await launchAtLevel(options);
	await openSensors();
	await advanceTime(CONNECT_DURATION_MS);
	return phone;
}

async function connectSensor({ name }) {
	await press(`Connect to ${name}`);
	await advanceTime(CONNECT_DURATION_MS);
}

function createRecordsWithTwoSensors() {
	const records = createPairedRecords([CARAVAN], SENSOR);
	const [lastUsedSensor] = records.sensors;
	const { id, name } = OTHER_SENSOR;
	return {
		...records,
		sensors: [lastUsedSensor, { ...lastUsedSensor, id, name, isLastUsed: false }],
	};
}

test("Bluetooth access is not requested until Sensors opens", async () => {
	const phone = await launchAtLevel();
	await press("Blocks");
	await press("Back");
	expect(phone.sensor.getUsage().hasRequestedAccess).toBe(false);

	await openSensors();
	expect(phone.sensor.getUsage().hasRequestedAccess).toBe(true);
});

describe("the search", () => {
	test("lists devices with their signal strength", async () => {
		await launchAtSensors();

		for (const text of [SENSOR.name, "Strong signal", OTHER_SENSOR.name, "Weak signal"]) {
			expect(screen.getByText(text)).toBeVisible();
		}
	});

	test("gives tips when it finds nothing, and can be repeated", async () => {
		const phone = await launchAtSensors({
			prepare: ({ sensor }) => sensor.setMode("absent"),
		});
		expect(screen.getByText("Searching…")).toBeVisible();
		await advanceTime(SCAN_DURATION_MS);
		expect(screen.getByText("No sensor found")).toBeVisible();
		expect(screen.getByText(/^Check that it is charged/)).toBeVisible();

		phone.sensor.setMode("normal");
		await press("Search again");
		await advanceTime(CONNECT_DURATION_MS);
		expect(screen.getByText(SENSOR.name)).toBeVisible();
	});

	test.each([
		["during", 0],
		["after", SCAN_DURATION_MS],
	])(
		"starts by itself when Bluetooth returns, if it went off %s a search",
		async (_name, delayMs) => {
			const phone = await launchAtSensors();
			await advanceTime(delayMs);
			await act(async () => phone.sensor.setAvailability("poweredOff"));
			await act(async () => phone.sensor.setAvailability("ready"));
			await advanceTime(CONNECT_DURATION_MS);

			expect(screen.getByText(SENSOR.name)).toBeVisible();
		},
	);
});

test.each([
	["poweredOff", "Bluetooth is off"],
	["unsupported", "This phone has no Bluetooth LE"],
	["androidTooOld", "Sensors need Android 12"],
])(
	"the availability %s reads %p and leaves the phone measuring",
	async (availability, expectedTitle) => {
		await launchAtSensors({
			prepare: ({ sensor }) => sensor.setAvailability(availability),
		});
		expect(screen.getByText(expectedTitle)).toBeVisible();

		await press("Back");
		await advanceTime(FIRST_READING_MS);
		expect(screen.getByTestId("level-instruction")).toHaveTextContent("Level");
	},
);

test("a denied permission links to the system settings", async () => {
	const phone = await launchAtSensors({
		prepare: ({ sensor }) => sensor.setAvailability("unauthorized"),
	});
	await press("Open settings");

	expect(phone.systemUi.openSettings).toHaveBeenCalledTimes(1);
});

describe("connecting", () => {
	test.each([
		["refusing", /^Could not connect/],
		["notSupported", /^This device is not supported/],
	])(
		"to a device in mode %s explains the failure and stores nothing",
		async (mode, expectedError) => {
			const phone = await launchAtSensors({
				prepare: ({ sensor }) => sensor.setMode(mode),
			});
			await connectSensor(SENSOR);

			expect(screen.getByText(expectedError)).toBeVisible();
			expect(phone.readRecord("sensors")).toBeUndefined();
		},
	);

	test("for the first time leads to the sensor's direction and calibration", async () => {
		await launchAtSensors();
		await connectSensor(SENSOR);

		expect(screen.getByText("Where does the sensor's X arrow point?")).toBeVisible();
	});

	test("to another paired sensor makes it the last used, with no calibration", async () => {
		const phone = await launchAtSensors({ records: createRecordsWithTwoSensors() });
		await connectSensor(OTHER_SENSOR);

		expect(screen.getByText("Last used")).toBeVisible();
		expect(screen.getByText("Connected · 21 °C · Battery 75%")).toBeVisible();
		expect(phone.readRecord("sensors")).toMatchObject([
			{ id: OTHER_SENSOR.id, isLastUsed: true },
			{ id: SENSOR.id, isLastUsed: false },
		]);
	});
});

describe("Forget", () => {
	test("closes the link for good and returns to the phone", async () => {
		const phone = await launchAtSensors({ source: "sensor" });
		await press(`Forget ${SENSOR.name}`);
		await advanceTime(RETRY_INTERVAL_MS + CONNECT_DURATION_MS);
		await press("Back");

		expect(phone.sensor.getUsage().linkCount).toBe(0);
		expect(phone.readRecord("sensors")).toEqual([]);
		expect(screen.getByRole("button", { name: /^Phone, / })).toBeVisible();
	});

	test("cancels a connection to that sensor and restores the last-used link", async () => {
		const phone = await launchAtSensors({ records: createRecordsWithTwoSensors() });
		await press(`Connect to ${OTHER_SENSOR.name}`);
		await press(`Forget ${OTHER_SENSOR.name}`);
		await advanceTime(CONNECT_DURATION_MS);

		expect(phone.readRecord("sensors")).toMatchObject([
			{ id: SENSOR.id, isLastUsed: true },
		]);
		expect(screen.getByText(/^Connected/)).toBeVisible();
	});
});
