import { createStore } from "zustand/vanilla";
import { applyCalibration } from "../domain/calibration.js";
import {
	getDisplayedAngleDeg,
	getTiltDifferenceDeg,
	isPlausibleTilt,
} from "../domain/tilt.js";
import { createTiltFilter } from "../domain/tiltFilter.js";

const STALE_TIMEOUT_MS = 1000;
/** A smaller drift of the steady reading does not trigger a new plan. */
const STEADY_UPDATE_DEG = 0.04;
/** After this long without sampling, the vehicle may be on another pitch. */
const STEADY_EXPIRY_MS = 120_000;

const NO_READING = { tilt: null, meanTilt: null, displayedTilt: null, motion: "unknown" };

/** Returns `previousTilt` itself when nothing changed, so that selectors stay equal. */
function getDisplayedTilt(tilt, previousTilt) {
	const pitchDeg = getDisplayedAngleDeg(tilt.pitchDeg, previousTilt?.pitchDeg);
	const rollDeg = getDisplayedAngleDeg(tilt.rollDeg, previousTilt?.rollDeg);
	const isUnchanged =
		pitchDeg === previousTilt?.pitchDeg && rollDeg === previousTilt?.rollDeg;
	return isUnchanged ? previousTilt : { pitchDeg, rollDeg };
}

function getSteadyTilt({ motion, meanTilt }, previousTilt) {
	const hasChanged =
		previousTilt === null ||
		getTiltDifferenceDeg(meanTilt, previousTilt) >= STEADY_UPDATE_DEG;
	return motion === "steady" && hasChanged ? meanTilt : previousTilt;
}

/** What Level shows: the held reading if there is one, else the live one or null. */
export function selectShownTilt(state) {
	return state.held?.displayedTilt ?? state.displayedTilt;
}

/**
 * The live reading, never persisted. `signal` is "waiting", "live", "stale",
 * "implausible" or "unavailable"; the live tilts are null unless it is "live".
 */
export function createReadingStore() {
	let filter = createTiltFilter();
	let staleTimeoutId = null;
	let stoppedAtMs = Date.now();

	return createStore((set, get) => {
		function clearReading(signal) {
			filter = createTiltFilter();
			set({ ...NO_READING, signal });
		}

		function restartStaleTimeout() {
			clearTimeout(staleTimeoutId);
			staleTimeoutId = setTimeout(() => clearReading("stale"), STALE_TIMEOUT_MS);
		}

		return {
			...NO_READING,
			signal: "waiting",
			steadyTilt: null,
			/** `{ tilt, displayedTilt }` while Hold is on. */
			held: null,

			startReading() {
				if (Date.now() - stoppedAtMs > STEADY_EXPIRY_MS) set({ steadyTilt: null });
				restartStaleTimeout();
			},

			stopReading(signal = "waiting") {
				stoppedAtMs = Date.now();
				clearTimeout(staleTimeoutId);
				clearReading(signal);
			},

			addSample(deviceTilt, calibration) {
				const sampleTilt = applyCalibration(deviceTilt, calibration);
				if (![sampleTilt.pitchDeg, sampleTilt.rollDeg].every(Number.isFinite)) return;
				restartStaleTimeout();
				// Judged before averaging: +179° and −179° would average to level.
				if (!isPlausibleTilt(sampleTilt)) {
					clearReading("implausible");
					return;
				}
				const reading = filter.addSample(sampleTilt, performance.now());
				set({
					...reading,
					signal: "live",
					displayedTilt: getDisplayedTilt(reading.tilt, get().displayedTilt),
					steadyTilt: getSteadyTilt(reading, get().steadyTilt),
				});
			},

			toggleHold() {
				const { held, tilt, displayedTilt } = get();
				set({ held: held === null && tilt !== null ? { tilt, displayedTilt } : null });
			},

			clearMeasurement: () => set({ steadyTilt: null, held: null }),
		};
	});
}
