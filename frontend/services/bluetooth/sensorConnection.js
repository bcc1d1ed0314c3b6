import { createLinkSupervisor } from "./linkSupervisor.js";
import { createListenerSet } from "./listenerSet.js";
import { createSensorScanner } from "./sensorScanner.js";

const INITIAL_STATE = Object.freeze({
	status: "disconnected",
	sensorId: null,
	isScanning: false,
	devices: [],
	availability: "unknown",
	error: null,
	tempC: null,
	batteryPct: null,
});

/** The status is "scanning" only while no link exists or is being sought. */
function createSnapshot(fields) {
	const isOnlyScanning = fields.isScanning && fields.status === "disconnected";
	return Object.freeze({
		...fields,
		status: isOnlyScanning ? "scanning" : fields.status,
	});
}

/**
 * The sensor's connection state machine. docs/sensor.md describes its states and the
 * interface that `adapter` implements.
 */
export function createSensorConnection(adapter) {
	const stateListeners = createListenerSet();
	const sampleListeners = createListenerSet();
	let fields = INITIAL_STATE;
	let state = INITIAL_STATE;
	let isBatching = false;
	let isDisposed = false;

	function publishState() {
		const snapshot = createSnapshot(fields);
		if (Object.keys(state).every((key) => state[key] === snapshot[key])) return;
		state = snapshot;
		stateListeners.notifyListeners();
	}

	function updateFields(changes) {
		fields = { ...fields, ...changes };
		if (!isBatching) publishState();
	}

	/** Runs `action` and publishes all its changes as one snapshot. */
	function runBatch(action) {
		if (isDisposed) return undefined;
		isBatching = true;
		try {
			return action();
		} finally {
			isBatching = false;
			publishState();
		}
	}

	const callbacks = {
		getAvailability: () => fields.availability,
		onChange: updateFields,
	};
	const scanner = createSensorScanner(adapter, callbacks);
	const supervisor = createLinkSupervisor(adapter, {
		...callbacks,
		onSample: sampleListeners.notifyListeners,
	});

	const unsubscribeFromAvailability = adapter.onAvailabilityChange((availability) =>
		runBatch(() => {
			updateFields({ availability });
			scanner.handleAvailabilityChange(availability);
			supervisor.handleAvailabilityChange(availability);
		}),
	);

	async function pair(sensorId) {
		if (isDisposed) return false;
		return runBatch(() => {
			// A running scan slows down connection setup on Android.
			scanner.stopScan();
			return supervisor.pair(sensorId);
		});
	}

	function dispose() {
		if (isDisposed) return;
		stateListeners.clearListeners();
		sampleListeners.clearListeners();
		unsubscribeFromAvailability();
		scanner.stopScan();
		supervisor.disconnect();
		adapter.dispose();
		isDisposed = true;
	}

	return {
		getState: () => state,
		// Reads `state` per listener, since an earlier listener can change it.
		subscribe: (listener) => stateListeners.addListener(() => listener(state)),
		subscribeToSamples: sampleListeners.addListener,
		startScan: () => runBatch(scanner.startScan),
		stopScan: () => runBatch(scanner.stopScan),
		pair,
		reconnect: (sensorId) => runBatch(() => supervisor.reconnect(sensorId)),
		refreshAvailability: () => adapter.refreshAvailability(),
		disconnect: () => runBatch(supervisor.disconnect),
		dispose,
	};
}
