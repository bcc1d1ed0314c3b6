import { createStore } from "zustand/vanilla";
import { applyCalibration } from "../domain/calibration.js";
import {
	getDisplayedAngleDeg,
	getTiltDifferenceDeg,
	isFiniteTilt,
	isPlausibleTilt,
} from "../domain/tilt.js";
import { createTiltFilter } from "../domain/tiltFilter.js";

const STALE_TIMEOUT_MS = 1000;
/** A smaller drift of the steady reading does not trigger a new plan. */
const STEADY_UPDATE_DEG = 0.04;
/** After this long without samples, the vehicle may be on another pitch. */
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

/**
 * The first samples of a movement shift `meanTilt` while `motion` is still "steady", so
 * `delayedTilt` must confirm a change.
 */
function getSteadyTilt({ motion, meanTilt, delayedTilt }, previousTilt) {
	const hasChanged =
		previousTilt === null ||
		[meanTilt, delayedTilt].every(
			(tilt) => getTiltDifferenceDeg(tilt, previousTilt) >= STEADY_UPDATE_DEG,
		);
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
	let lastSampleAtMs = Date.now();

	return createStore((set, get) => {
		function clearReading(signal) {
			filter = createTiltFilter();
			set({ ...NO_READING, signal });
		}

		function expireSteadyTilt() {
			if (Date.now() - lastSampleAtMs >= STEADY_EXPIRY_MS) set({ steadyTilt: null });
		}

		/** Repeats while the source is silent, so that the steady reading expires too. */
		function handleStaleTimeout() {
			restartStaleTimeout();
			if (get().signal !== "stale") clearReading("stale");
			expireSteadyTilt();
		}

		function restartStaleTimeout() {
			clearTimeout(staleTimeoutId);
			staleTimeoutId = setTimeout(handleStaleTimeout, STALE_TIMEOUT_MS);
		}

		return {
			...NO_READING,
			signal: "waiting",
			steadyTilt: null,
			/** `{ tilt, displayedTilt }` while Hold is on. */
			held: null,

			startReading() {
				expireSteadyTilt();
				restartStaleTimeout();
			},

			stopReading(signal = "waiting") {
				clearTimeout(staleTimeoutId);
				clearReading(signal);
			},

			addSample(deviceTilt, calibration) {
				if (!isFiniteTilt(deviceTilt)) return;
				const sampleTilt = applyCalibration(deviceTilt, calibration);
				lastSampleAtMs = Date.now();
				restartStaleTimeout();
				// Judged before averaging: +179° and −179° would average to level.
				if (!isPlausibleTilt(sampleTilt)) {
					clearReading("implausible");
					return;
				}
				const reading = filter.addSample(sampleTilt, performance.now());
				if (reading === null) return;
				const { tilt, meanTilt, motion } = reading;
				set({
					tilt,
					meanTilt,
					motion,
					signal: "live",
					displayedTilt: getDisplayedTilt(tilt, get().displayedTilt),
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
