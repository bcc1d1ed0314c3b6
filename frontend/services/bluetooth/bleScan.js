import { BleErrorCode, ScanMode } from "react-native-ble-plx";
import { ignoreError } from "./operationScope.js";
import { isSensorAdvertisement } from "./witMotionProtocol.js";

const DEFAULT_SENSOR_NAME = "WitMotion";
/** A state change accompanies these errors and is reported as the availability. */
const RADIO_ERROR_CODES = [
	BleErrorCode.BluetoothPoweredOff,
	BleErrorCode.BluetoothResetting,
];

/** iOS reports an RSSI of 127 when it has no measurement. */
function hasValidRssi({ rssi }) {
	return rssi < 0;
}

/** Reports advertising sensors until the returned function is called. */
export function startBleScan(manager, { onDevice, onError }) {
	let isStopped = false;

	function handleError(error) {
		if (!isStopped && !RADIO_ERROR_CODES.includes(error.errorCode)) onError(error);
	}

	function handleDevice(device) {
		// On iOS `name` can be a cached value; `localName` is the advertised one.
		const name = device.localName ?? device.name;
		const isSensor = isSensorAdvertisement({ name, serviceUUIDs: device.serviceUUIDs });
		if (isStopped || !isSensor || !hasValidRssi(device)) return;
		onDevice({ id: device.id, name: name ?? DEFAULT_SENSOR_NAME, rssi: device.rssi });
	}

	manager
		.startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) =>
			error ? handleError(error) : handleDevice(device),
		)
		.catch(handleError);

	return function stopScan() {
		isStopped = true;
		manager.stopDeviceScan().catch(ignoreError);
	};
}
