import { FAKE_DEVICES } from "../../dev/fakeSensor.js";
import { HOUR_MS } from "../../frontend/domain/weather.js";
import {
	AIR_VAN,
	CARAVAN,
	createRecords,
	MOTORHOME,
	RAMP,
} from "../../tests/support/vehicleFixtures.js";

const ALL_VEHICLES = [MOTORHOME, CARAVAN, AIR_VAN];

export const SETUP_SCENARIOS = {
	quickstart: {
		async run({ capture, press }) {
			await capture("1");
			for (const page of ["2", "3", "4"]) {
				await press("quickstart.next");
				await capture(page);
			}
			await press("quickstart.skip");
			await capture("skipped");
			await press("level.unnamedVehicle");
			await capture("no-vehicles");
			await press("common.back");
			await press("modes.blocks");
			await capture("editor");
			await press("common.save");
			await capture("editor-errors");
		},
	},
	vehicles: {
		records: createRecords(ALL_VEHICLES),
		rawValues: { "vehicle/corrupt": "{" },
		async run({ capture, press, scrollToEnd, fill }) {
			await press(MOTORHOME.name);
			await capture("corrupt-record");
			await press("common.close");
			await capture("list");
			await press("vehicles.menu", { name: MOTORHOME.name });
			await capture("menu");
			await press("common.delete");
			await capture("delete");
			await press("common.cancel");
			await press("vehicles.menu", { name: MOTORHOME.name });
			await press("common.edit");
			await capture("editor");
			await scrollToEnd();
			await capture("editor-end");
			await press("blocks.add");
			await capture("presets");
			await press("common.close");
			await press(`${RAMP.label} ×`);
			await capture("block");
			await press("common.close");
			await press("modes.air");
			await fill("editor.field.maxAirLiftMm.label", "900");
			await press("common.save");
			await capture("editor-air");
			await press("common.back");
			await capture("discard");
		},
	},
	sensors: {
		records: createRecords([MOTORHOME]),
		controls: { sensorMode: "absent" },
		async run({ capture, press, simulate, waitForText }) {
			await press("sources.phone");
			await capture("scanning");
			await capture("nothing-found", 10_000);
			for (const availability of ["poweredOff", "unauthorized", "androidTooOld"]) {
				await simulate({ availability });
				await capture(availability);
			}
			await simulate({ availability: "ready", sensorMode: "refusing" });
			await press("sensors.scanAgain");
			await press("sensors.connectTo", FAKE_DEVICES[0]);
			await capture("refused");
			await simulate({ sensorMode: "normal" });
			await press("sensors.connectTo", FAKE_DEVICES[0]);
			await waitForText("calibration.direction.sensor");
			await capture("mounting");
			await press("common.back");
			await press("sources.sensor");
			await capture("connected");
		},
	},
	weather: {
		records: createRecords([MOTORHOME]),
		controls: { network: "offline" },
		async run({ capture, press, simulate, fill, scrollToEnd, page }) {
			await press("weather.chip.invitation");
			await capture("no-place");
			await fill("weather.search", "Lakeside");
			await capture("unavailable");
			await simulate({ network: "slow" });
			await press("common.retry");
			await capture("loading");
			await capture("loaded", 4000);
			await page.getByTestId("forecast-chart").click();
			await scrollToEnd();
			await capture("hour");
			await simulate({ network: "online" });
			await press("weather.notThisOne");
			await capture("alternatives");
			await press("common.close");
			await fill("weather.search", "Xyzzy");
			await capture("unknown-place");
			await fill("weather.search", "Durness");
			await simulate({ network: "offline" });
			await press("weather.refresh");
			await capture("offline-with-gaps");
			await press("common.back");
			await capture("chip");
			await page.clock.setSystemTime(Date.now() + 30 * HOUR_MS);
			await page.reload();
			await page.getByTestId("screen").waitFor();
			await capture("chip-stale");
			await press("weather.chip.stale");
			await capture("expired");
		},
	},
	crash: {
		records: createRecords([MOTORHOME]),
		async run({ capture, simulate, page }) {
			// The gauge needs Math.hypot when it mounts; the style hides Expo's error overlay.
			await simulate({ motionMode: "silent" });
			await page.addStyleTag({ content: "body > :not(#root) { display: none }" });
			await page.waitForTimeout(1000);
			await page.evaluate("Math.hypot = null");
			await simulate({ motionMode: "normal" });
			await capture("fallback");
		},
	},
	storage: {
		records: createRecords([MOTORHOME]),
		async run({ capture, press, page }) {
			await page.evaluate("Storage.prototype.setItem = null");
			await press("settings.sound");
			await capture("write-failed");
			await page.addInitScript("Storage.prototype.key = null");
			await page.reload();
			await page.getByRole("heading").waitFor();
			await capture("unreadable");
		},
	},
	settings: {
		records: createRecords([MOTORHOME]),
		async run({ capture, press, fill, scrollToEnd }) {
			await press("settings.title");
			await capture("start");
			for (const [name, key, closeKey] of [
				["language", "settings.language", "common.back"],
				["units", "settings.units", "common.close"],
				["privacy", "settings.privacy", "common.back"],
				["licences", "licences.title", "common.back"],
				["delete", "settings.deleteData.row", "common.close"],
			]) {
				await press(key);
				await capture(name);
				await press(closeKey);
			}
			await scrollToEnd();
			await capture("end");
			await press("manual.title");
			await capture("manual");
			await fill("manual.search", "Bluet");
			await capture("manual-search");
			await fill("manual.search", "Xyzzy");
			await capture("manual-no-results");
			await press("common.back");
			await press("common.back");
			await press("common.help");
			await capture("manual-chapter");
		},
	},
};
