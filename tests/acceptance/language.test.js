import { screen } from "@testing-library/react-native";
import germanManual from "../../frontend/locales/de/manual.json";
import german from "../../frontend/locales/de/ui.json";
import englishManual from "../../frontend/locales/en/manual.json";
import english from "../../frontend/locales/en/ui.json";
import {
	advanceTime,
	launchApp,
	press,
	relaunchApp,
	STEADY_DURATION_MS,
} from "../support/appDriver.js";
import { createRecords, MOTORHOME } from "../support/vehicleFixtures.js";

function listStrings(value) {
	return typeof value === "string" ? [value] : Object.values(value).flatMap(listStrings);
}

const germanStrings = listStrings([german, germanManual]);
const englishOnlyStrings = listStrings([english, englishManual]).filter(
	(text) => !germanStrings.includes(text),
);

/** Every text and accessibility label that is mounted. */
function listRenderedStrings() {
	return screen.root
		.findAll((node) => typeof node.type === "string")
		.flatMap(({ props }) => [
			props.children,
			props.accessibilityLabel,
			props["aria-label"],
		])
		.filter((value) => typeof value === "string");
}

async function launchAndChooseGerman() {
	const phone = await launchApp({
		records: createRecords([MOTORHOME]),
		tilt: { pitchDeg: 0.5, rollDeg: -2.1 },
	});
	await press("Settings");
	await press(/^Language/);
	await press("Deutsch");
	await press(german.common.back);
	await press(german.common.back);
	return phone;
}

const { settings } = german;
const vehicleName = new RegExp(MOTORHOME.name);

describe("check 11", () => {
	test.each([
		["Level", [], german.level.raise.left],
		["Block plan", [german.modes.blocks], german.plan.title.blocks],
		[
			"Drive-up",
			[german.modes.blocks, german.plan.start.blocks],
			german.guide.approach.blocks,
		],
		["Calibration", [german.level.calibrate], german.calibration.direction.phone],
		["Vehicles", [vehicleName], german.vehicles.title],
		["Vehicle editor", [vehicleName, german.vehicles.create], german.editor.newTitle],
		["Sensors", [settings.title, german.sensors.title], german.sensors.signal.strong],
		["Weather", [german.weather.chip.invitation], german.weather.empty.title],
		["Settings", [settings.title], settings.deleteData.row],
		["Language", [settings.title, /Deutsch/], settings.translationNote],
		[
			"Quickstart",
			[settings.title, german.quickstart.title],
			german.quickstart.page.placement.title,
		],
		["Licences", [settings.title, german.licences.title], german.licences.dataNote],
		["Manual", [settings.title, german.manual.title], germanManual.chapters[4].summary],
		["Manual chapter", [german.common.help], germanManual.chapters[0].sections[0].text],
	])("%s appears in German", async (_, controlNames, expectedText) => {
		await launchAndChooseGerman();
		for (const name of controlNames) {
			await press(name);
			await advanceTime(STEADY_DURATION_MS);
		}

		expect(screen.getByText(expectedText)).toBeVisible();
		expect(
			listRenderedStrings().filter((text) => englishOnlyStrings.includes(text)),
		).toEqual([]);
	});

	test("German survives a relaunch, with its decimal comma", async () => {
		await relaunchApp(await launchAndChooseGerman());

		expect(
			screen.getByLabelText(
				`${german.level.axis.rollDeg}, −2,1°, ${german.level.low.left}`,
			),
		).toBeVisible();
	});
});
