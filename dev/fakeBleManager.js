import { fromByteArray, toByteArray } from "base64-js";
import { BleError, BleErrorCode, State } from "react-native-ble-plx";
import {
	encodeBatteryFrame,
	encodeMotionFrame,
	encodeTemperatureFrame,
} from "./witMotionEncoder.js";

// Repeated from the maker's documentation, so that a typo in the adapter fails a test.
const SERVICE_UUID = "0000ffe5-0000-1000-8000-00805f9a34fb";
const DATA_UUID = "0000ffe4-0000-1000-8000-00805f9a34fb";
const COMMAND_UUID = "0000ffe9-0000-1000-8000-00805f9a34fb";
const CONNECT_DELAY_MS = 150;
const FRAME_INTERVAL_MS = 250;

function createBleError(errorCode) {
	return new BleError({ errorCode }, {});
}

function createSubscription(entries, entry) {
	entries.add(entry);
	return { remove: () => void entries.delete(entry) };
}

/**
 * A stand-in for react-native-ble-plx's BleManager with WitMotion sensors behind it.
 * `manager` is the library's interface; tests change `sensor` to alter its behavior.
 */
export function createFakeBleManager() {
	const sensor = {
		/** False: attempts stay pending until their timeout, and no frame is sent. */
		isResponding: true,
		connectErrorCode: null,
		hasService: true,
		/** Streamed repeatedly; null for no stream. */
		frame: encodeMotionFrame({ pitchDeg: 1, rollDeg: -2 }),
		tempC: 21,
		batteryVolts: 3.9,
	};
	const stateListeners = new Set();
	const scanListeners = new Set();
	const disconnectListeners = new Set();
	const monitors = new Set();
	/** By device id: `{ timer, reject }`; `reject` is null once connected. */
	const connections = new Map();
	const commands = [];
	let state = State.PoweredOn;

	function sendBytes(bytes) {
		if (!sensor.isResponding) return;
		monitors.forEach(({ listener }) => listener(null, { value: fromByteArray(bytes) }));
	}

	function endMonitors(deviceId, errorCode) {
		for (const monitor of monitors) {
			if (monitor.deviceId !== deviceId) continue;
			monitors.delete(monitor);
			monitor.listener(createBleError(errorCode), null);
		}
	}

	/** Like the library, reports a disconnection for cancelled and failed attempts too. */
	function closeConnection(deviceId, errorCode) {
		const { timer, reject } = connections.get(deviceId);
		connections.delete(deviceId);
		clearInterval(timer);
		reject?.(createBleError(errorCode));
		endMonitors(deviceId, errorCode);
		for (const entry of disconnectListeners) {
			if (entry.deviceId === deviceId) entry.listener(null, { id: deviceId });
		}
	}

	function dropConnections(errorCode = BleErrorCode.DeviceDisconnected) {
		[...connections.keys()].forEach((deviceId) => closeConnection(deviceId, errorCode));
	}

	function assertConnected(deviceId) {
		if (connections.get(deviceId)?.reject !== null) {
			throw createBleError(BleErrorCode.DeviceNotConnected);
		}
	}

	async function connectToDevice(deviceId, { timeout }) {
		if (state !== State.PoweredOn) throw createBleError(BleErrorCode.BluetoothPoweredOff);
		if (connections.has(deviceId))
			throw createBleError(BleErrorCode.DeviceAlreadyConnected);
		const { isResponding, connectErrorCode } = sensor;
		const errorCode = isResponding ? connectErrorCode : BleErrorCode.OperationTimedOut;
		return new Promise((resolve, reject) => {
			function finishAttempt() {
				if (errorCode !== null) return closeConnection(deviceId, errorCode);
				const sendFrame = () => sensor.frame && sendBytes(sensor.frame);
				const timer = setInterval(sendFrame, FRAME_INTERVAL_MS);
				connections.set(deviceId, { timer, reject: null });
				return resolve({ id: deviceId });
			}
			const timer = setTimeout(finishAttempt, isResponding ? CONNECT_DELAY_MS : timeout);
			connections.set(deviceId, { timer, reject });
		});
	}

	const manager = {
		connectToDevice,
		onStateChange(listener, shouldEmitCurrentState) {
			if (shouldEmitCurrentState) {
				Promise.resolve().then(() => stateListeners.has(listener) && listener(state));
			}
			return createSubscription(stateListeners, listener);
		},
		async startDeviceScan(_uuids, _options, listener) {
			scanListeners.add(listener);
		},
		async stopDeviceScan() {
			// Like the library, removes only the most recent listener.
			scanListeners.delete([...scanListeners].pop());
		},
		async cancelDeviceConnection(deviceId) {
			if (!connections.has(deviceId))
				throw createBleError(BleErrorCode.DeviceNotConnected);
			closeConnection(deviceId, BleErrorCode.OperationCancelled);
		},
		onDeviceDisconnected: (deviceId, listener) =>
			createSubscription(disconnectListeners, { deviceId, listener }),
		discoverAllServicesAndCharacteristicsForDevice: async (id) => assertConnected(id),
		async characteristicsForDevice(deviceId, serviceUuid) {
			assertConnected(deviceId);
			if (!sensor.hasService || serviceUuid !== SERVICE_UUID) {
				throw createBleError(BleErrorCode.ServiceNotFound);
			}
			return [{ uuid: DATA_UUID }, { uuid: COMMAND_UUID }];
		},
		monitorCharacteristicForDevice(deviceId, _serviceUuid, uuid, listener) {
			if (uuid === DATA_UUID) monitors.add({ deviceId, listener });
			return { remove: () => endMonitors(deviceId, BleErrorCode.OperationCancelled) };
		},
		async writeCharacteristicWithResponseForDevice(deviceId, _serviceUuid, uuid, value) {
			assertConnected(deviceId);
			if (uuid !== COMMAND_UUID)
				throw createBleError(BleErrorCode.CharacteristicNotFound);
			const command = Buffer.from(toByteArray(value)).toString("hex");
			commands.push(command);
			if (command === "ffaa274000") sendBytes(encodeTemperatureFrame(sensor.tempC));
			if (command === "ffaa276400") sendBytes(encodeBatteryFrame(sensor.batteryVolts));
		},
		// Releases nothing, so that tests see what the adapter left behind.
		destroy: async () => {},
	};

	return {
		manager,
		sensor,
		/** Every command written, in hexadecimal. */
		commands,
		sendBytes,
		dropConnections,
		failMonitor: endMonitors,
		setState(nextState) {
			state = nextState;
			stateListeners.forEach((listener) => listener(state));
			if (state !== State.PoweredOn) dropConnections(BleErrorCode.BluetoothPoweredOff);
		},
		advertiseDevice: (device) =>
			scanListeners.forEach((listener) => listener(null, device)),
		failScan: (errorCode) =>
			scanListeners.forEach((listener) => listener(createBleError(errorCode), null)),
		/** `linkCount` includes pending attempts. */
		getUsage: () => ({
			linkCount: connections.size,
			scanCount: scanListeners.size,
			linkSubscriptionCount: monitors.size + disconnectListeners.size,
			stateSubscriptionCount: stateListeners.size,
		}),
	};
}
