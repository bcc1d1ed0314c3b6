import { useEffect, useRef, useState } from "react";
import { measureOffset } from "../domain/calibration.js";
import { getMeanTilt } from "../domain/tilt.js";
import { useStores } from "./useStores.js";

/** Lets the tap's jolt leave the 0.5 s average and the 1 s steadiness window. */
const MEASURING_DURATION_MS = 2000;

const INITIAL_PROGRESS = { isMeasuring: false, refusal: null, firstTilt: null };

/**
 * Measures offsets by `method`, "zero" or "twoStep", and passes them to `onComplete`.
 * `stage` names the next measurement: "zero", "first" or "second".
 */
export function useCalibrationProcedure({ source, calibration, method, onComplete }) {
	const { readingStore } = useStores();
	const [{ isMeasuring, refusal, firstTilt }, setProgress] = useState(INITIAL_PROGRESS);
	const timeoutIdRef = useRef(null);
	const twoStepStage = firstTilt === null ? "first" : "second";
	const stage = method === "zero" ? "zero" : twoStepStage;

	// A measurement in progress is void once the source, direction or method changes.
	useEffect(
		() => () => {
			clearTimeout(timeoutIdRef.current);
			setProgress(INITIAL_PROGRESS);
		},
		[source, calibration, method],
	);

	function finishMeasuring() {
		const result = measureOffset(readingStore.getState(), calibration);
		if (result.refusal) {
			setProgress({ ...INITIAL_PROGRESS, firstTilt, refusal: result.refusal });
		} else if (stage === "first") {
			setProgress({ ...INITIAL_PROGRESS, firstTilt: result.tilt });
		} else {
			setProgress(INITIAL_PROGRESS);
			// Half a turn reverses the surface's slope, so the mean is the device's own error.
			onComplete(
				stage === "second" ? getMeanTilt([firstTilt, result.tilt]) : result.tilt,
			);
		}
	}

	function startMeasuring() {
		setProgress({ ...INITIAL_PROGRESS, firstTilt, isMeasuring: true });
		timeoutIdRef.current = setTimeout(finishMeasuring, MEASURING_DURATION_MS);
	}

	return { stage, isMeasuring, refusal, startMeasuring };
}
