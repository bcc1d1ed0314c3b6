import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { getTiltDifferenceDeg } from "../frontend/domain/tilt.js";
import { createFakeMotion } from "./fakeMotion.js";
import { createFakeSensor } from "./fakeSensor.js";
import { createFakeWeather } from "./fakeWeather.js";
import { getDriveTarget } from "./simulatedDrive.js";

const DRIVE_INTERVAL_MS = 50;
const DRIVE_STEP_DEG = 0.012;

const INITIAL_CONTROLS = {
	pitchDeg: 0.5,
	rollDeg: -2.1,
	noiseDeg: 0,
	motionMode: "normal",
	sensorMode: "normal",
	availability: "ready",
	sensorBatteryPct: 75,
	network: "online",
};

const NETWORK_BEHAVIORS = {
	online: { delayMs: 0, errorReason: null },
	slow: { delayMs: 4000, errorReason: null },
	timeout: { delayMs: 12_000, errorReason: null },
	offline: { delayMs: 0, errorReason: "offline" },
};

/** The fakes and the store of controls that drives them. A browser reload keeps it. */
export function createSimulator({ storage, weatherService }) {
	const controls = createStore(
		persist(() => INITIAL_CONTROLS, {
			name: "simulator",
			storage: createJSONStorage(() => sessionStorage),
		}),
	);
	let driveIntervalId = null;

	function getTilt() {
		const { pitchDeg, rollDeg, noiseDeg } = controls.getState();
		const addNoise = (angleDeg) => angleDeg + noiseDeg * (2 * Math.random() - 1);
		return { pitchDeg: addNoise(pitchDeg), rollDeg: addNoise(rollDeg) };
	}

	const motion = createFakeMotion({
		getTilt,
		getMode: () => controls.getState().motionMode,
	});
	const sensor = createFakeSensor({ getTilt });
	const weather = createFakeWeather(weatherService.fetchWeather);

	function applyControls({ sensorMode, availability, sensorBatteryPct, network }) {
		sensor.setMode(sensorMode);
		sensor.setAvailability(availability);
		sensor.setBatteryPct(sensorBatteryPct);
		Object.assign(weather.behavior, NETWORK_BEHAVIORS[network]);
	}
	applyControls(controls.getState());
	controls.subscribe(applyControls);

	function stopDrive() {
		clearInterval(driveIntervalId);
		driveIntervalId = null;
	}

	function stepToward(target) {
		const tilt = controls.getState();
		const fraction = Math.min(1, DRIVE_STEP_DEG / getTiltDifferenceDeg(tilt, target));
		const advance = (axis) => tilt[axis] + fraction * (target[axis] - tilt[axis]);
		controls.setState({ pitchDeg: advance("pitchDeg"), rollDeg: advance("rollDeg") });
		if (fraction === 1) stopDrive();
	}

	return {
		controls,
		motion,
		sensor,
		weather,
		isDriving: () => driveIntervalId !== null,
		/** Setting an angle also stops a drive. */
		setControls(changes) {
			if ("pitchDeg" in changes || "rollDeg" in changes) stopDrive();
			controls.setState(changes);
		},
		async driveOntoBlocks() {
			const target = await getDriveTarget(storage, controls.getState());
			stopDrive();
			if (target)
				driveIntervalId = setInterval(() => stepToward(target), DRIVE_INTERVAL_MS);
		},
	};
}
