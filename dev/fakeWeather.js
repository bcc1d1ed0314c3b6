import { HOUR_MS } from "../frontend/domain/weather.js";

const PLACES = [
	{
		geonameId: 1,
		placeName: "Lakeside",
		region: "England",
		country: "United Kingdom",
		timeZone: "Europe/London",
		tempC: 14.2,
	},
	{
		geonameId: 2,
		placeName: "Lakeside",
		region: "California",
		country: "United States",
		timeZone: "America/Los_Angeles",
		tempC: 27,
	},
	{
		geonameId: 3,
		placeName: "Bath",
		region: "England",
		country: "United Kingdom",
		timeZone: "Europe/London",
		tempC: 18,
	},
];

function createError(reason) {
	return Object.assign(new Error(`Simulated weather failure: ${reason}`), { reason });
}

function createWeatherRecord({ tempC, ...place }, alternatives) {
	const observation = { tempC, windMs: 3.1, gustMs: 5, condition: "cloudy", isDay: true };
	const startMs = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
	return {
		...place,
		lat: 54.3,
		lon: -2.9,
		alternatives,
		current: observation,
		hourly: Array.from({ length: 24 }, (_, index) => ({
			...observation,
			ts: startMs + index * HOUR_MS,
			precipMm: 0,
			precipProbabilityPct: 10,
		})),
		fetchedAt: new Date().toISOString(),
	};
}

/** Answers from fixed data, as the backend would. */
async function fetchFixedWeather({ place, geonameId }) {
	const matches = PLACES.filter(
		({ placeName }) => placeName.toLowerCase() === place.toLowerCase(),
	);
	const match = matches.find((entry) => entry.geonameId === geonameId) ?? matches[0];
	if (!match) throw createError("notFound");
	return createWeatherRecord(
		match,
		matches.filter((entry) => entry !== match),
	);
}

/**
 * A weather service with a controllable connection in front of `fetchUpstream`, which is
 * fixed data unless given. `behavior.delayMs` delays each reply, `behavior.errorReason`
 * fails it, and `behavior.transform` changes its body.
 */
export function createFakeWeather(fetchUpstream = fetchFixedWeather) {
	const behavior = { delayMs: 0, errorReason: null, transform: (body) => body };

	return {
		behavior,
		async fetchWeather(request) {
			const { delayMs, errorReason, transform } = behavior;
			if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
			if (errorReason) throw createError(errorReason);
			return transform(await fetchUpstream(request));
		},
		/** Empties the app's weather cache in `storage`, for its next launch. */
		clearCache: (storage) => storage.removeItem("weather"),
	};
}
