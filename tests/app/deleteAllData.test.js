import { screen } from "@testing-library/react-native";
import { FAKE_DEVICES } from "../../dev/fakeSensor.js";
import { advanceTime, launchApp, press, setTilt } from "../support/appDriver.js";
import {
	deleteAllData,
	getHeading,
	launchWithCaravan,
	launchWithWeather,
} from "../support/flows.js";
import {
	CARAVAN,
	createPairedRecords,
	createRecords,
} from "../support/vehicleFixtures.js";

const getKeys = (phone) => [...phone.storage.values.keys()];

test("Cancel deletes nothing", async () => {
	const phone = await launchWithCaravan();
	await press("Settings");
	await press("Delete all my data");
	expect(getHeading("Delete all your data?")).toBeVisible();
	await press("Cancel");

	expect(getKeys(phone)).toEqual(["settings", "vehicle/caravan"]);
});

test("every key goes, including set-aside records and the weather cache", async () => {
	const phone = await launchWithWeather({ rawValues: { "vehicle/old": "damaged" } });
	expect(getKeys(phone)).toEqual(
		expect.arrayContaining(["weather", expect.stringMatching(/^setAside\//)]),
	);
	await press("Back");
	await deleteAllData();

	expect(getKeys(phone)).toEqual([]);
});

test("settings and weather leave memory and are not written again", async () => {
	const phone = await launchWithWeather({ settings: { soundOn: false } });
	await press("Back");
	await deleteAllData();
	await press("Skip");

	expect(screen.getByRole("switch", { name: "Sound" })).toBeChecked();
	expect(screen.getByRole("button", { name: "Weather: choose a place" })).toBeVisible();
	expect(phone.readRecord("settings")).toEqual({ onboardingDone: true });
});

test("a held reading is released", async () => {
	const phone = await launchApp({ records: createRecords([]) });
	await setTilt(phone, 1, 1);
	await press("Hold");
	await deleteAllData();
	await press("Skip");

	expect(screen.getByRole("switch", { name: "Hold" })).not.toBeChecked();
});

test("the sensor is disconnected and does not reconnect", async () => {
	const phone = await launchApp({
		records: createPairedRecords([CARAVAN], FAKE_DEVICES[0]),
	});
	await advanceTime(1000);
	expect(phone.sensor.getUsage().linkCount).toBe(1);
	await deleteAllData();
	await advanceTime(10_000);

	expect(phone.sensor.getUsage().linkCount).toBe(0);
	expect(getKeys(phone)).toEqual([]);
});

test("a weather reply in flight brings nothing back", async () => {
	const phone = await launchWithWeather();
	phone.weather.behavior.delayMs = 2000;
	await press("Refresh");
	await press("Back");
	await deleteAllData();
	await advanceTime(2000);
	expect(getKeys(phone)).toEqual([]);

	await press("Skip");
	expect(screen.getByRole("button", { name: "Weather: choose a place" })).toBeVisible();
});

test("a write in flight brings nothing back", async () => {
	const phone = await launchWithCaravan();
	phone.storage.faults.writeDelayMs = 2000;
	await press("Sound");
	await press("Vibration");
	await deleteAllData();
	await advanceTime(5000);

	expect(getKeys(phone)).toEqual([]);
	expect(getHeading("Lay it flat")).toBeVisible();
});

test("a failed deletion says so and shows the data that remains", async () => {
	const phone = await launchWithCaravan();
	phone.storage.faults.remove = true;
	await deleteAllData();
	expect(screen.getByText(/^Your data could not be deleted/)).toBeVisible();

	await press("Back");
	expect(screen.getByText(CARAVAN.name)).toBeVisible();
});
