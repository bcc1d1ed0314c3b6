import { screen } from "@testing-library/react-native";
import {
	advanceTime,
	launchApp,
	press,
	relaunchApp,
	typeText,
} from "../support/appDriver.js";
import {
	fillCaravanForm,
	getHeading,
	launchWithCaravan,
	openEditor,
	openVehicles,
} from "../support/flows.js";
import { CARAVAN, createRecords, MOTORHOME } from "../support/vehicleFixtures.js";

const WRITE_FAILED_MESSAGE = /^Your changes are not saved/;
const CORRUPT_MESSAGE = /^Some saved data was damaged/;
const UNREADABLE_TITLE = "Your saved data cannot be opened";

function launchWithFaults(faults) {
	return launchWithCaravan({
		prepare: ({ storage }) => Object.assign(storage.faults, faults),
	});
}

/** The active caravan is stored as `rawValue`; the motorhome is intact. */
function launchWithRawCaravan(rawValue) {
	return launchApp({
		records: createRecords([CARAVAN, MOTORHOME]),
		rawValues: { "vehicle/caravan": rawValue },
	});
}

async function renameCaravan(name) {
	await openEditor(CARAVAN);
	await typeText("Name", name);
	await press("Save");
}

describe("start-up", () => {
	test("keeps the splash screen until the data has loaded, and writes nothing", async () => {
		const phone = await launchWithCaravan({
			prepare({ storage }) {
				storage.faults.readDelayMs = 1000;
				jest.spyOn(storage, "setItem");
			},
		});
		expect(phone.systemUi.hideSplashScreen).not.toHaveBeenCalled();

		await advanceTime(1000);
		expect(phone.systemUi.hideSplashScreen).toHaveBeenCalled();
		expect(screen.getByText(CARAVAN.name)).toBeVisible();
		expect(phone.storage.setItem).not.toHaveBeenCalled();
	});

	test.each([
		["rejects", { read: true }],
		["never answers", { readDelayMs: 3_600_000 }],
	])("leaves the splash screen when storage %s", async (_, faults) => {
		const phone = await launchWithFaults(faults);
		await advanceTime(10_000);

		expect(phone.systemUi.hideSplashScreen).toHaveBeenCalled();
		expect(getHeading(UNREADABLE_TITLE)).toBeVisible();
	});
});

describe("unreadable storage", () => {
	test("is loaded by Retry once it answers", async () => {
		const phone = await launchWithFaults({ read: true });
		phone.storage.faults.read = false;
		await press("Retry");

		expect(screen.getByText(CARAVAN.name)).toBeVisible();
	});

	test("is not overwritten after Continue without saving", async () => {
		const phone = await launchWithFaults({ read: true });
		const originalValues = new Map(phone.storage.values);
		await press("Continue without saving");
		await press("Skip");

		expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
		expect(phone.storage.values).toEqual(originalValues);
	});
});

describe("a corrupt record", () => {
	test("is reported until dismissed, and another vehicle becomes active", async () => {
		await launchWithRawCaravan('{"version":1,"data":{"id":"cara');
		expect(screen.getByText(CORRUPT_MESSAGE)).toBeVisible();
		expect(screen.getByText(MOTORHOME.name)).toBeVisible();

		await press("Close");
		expect(screen.queryByText(CORRUPT_MESSAGE)).toBeNull();
	});

	test("is kept, but not reported again, after a relaunch", async () => {
		const phone = await launchWithRawCaravan("damaged");
		await relaunchApp(phone);

		expect(screen.queryByText(CORRUPT_MESSAGE)).toBeNull();
		expect([...phone.storage.values.values()]).toContain("damaged");
	});

	test.each(["settings", "weather", "sensors", "defaultCalibration"])(
		"under %s does not keep the vehicle from loading",
		async (key) => {
			await launchWithCaravan({ rawValues: { [key]: '{"version":1,"data":7}' } });

			expect(screen.getByText(CORRUPT_MESSAGE)).toBeVisible();
			expect(screen.getByText(CARAVAN.name)).toBeVisible();
		},
	);
});

test("a record of a newer version is reported and survives other saves", async () => {
	const rawValue = JSON.stringify({ version: 2, data: CARAVAN });
	const phone = await launchWithRawCaravan(rawValue);
	await openVehicles();
	await press("Create vehicle");
	await fillCaravanForm("Swift");
	await press("Save");

	expect(screen.getByText(/^Some data was saved by a newer Evenpitch/)).toBeVisible();
	expect(phone.storage.values.get("vehicle/caravan")).toBe(rawValue);
});

describe("full storage", () => {
	test("is reported, and the change stays on screen", async () => {
		await launchWithFaults({ write: true });
		await renameCaravan("Swift");

		expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
		expect(screen.getByText("Swift")).toBeVisible();
	});

	test("takes the change on Retry once it has room", async () => {
		const phone = await launchWithFaults({ write: true });
		await renameCaravan("Swift");
		phone.storage.faults.write = false;
		await press("Retry");

		expect(screen.queryByText(WRITE_FAILED_MESSAGE)).toBeNull();
		expect(phone.readRecord("vehicle/caravan").name).toBe("Swift");
	});
});

describe("killing the app", () => {
	test("during an edit's write keeps the previous vehicle", async () => {
		const phone = await launchWithFaults({ writeDelayMs: 1000 });
		await renameCaravan("Swift");
		await relaunchApp(phone);

		expect(screen.getByText(CARAVAN.name)).toBeVisible();
		expect(screen.queryByText(CORRUPT_MESSAGE)).toBeNull();
	});

	test("between the first vehicle's write and the settings' keeps the vehicle", async () => {
		const phone = await launchApp();
		phone.storage.faults.writeDelayMs = 1000;
		await press("Create vehicle");
		await fillCaravanForm("Swift");
		await press("Save");
		await advanceTime(1000);
		await relaunchApp(phone);

		expect(phone.readRecord("settings")).toBeUndefined();
		expect(screen.getByRole("button", { name: "Swift, change vehicle" })).toBeVisible();
	});
});
