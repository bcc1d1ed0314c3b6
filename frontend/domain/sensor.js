import { z } from "zod";

const LOW_BATTERY_PCT = 15;

/** The lower RSSI bound of each signal strength, strongest first. */
const SIGNAL_STRENGTHS = [
	{ name: "strong", minRssi: -65 },
	{ name: "fair", minRssi: -80 },
];

export const sensorListSchema = z.array(
	z.object({
		id: z.string().min(1),
		name: z.string(),
		lastConnectedAt: z.iso.datetime(),
		isLastUsed: z.boolean(),
	}),
);

export function isBatteryLow(batteryPct) {
	return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

export function getSignalStrength(rssi) {
	return SIGNAL_STRENGTHS.find(({ minRssi }) => rssi >= minRssi)?.name ?? "weak";
}

/** Whether Bluetooth itself prevents scanning and connecting. */
export function isBluetoothBlocked(availability) {
	return availability !== "ready" && availability !== "unknown";
}
