import axios from "axios";
import { FORECAST_PARAMETERS, forecastSchema } from "./openMeteoForecast.js";
import { placeSchema, searchResultsSchema } from "./openMeteoPlaces.js";
import { ServiceError } from "./ServiceError.js";

/** Exceeds the request timeout, so that a slow response still reaches the cache. */
const PROVIDER_TIMEOUT_MS = 10_000;
const MAX_BODY_BYTES = 2_000_000;
/** The geocoder's maximum. A district can only be matched among the returned results. */
const SEARCH_RESULT_COUNT = 100;

/** Each method rejects with a ServiceError: `provider_error` or `provider_timeout`. */
export function createOpenMeteoProvider({
	forecastApiUrl,
	geocodingApiUrl,
	timeoutMs = PROVIDER_TIMEOUT_MS,
}) {
	async function requestBody(baseURL, endpoint, params) {
		// The `timeout` option of axios does not bound a body that arrives slowly.
		const controller = new AbortController();
		const timer = setTimeout(() => controller.abort(), timeoutMs);
		try {
			const response = await axios.get(endpoint, {
				baseURL,
				params,
				signal: controller.signal,
				maxContentLength: MAX_BODY_BYTES,
			});
			return response.data;
		} catch (error) {
			const code = controller.signal.aborted ? "provider_timeout" : "provider_error";
			throw new ServiceError(code, {
				diagnostics: { endpoint, reason: error.code, providerStatus: error.status },
			});
		} finally {
			clearTimeout(timer);
		}
	}

	async function fetchResource({ baseUrl, endpoint, params, schema }) {
		const { data, error } = schema.safeParse(
			await requestBody(baseUrl, endpoint, params),
		);
		if (error) {
			const field = error.issues[0].path.join(".");
			throw new ServiceError("provider_error", {
				diagnostics: { endpoint, reason: "invalid_body", field },
			});
		}
		return data;
	}

	return {
		/** Resolves to the places that match `text`, in the geocoder's order. */
		searchPlaces({ text, language }) {
			return fetchResource({
				baseUrl: geocodingApiUrl,
				endpoint: "/v1/search",
				params: { name: text, count: SEARCH_RESULT_COUNT, language },
				schema: searchResultsSchema,
			});
		},

		/** Resolves to null for an unknown `geonameId`, which the geocoder reports as 400. */
		async fetchPlace({ geonameId, language }) {
			try {
				return await fetchResource({
					baseUrl: geocodingApiUrl,
					endpoint: "/v1/get",
					params: { id: geonameId, language },
					schema: placeSchema,
				});
			} catch (error) {
				if (error.diagnostics?.providerStatus === 400) return null;
				throw error;
			}
		},

		/** Resolves to `{ current, hourly }`. */
		fetchForecast({ lat, lon }) {
			return fetchResource({
				baseUrl: forecastApiUrl,
				endpoint: "/v1/forecast",
				params: { latitude: lat, longitude: lon, ...FORECAST_PARAMETERS },
				schema: forecastSchema,
			});
		},
	};
}
