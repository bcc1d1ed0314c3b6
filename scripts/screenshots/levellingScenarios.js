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

export const LEVELLING_SCENARIOS = {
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
};
