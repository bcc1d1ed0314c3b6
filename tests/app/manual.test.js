import { screen } from "@testing-library/react-native";
import manual from "../../frontend/locales/en/manual.json";
import { launchApp, press, typeText } from "../support/appDriver.js";
import { getHeading, launchWithCaravan } from "../support/flows.js";
import {
	AIR_VAN,
	CARAVAN,
	createRecords,
	MOTORHOME,
} from "../support/vehicleFixtures.js";

const SEARCH_FIELD = "Search the manual";

async function searchManual(query) {
	await launchWithCaravan();
	await press("Settings");
	await press("Manual");
	await typeText(SEARCH_FIELD, query);
}

function expectAllChapters() {
	for (const { summary } of manual.chapters)
		expect(screen.getByText(summary)).toBeVisible();
}

describe("search", () => {
	test("highlights the words that begin with the query", async () => {
		await searchManual("JOCK");

		expect(getHeading(/^\d+ chapters$/)).toBeVisible();
		for (const match of screen.getAllByTestId("search-match")) {
			expect(match).toHaveTextContent(/^jockey$/i);
		}
	});

	test("opens a result, and Back returns to the query", async () => {
		await searchManual("camera bump");
		await press("Calibration");
		expect(getHeading("Why it matters")).toBeVisible();

		await press("Back");
		expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue("camera bump");
	});

	test("without results says so and offers all chapters", async () => {
		await searchManual("zeppelin");
		expect(getHeading("Nothing found")).toBeVisible();

		await press("All chapters");
		expectAllChapters();
	});

	test("is emptied by its clear button", async () => {
		await searchManual("jockey");
		await press("Clear text");

		expectAllChapters();
	});

	test("refuses more than 100 characters", async () => {
		await searchManual("x".repeat(101));

		expect(screen.getByText("Too long. Character limit: 100.")).toBeVisible();
	});
});

describe("Help", () => {
	test.each([
		["Level", "Placing the phone", CARAVAN, []],
		["Calibration", "Calibration", CARAVAN, ["Calibrate"]],
		["Vehicles", "Measuring your vehicle", CARAVAN, [/change vehicle/]],
		[
			"the editor",
			"Measuring your vehicle",
			CARAVAN,
			[/change vehicle/, "Create vehicle"],
		],
		["a caravan's plan", "Caravans", CARAVAN, ["Blocks"]],
		["a motorhome's plan", "Blocks and stacking", MOTORHOME, ["Blocks"]],
		["an air plan", "Air cushions", AIR_VAN, ["Air cushion"]],
		["Sensors", "Bluetooth sensor", CARAVAN, ["Settings", "Sensors"]],
		["Weather", "Weather", CARAVAN, [/^Weather/]],
	])("on %s opens the chapter %s", async (_, chapterTitle, vehicle, controlNames) => {
		const chapter = manual.chapters.find(({ title }) => title === chapterTitle);
		await launchApp({ records: createRecords([vehicle]) });
		for (const name of [...controlNames, "Help"]) await press(name);

		expect(screen.getByText(chapter.summary)).toBeVisible();
	});

	test("leads on to all chapters, from where Back returns to Level", async () => {
		await launchWithCaravan();
		await press("Help");
		await press("All chapters");
		expectAllChapters();

		await press("Back");
		expect(screen.getByText(CARAVAN.name)).toBeVisible();
	});
});
