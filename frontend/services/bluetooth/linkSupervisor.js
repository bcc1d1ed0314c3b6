import { openSensorLink, SILENCE_TIMEOUT_MS } from "./sensorLink.js";

const RETRY_INTERVAL_MS = 5000;
/** Below the retry interval, so an unanswered attempt ends before the next is due. */
const RECONNECT_TIMEOUT_MS = 4000;
const PAIR_TIMEOUT_MS = 10_000;

const NO_TELEMETRY = { tempC: null, batteryPct: null };

/**
 * Decides which sensor to connect to and when, and holds at most one link.
 * `onChange` receives the fields of the connection state that changed.
 */
export function createLinkSupervisor(adapter, { getAvailability, onChange, onSample }) {
	/** The sensor whose link is kept alive. */
	let knownSensorId = null;
	/** The user-initiated attempt in progress: `{ sensorId, resolve }`. */
	let pairing = null;
	let failedPairingSensorId = null;
	let link = null;
	let isLive = false;
	let availabilityTimer = null;
	let retryTimer = null;

	function closeLink() {
		clearTimeout(availabilityTimer);
		link?.close();
		link = null;
		isLive = false;
	}

	function stopRetries() {
		clearInterval(retryTimer);
		retryTimer = null;
	}

	function settlePairing(isPaired) {
		pairing?.resolve(isPaired);
		pairing = null;
	}

	function cancelAttempts() {
		closeLink();
		stopRetries();
		settlePairing(false);
	}

	function handleLive(sensorId, telemetry) {
		isLive = true;
		knownSensorId = sensorId;
		stopRetries();
		settlePairing(true);
		const changes = { status: "connected", sensorId, ...telemetry };
		if (sensorId === failedPairingSensorId) {
			failedPairingSensorId = null;
			changes.error = null;
		}
		onChange(changes);
	}

	/** After a failed pairing, the previously known sensor resumes its retries. */
	function handleFailure(reason) {
		closeLink();
		const status = knownSensorId === null ? "disconnected" : "lost";
		const changes = { status, sensorId: knownSensorId, ...NO_TELEMETRY };
		if (pairing) {
			failedPairingSensorId = pairing.sensorId;
			changes.error = reason;
			settlePairing(false);
		}
		if (knownSensorId !== null) {
			retryTimer ??= setInterval(connectIfIdle, RETRY_INTERVAL_MS);
		}
		onChange(changes);
	}

	function connectIfIdle() {
		const sensorId = pairing?.sensorId ?? knownSensorId;
		if (sensorId === null || link || getAvailability() !== "ready") return;
		clearTimeout(availabilityTimer);
		link = openSensorLink(adapter, {
			sensorId,
			connectTimeoutMs: pairing ? PAIR_TIMEOUT_MS : RECONNECT_TIMEOUT_MS,
			onLive: (telemetry) => handleLive(sensorId, telemetry),
			onSample,
			onFailure: handleFailure,
		});
		onChange({ status: "connecting", sensorId });
	}

	/** Connects now, or waits up to `timeoutMs` while the availability is unknown. */
	function startFirstAttempt(timeoutMs) {
		const availability = getAvailability();
		if (availability === "ready") connectIfIdle();
		else if (availability !== "unknown") handleFailure("refused");
		else availabilityTimer = setTimeout(() => handleFailure("refused"), timeoutMs);
	}

	function pair(sensorId) {
		if (isLive && sensorId === knownSensorId) {
			onChange({ error: null });
			return Promise.resolve(true);
		}
		cancelAttempts();
		return new Promise((resolve) => {
			const request = { sensorId, resolve };
			pairing = request;
			onChange({ status: "connecting", sensorId, error: null, ...NO_TELEMETRY });
			adapter.requestAccess().then(() => {
				if (pairing === request) startFirstAttempt(PAIR_TIMEOUT_MS);
			});
		});
	}

	function reconnect(sensorId) {
		if (sensorId === knownSensorId && !pairing) return;
		cancelAttempts();
		knownSensorId = sensorId;
		onChange({ status: "connecting", sensorId, ...NO_TELEMETRY });
		startFirstAttempt(SILENCE_TIMEOUT_MS);
		adapter.requestAccess();
	}

	function disconnect() {
		cancelAttempts();
		knownSensorId = null;
		onChange({ status: "disconnected", sensorId: null, error: null, ...NO_TELEMETRY });
	}

	function handleAvailabilityChange(availability) {
		if (availability === "ready") connectIfIdle();
		else if (link || availability !== "unknown") handleFailure("refused");
	}

	return { pair, reconnect, disconnect, handleAvailabilityChange };
}
