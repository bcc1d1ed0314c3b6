import { createStore } from "zustand/vanilla";
import { pitchWeatherSchema } from "../domain/weather.js";

const REQUEST_TIMEOUT_MS = 8000;

const IDLE_STATE = { pendingType: null, searchFailure: null, refreshFailure: null };

/**
 * The saved pitch and its forecast. A failure's `reason` is "offline", "timeout",
 * "notFound", "busy" or "unavailable".
 */
export function createWeatherStore({ records, settingsStore, weatherService }) {
	let activeController = null;

	/** Resolves to `{ weather }` or `{ reason }`, at the latest when `controller` aborts. */
	async function fetchWithTimeout({ query, geonameId }, controller) {
		const { signal } = controller;
		const { language } = settingsStore.getState();
		const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
		const abortion = new Promise((resolve) => {
			signal.addEventListener("abort", () => resolve({ reason: "timeout" }));
		});
		const response = weatherService
			.fetchWeather({ place: query, geonameId, language, signal })
			.then((body) => ({ weather: pitchWeatherSchema.parse(body) }))
			.catch((error) => ({ reason: error.reason ?? "unavailable" }));

		const result = await Promise.race([abortion, response]);
		clearTimeout(timeoutId);
		return result;
	}

	function cancelRequest() {
		activeController?.abort();
		activeController = null;
	}

	return createStore((set, get) => {
		async function runRequest(type, request) {
			cancelRequest();
			const controller = new AbortController();
			activeController = controller;
			set({ pendingType: type, ...(type === "search" && { searchFailure: null }) });

			const { weather, reason } = await fetchWithTimeout(request, controller);
			if (activeController !== controller) return false;

			if (weather) {
				const pitch = { query: request.query, weather };
				set({ ...IDLE_STATE, pitch });
				records.saveRecord("weather", pitch);
			} else if (type === "search") {
				set({ pendingType: null, searchFailure: { reason, request } });
			} else {
				set({ pendingType: null, refreshFailure: { reason } });
			}
			return Boolean(weather);
		}

		return {
			...IDLE_STATE,
			/** `{ query, weather }`, or null until a search succeeds. */
			pitch: null,

			hydrate(pitch = null) {
				cancelRequest();
				set({ ...IDLE_STATE, pitch });
			},

			/** Resolves to whether the place was found and saved. */
			searchPlace: ({ query, geonameId = null }) =>
				runRequest("search", { query, geonameId }),

			refreshWeather() {
				const { pitch, pendingType } = get();
				if (pitch === null || pendingType !== null) return;
				runRequest("refresh", { query: pitch.query, geonameId: pitch.weather.geonameId });
			},

			cancelRequest,
		};
	});
}
