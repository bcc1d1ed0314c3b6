import { ServiceError } from "./ServiceError.js";

export const HOUR_MS = 3_600_000;
const HOUR_COUNT = 24;

const UNKNOWN_HOUR_VALUES = {
	tempC: null,
	precipMm: null,
	precipProbabilityPct: null,
	windMs: null,
	gustMs: null,
	condition: "unknown",
	isDay: null,
};

/** The starts of `hourCount` consecutive UTC hours, the first of which contains `nowMs`. */
export function listHourStartsMs(nowMs, hourCount) {
	const firstStartMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
	return Array.from({ length: hourCount }, (_, index) => firstStartMs + index * HOUR_MS);
}

/** The 24 entries from the hour that contains `nowMs`; an absent hour has null values. */
export function selectUpcomingHours(hourly, nowMs) {
	const hourStartsMs = listHourStartsMs(nowMs, HOUR_COUNT);
	const hours = hourStartsMs.map((ts) => hourly.find((hour) => hour.ts === ts));
	if (!hours.some(Boolean)) {
		throw new ServiceError("provider_error", {
			diagnostics: { reason: "no_upcoming_hours" },
		});
	}
	return hourStartsMs.map((ts, index) => hours[index] ?? { ts, ...UNKNOWN_HOUR_VALUES });
}
