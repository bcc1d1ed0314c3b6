import { createListenerSet } from "../frontend/services/bluetooth/listenerSet.js";
import { UnsupportedSensorError } from "../frontend/services/bluetooth/unsupportedSensorError.js";
import { getGravityG } from "./witMotionEncoder.js";

export const FAKE_DEVICES = [
	{ id: "D4:22:CD:00:68:A1", name: "WT901BLE68", rssi: -52 },
	{ id: "D4:22:CD:00:67:B2", name: "WT901BLE67", rssi: -88 },
];

const SAMPLE_INTERVAL_MS = 100;
const ADVERTISING_INTERVAL_MS = 300;
const CONNECT_DELAY_MS = 300;
const DEFAULT_CONNECT_TIMEOUT_MS = 10_000;
const TEMP_C = 21;

/**
 * A sensor adapter without a radio; it emits `getTilt()` at 10 Hz. Modes:
 * - "normal"
 * - "silent": no data, and a connection attempt runs into its timeout
 * - "absent": as "silent", and a scan finds nothing
 * - "refusing": a new connection is refused; an open link continues
 * - "notSupported": a new connection finds no sensor service
 */
export function createFakeSensor({ getTilt }) {
	const availabilityListeners = createListenerSet();
	const dataListeners = createListenerSet();
	let mode = "normal";
	let availability = "ready";
	let batteryPct = 75;
	let hasRequestedAccess = false;
	let reportedAvailability = "unknown";
	/** The pending attempt: `{ timer, reject }`. */
	let attempt = null;
	let sampleTimer = null;

	const isResponding = () => mode !== "silent" && mode !== "absent";

	function reportAvailability() {
		if (!hasRequestedAccess || reportedAvailability === availability) return;
		reportedAvailability = availability;
		availabilityListeners.notifyListeners(availability);
	}

	function emitFrames() {
		if (!isResponding()) return;
		const { pitchDeg, rollDeg } = getTilt();
		const accelerationG = getGravityG({ pitchDeg, rollDeg });
		dataListeners.notifyListeners({ type: "temperature", tempC: TEMP_C });
		dataListeners.notifyListeners({ type: "battery", batteryPct });
		dataListeners.notifyListeners({ type: "motion", pitchDeg, rollDeg, accelerationG });
	}

	function scan({ onDevice }) {
		const timer = setInterval(() => {
			if (mode !== "absent") FAKE_DEVICES.forEach((device) => onDevice(device));
		}, ADVERTISING_INTERVAL_MS);
		return () => clearInterval(timer);
	}

	async function disconnect() {
		clearInterval(attempt?.timer);
		attempt?.reject(new Error("The connection attempt was cancelled."));
		attempt = null;
		clearInterval(sampleTimer);
		sampleTimer = null;
	}

	function getConnectError(sensorId) {
		if (mode === "notSupported") return new UnsupportedSensorError(sensorId);
		return mode === "normal" ? null : new Error(`Cannot connect in mode "${mode}".`);
	}

	function connect(sensorId, timeoutMs = DEFAULT_CONNECT_TIMEOUT_MS) {
		disconnect();
		return new Promise((resolve, reject) => {
			let elapsedMs = 0;
			const timer = setInterval(() => {
				elapsedMs += CONNECT_DELAY_MS;
				if (!isResponding() && elapsedMs < timeoutMs) return;
				clearInterval(timer);
				attempt = null;
				const error = getConnectError(sensorId);
				if (error) return reject(error);
				sampleTimer = setInterval(emitFrames, SAMPLE_INTERVAL_MS);
				return resolve();
			}, CONNECT_DELAY_MS);
			attempt = { timer, reject };
		});
	}

	async function requestAccess() {
		hasRequestedAccess = true;
		// An adapter never calls a listener from inside one of its methods.
		await Promise.resolve();
		reportAvailability();
	}

	return {
		requestAccess,
		refreshAvailability: async () => {},
		onAvailabilityChange: availabilityListeners.addListener,
		scan,
		connect,
		onData: dataListeners.addListener,
		// The fake's link ends only through silence or a change of availability.
		onDisconnect: () => () => {},
		disconnect,
		dispose: disconnect,

		setMode(nextMode) {
			mode = nextMode;
		},
		setAvailability(nextAvailability) {
			availability = nextAvailability;
			reportAvailability();
		},
		setBatteryPct(nextBatteryPct) {
			batteryPct = nextBatteryPct;
		},
		getUsage: () => ({ hasRequestedAccess, linkCount: sampleTimer === null ? 0 : 1 }),
	};
}
