const SCAN_DURATION_MS = 10_000;
/** Android reports every advertisement; smaller RSSI changes are noise. */
const MIN_RSSI_CHANGE_DB = 5;

/**
 * Runs a requested scan as soon as Bluetooth is ready. Devices stay in discovery order,
 * so that a row does not move while the user taps it.
 * `onChange` receives the fields of the connection state that changed.
 */
export function createSensorScanner(adapter, { getAvailability, onChange }) {
	let isRequested = false;
	/** The running scan: `{ stopAdapterScan, timer }`. */
	let activeScan = null;
	let devices = [];

	function endActiveScan() {
		if (!activeScan) return;
		clearTimeout(activeScan.timer);
		activeScan.stopAdapterScan();
		activeScan = null;
	}

	function clearDevices() {
		if (devices.length === 0) return;
		devices = [];
		onChange({ devices });
	}

	function handleDevice(device) {
		const listedDevice = devices.find(({ id }) => id === device.id);
		if (!listedDevice) {
			devices = [...devices, device];
		} else if (Math.abs(listedDevice.rssi - device.rssi) >= MIN_RSSI_CHANGE_DB) {
			devices = devices.map((entry) => (entry === listedDevice ? device : entry));
		}
		onChange({ devices });
	}

	function handleError() {
		isRequested = false;
		endActiveScan();
		onChange({ isScanning: false, error: "scanFailed" });
	}

	function scanIfRequested() {
		if (!isRequested || activeScan || getAvailability() !== "ready") return;
		clearDevices();
		activeScan = {
			stopAdapterScan: adapter.scan({ onDevice: handleDevice, onError: handleError }),
			timer: setTimeout(stopScan, SCAN_DURATION_MS),
		};
		onChange({ isScanning: true });
	}

	function startScan() {
		isRequested = true;
		onChange({ error: null });
		scanIfRequested();
		adapter.requestAccess();
	}

	function stopScan() {
		isRequested = false;
		endActiveScan();
		onChange({ isScanning: false });
	}

	function handleAvailabilityChange(availability) {
		if (availability === "ready") {
			scanIfRequested();
			return;
		}
		endActiveScan();
		clearDevices();
		onChange({ isScanning: false });
	}

	return { startScan, stopScan, handleAvailabilityChange };
}
