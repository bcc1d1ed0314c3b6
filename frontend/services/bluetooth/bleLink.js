import { fromByteArray, toByteArray } from "base64-js";
import { BleErrorCode } from "react-native-ble-plx";
import { createOperationScope, ignoreError } from "./operationScope.js";
import { UnsupportedSensorError } from "./unsupportedSensorError.js";
import { decodeFrames } from "./witMotionDecoder.js";
import {
	COMMAND_CHARACTERISTIC_UUID,
	DATA_CHARACTERISTIC_UUID,
	POLL_COMMANDS,
	SERVICE_UUID,
	SETUP_COMMANDS,
} from "./witMotionProtocol.js";

const DISCOVERY_TIMEOUT_MS = 8000;
const WRITE_TIMEOUT_MS = 2000;
/** The sensor needs 100 ms between commands, and about as long to answer a read. */
const COMMAND_GAP_MS = 200;
const POLL_INTERVAL_MS = 30_000;

/**
 * The GATT session with one WitMotion sensor. `close()` ends its operations and
 * subscriptions; the caller cancels the native connection. `onLateConnection` runs when
 * the native connection succeeds after `close()`.
 */
export function createBleLink(manager, sensorId, { onFrame, onDrop, onLateConnection }) {
	const scope = createOperationScope();
	let subscriptions = [];
	let bufferedBytes = new Uint8Array(0);

	async function connectDevice(timeoutMs) {
		await manager.connectToDevice(sensorId, { timeout: timeoutMs });
		if (scope.isClosed()) onLateConnection();
	}

	async function verifyCharacteristics() {
		const characteristics = await manager
			.characteristicsForDevice(sensorId, SERVICE_UUID)
			.catch((error) => {
				if (error.errorCode === BleErrorCode.ServiceNotFound) return [];
				throw error;
			});
		const uuids = characteristics.map(({ uuid }) => uuid);
		const requiredUuids = [DATA_CHARACTERISTIC_UUID, COMMAND_CHARACTERISTIC_UUID];
		if (!requiredUuids.every((uuid) => uuids.includes(uuid))) {
			throw new UnsupportedSensorError(sensorId);
		}
	}

	function handleDrop() {
		if (!scope.isClosed()) onDrop();
	}

	function handleNotification(error, characteristic) {
		// Any error ends the library's monitor, so no further data would arrive.
		if (error) handleDrop();
		if (scope.isClosed() || !characteristic?.value) return;
		const { frames, remainingBytes } = decodeFrames(
			Uint8Array.of(...bufferedBytes, ...toByteArray(characteristic.value)),
		);
		bufferedBytes = remainingBytes;
		for (const frame of frames) {
			if (!scope.isClosed()) onFrame(frame);
		}
	}

	/** A failed write is not fatal: the sensor keeps streaming at its previous rate. */
	async function sendCommands(commands) {
		for (const command of commands) {
			await scope.waitForDelay(COMMAND_GAP_MS);
			const writeCommand = () =>
				manager.writeCharacteristicWithResponseForDevice(
					sensorId,
					SERVICE_UUID,
					COMMAND_CHARACTERISTIC_UUID,
					fromByteArray(command),
				);
			await scope.runWithTimeout(writeCommand, WRITE_TIMEOUT_MS).catch(ignoreError);
		}
	}

	/** Rejects when the scope closes. */
	async function configureAndPoll() {
		await sendCommands(SETUP_COMMANDS);
		while (!scope.isClosed()) {
			await sendCommands(POLL_COMMANDS);
			await scope.waitForDelay(POLL_INTERVAL_MS);
		}
	}

	async function open(timeoutMs) {
		await scope.runWithTimeout(() => connectDevice(timeoutMs), timeoutMs);
		await scope.runWithTimeout(
			() => manager.discoverAllServicesAndCharacteristicsForDevice(sensorId),
			DISCOVERY_TIMEOUT_MS,
		);
		await scope.runWithTimeout(verifyCharacteristics, DISCOVERY_TIMEOUT_MS);
		if (scope.isClosed())
			throw new Error(`The link to ${sensorId} closed while opening.`);

		// Subscribed only now: the library also reports a disconnection for the
		// cancellation of a previous link to the same device.
		subscriptions = [
			manager.onDeviceDisconnected(sensorId, handleDrop),
			manager.monitorCharacteristicForDevice(
				sensorId,
				SERVICE_UUID,
				DATA_CHARACTERISTIC_UUID,
				handleNotification,
			),
		];
		configureAndPoll().catch(ignoreError);
	}

	function close() {
		scope.close();
		subscriptions.forEach((subscription) => subscription.remove());
	}

	return { sensorId, open, close };
}
