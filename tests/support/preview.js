import { spawn } from "node:child_process";
import { once } from "node:events";
import getPort from "get-port";
import waitOn from "wait-on";
import { launchChromium } from "./launchChromium.js";
import { encodeRecords } from "./vehicleFixtures.js";

const STARTUP_TIMEOUT_MS = 240_000;
const ACTION_TIMEOUT_MS = 20_000;

/** Runs `npm run dev` on free ports and launches Chromium. */
export async function startPreview(expoArguments = []) {
	const previewPort = await getPort();
	const weatherPort = await getPort();
	const { NODE_ENV, ...environment } = process.env;
	const devProcess = spawn("npm", ["run", "dev", "--", ...expoArguments], {
		detached: true,
		stdio: ["ignore", "ignore", "inherit"],
		// CI=1 turns off file watching, so that an edit does not reload a running page.
		env: {
			...environment,
			CI: "1",
			PREVIEW_PORT: previewPort,
			WEATHER_PORT: weatherPort,
		},
	});
	const exit = once(devProcess, "exit");
	const terminateProcessGroup = () => process.kill(-devProcess.pid);

	let browser;
	try {
		browser = await launchChromium();
		await waitOn({
			resources: [`tcp:localhost:${previewPort}`, `tcp:127.0.0.1:${weatherPort}`],
			timeout: STARTUP_TIMEOUT_MS,
		});
	} catch (error) {
		terminateProcessGroup();
		throw error;
	}

	return {
		openPage: (options) =>
			openPreviewPage(browser, `http://localhost:${previewPort}`, options),
		closePages: () => Promise.all(browser.contexts().map((context) => context.close())),
		async stop() {
			await browser.close();
			terminateProcessGroup();
			await exit;
		},
	};
}

/**
 * Opens the app in a new browser context. `records` (data by storage key), `rawValues`
 * and the simulator's `controls` are in place before the first load only.
 */
export async function openPreviewPage(browser, url, options = {}) {
	const { records = {}, rawValues = {}, controls = {}, ...contextOptions } = options;
	const localStorage = Object.entries({ ...encodeRecords(records), ...rawValues }).map(
		([name, value]) => ({ name, value }),
	);
	const context = await browser.newContext({
		storageState: { origins: [{ origin: url, localStorage }] },
		locale: "en-GB",
		timezoneId: "Europe/London",
		viewport: { width: 390, height: 844 },
		...contextOptions,
	});
	const page = await context.newPage();
	page.setDefaultTimeout(ACTION_TIMEOUT_MS);
	page.setDefaultNavigationTimeout(STARTUP_TIMEOUT_MS);
	const simulatorState = JSON.stringify({ state: controls, version: 0 });
	await page.addInitScript(
		`sessionStorage.simulator ??= ${JSON.stringify(simulatorState)}`,
	);
	await page.goto(url);
	return page;
}

export function setSimulatorControls(page, changes) {
	return page.evaluate(
		(values) => globalThis.evenpitchSimulator.setControls(values),
		changes,
	);
}
