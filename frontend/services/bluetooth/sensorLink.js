import { isValidMotionFrame } from "./sampleValidation.js";
import { UnsupportedSensorError } from "./unsupportedSensorError.js";

export const SILENCE_TIMEOUT_MS = 3000;
/** Longer than the silence timeout: the sensor's angles can take 3 s to converge. */
const FIRST_SAMPLE_TIMEOUT_MS = 6000;

/**
 * One connection attempt and, once it succeeds, its stream of valid samples.
 *
 * `onLive({ tempC, batteryPct })` runs before the first valid sample and on later
 * telemetry. `onFailure("refused" | "notSupported")` runs at most once, after the link
 * has closed itself. No callback runs after `close()`.
 */
export function openSensorLink(adapter, options) {
	const { sensorId, connectTimeoutMs, onLive, onSample, onFailure } = options;
	let isClosed = false;
	let isLive = false;
	let telemetry = { tempC: null, batteryPct: null };
	let timer;

	function close() {
		if (isClosed) return;
		isClosed = true;
		clearTimeout(timer);
		unsubscribeFromData();
		unsubscribeFromDisconnect();
		adapter.disconnect();
	}

	function handleFailure(reason) {
		if (isClosed) return;
		close();
		onFailure(reason);
	}

	function restartTimeout(timeoutMs, reason) {
		clearTimeout(timer);
		timer = setTimeout(() => handleFailure(reason), timeoutMs);
	}

	function handleMotionFrame(frame) {
		if (!isValidMotionFrame(frame)) return;
		restartTimeout(SILENCE_TIMEOUT_MS, "refused");
		if (!isLive) {
			isLive = true;
			onLive(telemetry);
		}
		// A state listener can close the link from inside onLive.
		if (!isClosed) onSample({ pitchDeg: frame.pitchDeg, rollDeg: frame.rollDeg });
	}

	function handleTelemetryFrame({ type, ...values }) {
		telemetry = { ...telemetry, ...values };
		if (isLive) onLive(telemetry);
	}

	const unsubscribeFromData = adapter.onData((frame) =>
		frame.type === "motion" ? handleMotionFrame(frame) : handleTelemetryFrame(frame),
	);
	const unsubscribeFromDisconnect = adapter.onDisconnect(() => handleFailure("refused"));

	adapter.connect(sensorId, connectTimeoutMs).then(
		() => {
			if (!isClosed && !isLive) restartTimeout(FIRST_SAMPLE_TIMEOUT_MS, "notSupported");
		},
		(error) =>
			handleFailure(error instanceof UnsupportedSensorError ? "notSupported" : "refused"),
	);

	return { close };
}
