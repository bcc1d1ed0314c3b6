import { getBatteryLevelAsync } from "expo-battery";

const POLL_INTERVAL_MS = 60_000;

/** Returns null when the level is unknown, which the library reports as -1. */
async function readBatteryPct() {
	const level = await getBatteryLevelAsync().catch(() => -1);
	return level >= 0 ? Math.round(level * 100) : null;
}

/** Polls, because Android's level listener fires only on low and okay transitions. */
export function createBatteryService() {
	return {
		subscribe(listener) {
			let isSubscribed = true;

			async function pollBattery() {
				const batteryPct = await readBatteryPct();
				if (isSubscribed) listener(batteryPct);
			}

			pollBattery();
			const intervalId = setInterval(pollBattery, POLL_INTERVAL_MS);
			return () => {
				isSubscribed = false;
				clearInterval(intervalId);
			};
		},
	};
}
