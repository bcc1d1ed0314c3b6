import { FAKE_DEVICES } from "../../dev/fakeSensor.js";
import {
	AIR_VAN,
	CARAVAN,
	createPairedRecords,
	createRecords,
	MOTORHOME,
	RAMP,
	TWIN_AXLE_CARAVAN,
} from "../../tests/support/vehicleFixtures.js";

const ALL_VEHICLES = [MOTORHOME, CARAVAN, AIR_VAN];

/** Each scenario starts from its `records` and `controls` and captures its states. */
export const SCENARIOS = {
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
	level: {
		records: createPairedRecords([MOTORHOME], FAKE_DEVICES[0]),
		async run({ capture, press, simulate }) {
			await capture("red", 1500);
			await simulate({ pitchDeg: -0.6, rollDeg: 0.5 });
			await capture("amber");
			await press("level.hold");
			await capture("held");
			await press("level.resume");
			await simulate({ pitchDeg: 0.1, rollDeg: 0 });
			await capture("green");
			await simulate({ sensorBatteryPct: 10 });
			await capture("low-battery");
			await simulate({ sensorMode: "silent" });
			await capture("sensor-lost", 2500);
			await simulate({ availability: "unauthorized" });
			await capture("bluetooth-denied");
			await press("sensors.usePhone");
			await simulate({ pitchDeg: 40 });
			await capture("not-flat");
			await simulate({ motionMode: "unavailable" });
			await capture("no-motion-sensor");
			await press("modes.blocks");
			await capture("plan-without-signal");
		},
	},
	motorhome: {
		records: createRecords([MOTORHOME]),
		controls: { pitchDeg: 25 },
		async run({ capture, press, simulate }) {
			await press("modes.blocks");
			await capture("plan-waiting");
			await simulate({ pitchDeg: 2, rollDeg: 2 });
			await capture("plan-too-steep", 1000);
			await simulate({ pitchDeg: 0.1, rollDeg: 0.1 });
			await capture("plan-level", 1000);
			await simulate({ pitchDeg: 0.5, rollDeg: -2.07 });
			await capture("plan", 1000);
			await press("plan.start.blocks");
			for (const [state, controls] of Object.entries({
				approaching: { pitchDeg: 0.1, rollDeg: -0.45 },
				reached: { pitchDeg: 0.04, rollDeg: 0.05 },
				level: { pitchDeg: -0.1, rollDeg: 0.2 },
				overshoot: { pitchDeg: -0.1, rollDeg: 0.5 },
				"no-signal": { motionMode: "silent" },
			})) {
				await simulate(controls);
				await capture(`guide-${state}`);
			}
			await press("common.back");
			await capture("plan-frozen");
		},
	},
	caravan: {
		records: createRecords([CARAVAN]),
		controls: { pitchDeg: 1, rollDeg: -2.2 },
		async run({ capture, press, simulate, scrollToEnd }) {
			await capture("level");
			await press("modes.blocks");
			await capture("plan", 1000);
			await scrollToEnd();
			await capture("plan-steps");
			await press("plan.start.blocks");
			await capture("guide-side");
			await simulate({ rollDeg: -0.2 });
			await press("guide.nextWheel");
			await capture("guide-jockey");
		},
	},
	twin: {
		records: createRecords([
			{ ...TWIN_AXLE_CARAVAN, blocks: [{ ...RAMP, quantity: 1 }] },
		]),
		controls: { pitchDeg: -1, rollDeg: 2 },
		async run({ capture, press }) {
			await press("modes.blocks");
			await capture("plan-no-block", 1500);
			await press("plan.start.blocks");
			await capture("guide-wedge");
		},
	},
	air: {
		records: createRecords([{ ...AIR_VAN, maxAirLiftMm: 50 }], { units: "imperial" }),
		controls: { pitchDeg: 0, rollDeg: -2.5 },
		async run({ capture, press, simulate }) {
			await capture("level");
			await press("modes.air");
			await capture("plan-capped", 1000);
			await press("plan.start.air");
			await simulate({ rollDeg: -1.6 });
			await capture("guide-inflate");
			await simulate({ rollDeg: -0.5 });
			await capture("guide-deflate");
		},
	},
	calibration: {
		records: createRecords([]),
		async run({ capture, press, simulate }) {
			await press("level.calibrate");
			await capture("new");
			await simulate({ pitchDeg: 14 });
			await press("calibration.stage.zero.action");
			await capture("measuring");
			await capture("refused", 1500);
			await simulate({ pitchDeg: 1.4 });
			await press("calibration.method.twoStep");
			await press("calibration.stage.first.action");
			await capture("second-step", 2000);
			await press("calibration.stage.second.action");
			await capture("saved", 2000);
			await press("common.done");
			await press("level.calibrate");
			await press("calibration.reset");
			await capture("confirmation");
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
