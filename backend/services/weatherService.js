import { LRUCache } from "lru-cache";
import { HOUR_MS, selectUpcomingHours } from "./forecastHours.js";
import { resolvePlaceName } from "./placeSearch.js";
import { ServiceError } from "./ServiceError.js";

/** Below the app's 8 s timeout, so that the app receives the error code. */
export const REQUEST_TIMEOUT_MS = 7000;
export const CACHE_CAPACITY = 2000;
const FORECAST_TTL_MS = 10 * 60_000;
const PLACE_TTL_MS = 24 * HOUR_MS;
const MAX_ALTERNATIVE_COUNT = 8;

/** Concurrent `fetch` calls for a key share one `loadValue` call. No rejection is cached. */
function createCache(ttlMs, loadValue) {
	return new LRUCache({
		max: CACHE_CAPACITY,
		ttl: ttlMs,
		// Entries expire by the clock that `fetchedAt` and `hourly` use.
		perf: Date,
		// Evicting a pending entry must not reject the requests that await it.
		ignoreFetchAbort: true,
		fetchMethod: (key, staleValue, { context }) => loadValue(context),
	});
}

/** Does not cancel the work behind `promise`, whose result still reaches the caches. */
function enforceRequestTimeout(promise) {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(
			() => reject(new ServiceError("provider_timeout")),
			REQUEST_TIMEOUT_MS,
		);
		promise.then(resolve, reject).finally(() => clearTimeout(timer));
	});
}

function listAlternatives(matches, selectedPlace) {
	return matches
		.filter((match) => match.geonameId !== selectedPlace.geonameId)
		.slice(0, MAX_ALTERNATIVE_COUNT)
		.map(({ geonameId, placeName, district, region, country }) => ({
			geonameId,
			placeName,
			district,
			region,
			country,
		}));
}

export function createWeatherService(provider) {
	const searchCache = createCache(PLACE_TTL_MS, async (search) => {
		const matches = await resolvePlaceName(provider, search);
		return matches.slice(0, MAX_ALTERNATIVE_COUNT + 1);
	});
	const placeCache = createCache(PLACE_TTL_MS, async (lookup) => ({
		place: await provider.fetchPlace(lookup),
	}));
	const forecastCache = createCache(FORECAST_TTL_MS, async ({ lat, lon }) => ({
		...(await provider.fetchForecast({ lat, lon })),
		fetchedAt: new Date().toISOString(),
	}));

	function findMatches(text, language) {
		const key = `${language}:${text.toLowerCase()}`;
		return searchCache.fetch(key, { context: { text, language } });
	}

	async function selectPlace(matches, geonameId, language) {
		if (!geonameId) return matches[0];
		const match = matches.find((place) => place.geonameId === geonameId);
		if (match) return match;

		// Text that was saved in one language need not match the place in another.
		const key = `${language}:${geonameId}`;
		const { place } = await placeCache.fetch(key, { context: { geonameId, language } });
		return place;
	}

	async function loadPitchWeather({ place: text, geonameId, language }) {
		const matches = text ? await findMatches(text, language) : [];
		const place = await selectPlace(matches, geonameId, language);
		if (!place) throw new ServiceError("place_not_found");

		const forecast = await forecastCache.fetch(place.geonameId, { context: place });
		return {
			placeName: place.placeName,
			lat: place.lat,
			lon: place.lon,
			geonameId: place.geonameId,
			region: place.region,
			country: place.country,
			timeZone: place.timeZone,
			alternatives: listAlternatives(matches, place),
			current: forecast.current,
			hourly: selectUpcomingHours(forecast.hourly, Date.now()),
			fetchedAt: forecast.fetchedAt,
		};
	}

	return {
		/** `query` is `{ place, geonameId, language }`, with `place`, `geonameId` or both. */
		getPitchWeather: (query) => enforceRequestTimeout(loadPitchWeather(query)),
	};
}
