import { BleManager } from "react-native-ble-plx";
import { createAvailabilityMonitor } from "./bleAvailability.js";
import { createBleLink } from "./bleLink.js";
import { startBleScan } from "./bleScan.js";
import { createListenerSet } from "./listenerSet.js";
import { createOperationScope, ignoreError } from "./operationScope.js";

const DEFAULT_CONNECT_TIMEOUT_MS = 10_000;
const CANCEL_TIMEOUT_MS = 2000;

/** The react-native-ble-plx implementation of the adapter interface in docs/sensor.md. */
export function createBleAdapter() {
	const availabilityListeners = createListenerSet();
	const dataListeners = createListenerSet();
	const disconnectListeners = createListenerSet();
	const scope = createOperationScope();
	let manager = null;
	let currentLink = null;
	let pendingCancellations = Promise.resolve();

	/** Constructing the manager shows the permission prompt on iOS. */
	function getManager() {
		manager ??= new BleManager();
		return manager;
	}

	const availabilityMonitor = createAvailabilityMonitor({
		getManager,
		onChange: availabilityListeners.notifyListeners,
	});

	/** The library rejects the cancellation when no connection exists. */
	function cancelConnection(sensorId) {
		const cancellation = scope
			.runWithTimeout(() => manager.cancelDeviceConnection(sensorId), CANCEL_TIMEOUT_MS)
			.catch(ignoreError);
		pendingCancellations = pendingCancellations.then(() => cancellation);
	}

	/** Resolves when the native connection is closed. Never rejects. */
	function disconnect() {
		if (currentLink) {
			const link = currentLink;
			currentLink = null;
			link.close();
			cancelConnection(link.sensorId);
		}
		return pendingCancellations;
	}

	async function connect(sensorId, timeoutMs = DEFAULT_CONNECT_TIMEOUT_MS) {
		const previousLinkClosed = disconnect();
		const link = createBleLink(getManager(), sensorId, {
			onFrame: dataListeners.notifyListeners,
			onDrop() {
				disconnect();
				disconnectListeners.notifyListeners();
			},
			onLateConnection() {
				// A newer link to the same device takes over the native connection.
				if (currentLink?.sensorId !== sensorId) cancelConnection(sensorId);
			},
		});
		currentLink = link;
		try {
			await previousLinkClosed;
			await link.open(timeoutMs);
		} catch (error) {
			if (currentLink === link) disconnect();
			throw error;
		}
	}

	function dispose() {
		disconnect();
		scope.close();
		availabilityMonitor.dispose();
		manager?.destroy().catch(ignoreError);
	}

	return {
		requestAccess: availabilityMonitor.requestAccess,
		refreshAvailability: availabilityMonitor.refreshAvailability,
		onAvailabilityChange: availabilityListeners.addListener,
		scan: (callbacks) => startBleScan(getManager(), callbacks),
		connect,
		onData: dataListeners.addListener,
		onDisconnect: disconnectListeners.addListener,
		disconnect,
		dispose,
	};
}
