import axios from "axios";

const REASONS_BY_CODE = { place_not_found: "notFound", rate_limited: "busy" };

function createWeatherError(reason, message) {
	return Object.assign(new Error(message), { reason });
}

/** The client of the weather backend. `fetchWeather` rejects with a `reason`. */
export function createWeatherService(baseUrl) {
	async function fetchWeather({ place, geonameId, language, signal }) {
		if (!baseUrl) {
			throw createWeatherError("unavailable", "EXPO_PUBLIC_WEATHER_URL is not set");
		}
		try {
			const response = await axios.get("/weather", {
				baseURL: baseUrl,
				params: { place, geonameId, language },
				signal,
			});
			return response.data;
		} catch ({ response, message }) {
			const reason = response
				? (REASONS_BY_CODE[response.data?.error?.code] ?? "unavailable")
				: "offline";
			throw createWeatherError(reason, `GET /weather failed: ${message}`);
		}
	}

	return { fetchWeather };
}
