import { startPreview } from "../support/preview.js";
import {
	AIR_VAN,
	CARAVAN,
	createRecords,
	MOTORHOME,
	RAMP,
	TWIN_AXLE_CARAVAN,
} from "../support/vehicleFixtures.js";

jest.setTimeout(300_000);

const WIDE_VIEWPORT = { width: 1100, height: 900 };

let preview;

beforeAll(async () => {
	preview = await startPreview();
});

afterEach(() => preview?.closePages());
afterAll(() => preview?.stop());

function press(page, name) {
	return page.getByRole("button", { name }).click();
}

function fill(page, name, text) {
	return page.getByRole("textbox", { name, exact: true }).fill(text);
}

test("an empty install reaches a green Drive-up and keeps its vehicle across a reload", async () => {
	const page = await preview.openPage({ viewport: WIDE_VIEWPORT });
	await fill(page, "Simulated pitch", "0");
	await fill(page, "Simulated roll", "-2");
	await press(page, "Create vehicle");
	await fill(page, "Name", "Swift");
	await fill(page, "Track width", "2000");
	await fill(page, "Jockey wheel distance", "3500");
	await press(page, "Add block");
	await press(page, "Fiamma Level Up");
	await press(page, "Save");
	await press(page, /^Blocks$/);
	await press(page, "Start drive-up");
	expect(await page.getByTestId("guide-figure").textContent()).toBe("70");

	await press(page, "Drive onto the planned blocks");
	const backgroundColor = await page
		.getByTestId("screen")
		.filter({ has: page.getByTestId("guide-reached") })
		.evaluate((element) => globalThis.getComputedStyle(element).backgroundColor);
	expect(backgroundColor).toBe("rgb(10, 112, 78)");

	await page.reload();
	await press(page, "Swift, change vehicle");
	expect(await page.getByRole("radio", { name: /^Swift/ }).isChecked()).toBe(true);
});

/** Lets the simulator drive to the end of the plan's next step, with the guide green. */
async function driveToGreen(page) {
	await page.getByTestId("guide-approaching").waitFor();
	await press(page, "Drive onto the planned blocks");
	await page.getByTestId("guide-reached").waitFor();
	await page.waitForFunction("!evenpitchSimulator.isDriving()");
}

test.each([
	["a single-axle caravan", CARAVAN, { pitchDeg: 1, rollDeg: -1.2 }, 1],
	["a twin-axle caravan", TWIN_AXLE_CARAVAN, { pitchDeg: -1, rollDeg: 1.2 }, 2],
	[
		"a motorhome with two ramps",
		{ ...MOTORHOME, blocks: [RAMP] },
		{ pitchDeg: 1, rollDeg: -1 },
		0,
	],
	["a van on air cushions", AIR_VAN, { pitchDeg: -0.5, rollDeg: 1 }, 0],
])("%s ends level", async (_, vehicle, controls, pressCountToJockey) => {
	const page = await preview.openPage({
		viewport: WIDE_VIEWPORT,
		records: createRecords([vehicle]),
		controls,
	});
	await press(page, /^(Blocks|Air cushion)$/);
	await press(page, /^Start /);
	await driveToGreen(page);
	for (let index = 0; index < pressCountToJockey; index++)
		await press(page, "Next wheel");
	if (pressCountToJockey > 0) await driveToGreen(page);
	await press(page, "Done");

	await page.getByTestId("gauge-success").waitFor();
	expect(await page.getByTestId("level-instruction").textContent()).toBe("Level");
});

test("check 10: weather from the backend survives going offline and a reload", async () => {
	const page = await preview.openPage({
		viewport: WIDE_VIEWPORT,
		records: createRecords([MOTORHOME]),
	});
	await press(page, "Weather: choose a place");
	await fill(page, "Town or village near your pitch", "lakeside ");
	await page.keyboard.press("Enter");
	const savedTime = (await page.getByText(/^Updated: /).textContent()).replace(
		"Updated: ",
		"",
	);

	await page.route("**/weather?*", (route) => route.abort("internetdisconnected"));
	await page.reload();
	await press(page, /^Weather, Lakeside/);
	await press(page, "Refresh");

	expect(await page.getByText(/^No connection/).textContent()).toContain(savedTime);
	expect(await page.getByText("England, United Kingdom").isVisible()).toBe(true);
});
