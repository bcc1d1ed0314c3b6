import { HOUR_MS } from "../../frontend/domain/weather.js";

/** The example response of the specification, which has none of the optional fields. */
export const MINIMAL_WEATHER = {
	placeName: "Lakeside",
	lat: 54.3,
	lon: -2.9,
	current: { tempC: 14.2, windMs: 3.1, condition: "cloudy" },
	hourly: [{ ts: 1718000000000, tempC: 14, precipMm: 0 }],
	fetchedAt: "2024-06-10T09:00:00Z",
};

const MILD_HOUR = {
	tempC: 14,
	windMs: 3,
	gustMs: 5,
	isDay: true,
	condition: "cloudy",
	precipMm: 0,
	precipProbabilityPct: 10,
};

/** Consecutive mild hours from timestamp 0, one for each entry of `overrides`. */
export function createHours(overrides) {
	return overrides.map((fields, index) => ({
		...MILD_HOUR,
		ts: index * HOUR_MS,
		...fields,
	}));
}
