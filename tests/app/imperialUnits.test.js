import { screen } from "@testing-library/react-native";
import { FAKE_DEVICES } from "../../dev/fakeSensor.js";
import manual from "../../frontend/locales/en/manual.json";
import {
	advanceTime,
	launchApp,
	launchAtPlan,
	press,
	STEADY_DURATION_MS,
} from "../support/appDriver.js";
import { launchWithCaravan, launchWithWeather, openEditor } from "../support/flows.js";
import {
	AIR_VAN,
	CARAVAN,
	createPairedRecords,
	createRecords,
	MOTORHOME,
} from "../support/vehicleFixtures.js";

const settings = { units: "imperial" };
const METRIC_PATTERN = /\bmm\b|°C|km\/h/;
const INCH_PATTERN = /\d\sin\b/;

/** The text and accessibility strings of every mounted screen, one per line. */
function getAllText() {
	return screen.UNSAFE_root.findAll((node) => typeof node.type === "string")
		.flatMap(({ children, props }) => [
			...children,
			props.accessibilityLabel,
			props.accessibilityHint,
			props["aria-label"],
		])
		.filter((value) => typeof value === "string")
		.join("\n");
}

function expectOnlyImperial(imperialPattern) {
	const text = getAllText();
	expect(text).toMatch(imperialPattern);
	expect(text).not.toMatch(METRIC_PATTERN);
}

test("Level shows the sensor's temperature in °F", async () => {
	await launchApp({ records: createPairedRecords([CARAVAN], FAKE_DEVICES[0], settings) });
	await advanceTime(STEADY_DURATION_MS);

	expectOnlyImperial(/70\s°F/);
});

test.each([CARAVAN, MOTORHOME, AIR_VAN])(
	"the plan and guide of a $type use inches",
	async (vehicle) => {
		await launchAtPlan({
			records: createRecords([vehicle], settings),
			tilt: { pitchDeg: 0.5, rollDeg: 2 },
		});
		expectOnlyImperial(INCH_PATTERN);

		await press(/^Start /);
		await advanceTime(STEADY_DURATION_MS);
		expectOnlyImperial(/inches to go/);
	},
);

test("the steep pitch warning uses inches", async () => {
	await launchAtPlan({
		records: createRecords([CARAVAN], settings),
		tilt: { pitchDeg: 0, rollDeg: 8 },
	});

	expectOnlyImperial(/more than 5\.9\sin/);
});

test("the editor, the presets and the block form use inches", async () => {
	await launchWithCaravan({ settings });
	await openEditor(CARAVAN);
	await press("Add block");
	expectOnlyImperial(/1\.73 · 3\.07 · 4\.41\sin/);

	await press("Enter my own");
	expectOnlyImperial(/^in$/m);
});

test("Weather and its chip use °F, mph and inches", async () => {
	await launchWithWeather({ settings });

	expectOnlyImperial(/Weather, Lakeside, 58\s°F[^]*7\smph[^]*Rain 0\sin/);
});

test("no manual chapter has a metric unit or an unfilled placeholder", async () => {
	await launchWithCaravan({ settings });
	await press("Settings");
	await press("Manual");
	const chapterTexts = [];
	for (const { title, summary } of manual.chapters) {
		await press(`${title}, ${summary}`);
		chapterTexts.push(getAllText());
		await press("Back");
	}

	expect(chapterTexts.join("\n")).toMatch(/5\.9\sin/);
	expect(chapterTexts.join("\n")).not.toMatch(METRIC_PATTERN);
	expect(chapterTexts.join("\n")).not.toContain("{{");
});
