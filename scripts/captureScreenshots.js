import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { createInstance } from "i18next";
import { setSimulatorControls, startPreview } from "../tests/support/preview.js";
import { findLayoutFaults } from "./screenshots/findLayoutFaults.js";
import { LEVELLING_SCENARIOS } from "./screenshots/levellingScenarios.js";
import { SETUP_SCENARIOS } from "./screenshots/setupScenarios.js";

/** Each scenario starts from its `records` and `controls` and captures its states. */
const SCENARIOS = { ...LEVELLING_SCENARIOS, ...SETUP_SCENARIOS };

/** Covers the 0.5 s moving average and any transition. */
const SETTLE_DURATION_MS = 700;
const PAGE_COUNT = 4;
const ROLES = ["button", "radio", "switch"];

const { values: options } = parseArgs({
	options: {
		language: { type: "string", multiple: true, default: ["en"] },
		scenario: { type: "string", multiple: true, default: Object.keys(SCENARIOS) },
		size: { type: "string", multiple: true, default: ["390x844", "360x640"] },
		theme: { type: "string", multiple: true, default: ["light", "dark"] },
	},
});

/** The translator returns text that is not a key unchanged. */
function createTranslator(language) {
	const translation = JSON.parse(
		readFileSync(`frontend/locales/${language}/ui.json`, "utf8"),
	);
	return createInstance().init({
		lng: language,
		resources: { [language]: { translation } },
		nsSeparator: false,
	});
}

function createDriver(page, translate, pathPrefix) {
	return {
		page,
		async capture(stateName, extraDelayMs = 0) {
			await page.waitForTimeout(SETTLE_DURATION_MS + extraDelayMs);
			await page.screenshot({
				path: `${pathPrefix}-${stateName}.png`,
				style: "#simulator > * { opacity: 0 }",
			});
			for (const fault of await page.evaluate(findLayoutFaults))
				console.warn(`${pathPrefix}-${stateName}.png: ${fault}`);
		},
		/** Prefers an exact label, then a button, then the last match: a sheet comes last. */
		async press(key, values) {
			const name = translate(key, values);
			const locators = [true, false].flatMap((exact) =>
				ROLES.map((role) => page.getByRole(role, { name, exact }).last()),
			);
			await locators
				.reduce((first, second) => first.or(second))
				.last()
				.waitFor();
			const matchCounts = await Promise.all(locators.map((locator) => locator.count()));
			await locators[matchCounts.indexOf(1)].click();
		},
		waitForText: (key) => page.getByText(translate(key)).waitFor(),
		async fill(key, text) {
			const input = page.getByRole("textbox", { name: translate(key), exact: true });
			await input.fill(text);
			await input.press("Enter");
			await page.waitForTimeout(SETTLE_DURATION_MS);
		},
		async simulate(controls) {
			await setSimulatorControls(page, controls);
			await page.waitForTimeout(SETTLE_DURATION_MS);
		},
		async scrollToEnd() {
			await page.mouse.move(8, 300);
			await page.mouse.wheel(0, 5000);
		},
	};
}

async function runScenario(preview, { language, name, size, theme }) {
	const { run, ...initialState } = SCENARIOS[name];
	const [width, height] = size.split("x").map(Number);
	const page = await preview.openPage({
		...initialState,
		viewport: { width, height },
		deviceScaleFactor: 2,
		colorScheme: theme,
		locale: language === "en" ? "en-GB" : language,
	});
	page.on("console", (message) => {
		if (message.type() === "error") console.error(`${name}: ${message.text()}`);
	});
	await page.getByTestId("screen").waitFor();
	const directory = `screenshots/${language}-${size}-${theme}`;
	await run(createDriver(page, await createTranslator(language), `${directory}/${name}`));
	await page.context().close();
	console.log(`${directory}/${name}-*.png`);
}

const jobs = options.language.flatMap((language) =>
	options.scenario.flatMap((name) =>
		options.size.flatMap((size) =>
			options.theme.map((theme) => ({ language, name, size, theme })),
		),
	),
);

async function runJobs(preview) {
	while (jobs.length > 0) await runScenario(preview, jobs.shift());
}

const preview = await startPreview();
try {
	await Promise.all(Array.from({ length: PAGE_COUNT }, () => runJobs(preview)));
} finally {
	await preview.stop();
}
