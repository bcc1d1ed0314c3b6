import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { createInstance } from "i18next";
import { setSimulatorControls, startPreview } from "../tests/support/preview.js";
import { SCENARIOS } from "./screenshots/scenarios.js";

/** Covers the 0.5 s moving average and any transition. */
const SETTLE_DURATION_MS = 700;
const ROLES = ["button", "radio", "switch"];

const { values: options } = parseArgs({
	options: {
		language: { type: "string", default: "en" },
		scenario: { type: "string", multiple: true, default: Object.keys(SCENARIOS) },
		size: { type: "string", multiple: true, default: ["390x844", "360x640"] },
		theme: { type: "string", multiple: true, default: ["light", "dark"] },
	},
});

const translation = JSON.parse(
	readFileSync(`frontend/locales/${options.language}/ui.json`, "utf8"),
);
/** Text that is not a translation key is returned unchanged. */
const translate = await createInstance().init({
	lng: options.language,
	resources: { [options.language]: { translation } },
	nsSeparator: false,
});

function createDriver(page, pathPrefix) {
	return {
		page,
		async capture(stateName, extraDelayMs = 0) {
			await page.waitForTimeout(SETTLE_DURATION_MS + extraDelayMs);
			await page.screenshot({
				path: `${pathPrefix}-${stateName}.png`,
				style: "#simulator > * { opacity: 0 }",
			});
		},
		/** Prefers an exact label, and the last control in the document: a sheet comes last. */
		async press(key, values) {
			const findControls = (exact) =>
				ROLES.map((role) =>
					page.getByRole(role, { name: translate(key, values), exact }),
				).reduce((first, second) => first.or(second));
			await findControls(false).last().waitFor();
			await findControls((await findControls(true).count()) > 0)
				.last()
				.click();
		},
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

async function runScenario(preview, name, size, theme) {
	const { run, ...initialState } = SCENARIOS[name];
	const [width, height] = size.split("x").map(Number);
	const page = await preview.openPage({
		...initialState,
		viewport: { width, height },
		deviceScaleFactor: 2,
		colorScheme: theme,
		locale: options.language === "en" ? "en-GB" : options.language,
	});
	page.on("console", (message) => {
		if (message.type() === "error") console.error(`${name}: ${message.text()}`);
	});
	const directory = `screenshots/${options.language}-${size}-${theme}`;
	await run(createDriver(page, `${directory}/${name}`));
	await page.context().close();
	console.log(`${directory}/${name}-*.png`);
}

const preview = await startPreview();
try {
	for (const name of options.scenario) {
		await Promise.all(
			options.size.flatMap((size) =>
				options.theme.map((theme) => runScenario(preview, name, size, theme)),
			),
		);
	}
} finally {
	await preview.stop();
}
