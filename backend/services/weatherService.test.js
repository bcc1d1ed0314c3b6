import { createFakeProvider } from "../../dev/fakeProvider.js";
import { HOUR_MS } from "./forecastHours.js";
import { ServiceError } from "./ServiceError.js";
import { CACHE_CAPACITY, createWeatherService } from "./weatherService.js";

const MINUTE_MS = 60_000;
const START_TIME = "2024-06-10T09:55:00.000Z";
let provider;
let service;

beforeEach(() => {
	jest.useFakeTimers({ now: new Date(START_TIME) });
	provider = createFakeProvider();
	Object.keys(provider).forEach((method) => jest.spyOn(provider, method));
	service = createWeatherService(provider);
});
afterEach(() => jest.useRealTimers());

function getWeather(query) {
	return service.getPitchWeather({ place: "Lakeside", language: "en", ...query });
}

function delayProviderMethod(method, delayMs) {
	provider[method].mockImplementation(async (parameters) => {
		await new Promise((resolve) => setTimeout(resolve, delayMs));
		return createFakeProvider()[method](parameters);
	});
}

async function stubSearchResults(listGeonameIds) {
	const place = await createFakeProvider().fetchPlace({ geonameId: 1 });
	provider.searchPlaces.mockImplementation(async ({ text }) =>
		listGeonameIds(text).map((geonameId) => ({ ...place, geonameId })),
	);
}

describe("hourly", () => {
	test("has 24 consecutive entries from the current hour", async () => {
		const { hourly } = await getWeather();
		const firstTs = Date.parse("2024-06-10T09:00:00Z");
		expect(hourly.map((hour) => hour.ts)).toEqual(
			Array.from({ length: 24 }, (_, index) => firstTs + index * HOUR_MS),
		);
	});

	test("starts at the new hour when the cached forecast is from the previous one", async () => {
		const first = await getWeather();
		jest.advanceTimersByTime(6 * MINUTE_MS);
		const second = await getWeather();
		expect(second.fetchedAt).toBe(first.fetchedAt);
		expect(second.hourly.slice(0, 23)).toEqual(first.hourly.slice(1));
	});

	test("has null values for the hours that the provider omits", async () => {
		const hourly = [{ ts: Date.parse("2024-06-10T09:00:00Z"), tempC: 5 }];
		provider.fetchForecast.mockResolvedValue({ current: {}, hourly });
		const weather = await getWeather();
		expect(weather.hourly.map((hour) => hour.tempC)).toEqual([
			5,
			...Array(23).fill(null),
		]);
	});

	test("is a provider error when every hour has passed", async () => {
		provider.fetchForecast.mockResolvedValue({ current: {}, hourly: [{ ts: 0 }] });
		await expect(getWeather()).rejects.toMatchObject({ code: "provider_error" });
	});
});

describe("place selection", () => {
	test("geonameId selects a match and lists the others", async () => {
		const weather = await getWeather({ geonameId: 2 });
		expect(weather.region).toBe("California");
		expect(weather.alternatives.map((place) => place.geonameId)).toEqual([
			1, 3, 4, 5, 6, 7,
		]);
	});

	test.each([undefined, 1, 30])(
		"lists at most 8 alternatives for geonameId %s",
		async (geonameId) => {
			await stubSearchResults(() => Array.from({ length: 20 }, (_, index) => index + 1));
			expect((await getWeather({ geonameId })).alternatives).toHaveLength(8);
		},
	);

	test("a saved geonameId resolves in a language in which the text has no match", async () => {
		const { geonameId } = await getWeather({ place: "Athènes", language: "fr" });
		const weather = await getWeather({ place: "Athènes", language: "de", geonameId });
		expect(weather).toMatchObject({ geonameId, placeName: "Athen" });
	});

	test("an unknown geonameId does not fall back to the first match", async () => {
		await expect(getWeather({ geonameId: 999 })).rejects.toMatchObject({
			code: "place_not_found",
		});
	});
});

describe("caches", () => {
	test("concurrent requests share each provider call", async () => {
		await Promise.all(Array.from({ length: 50 }, () => getWeather()));
		expect(provider.searchPlaces).toHaveBeenCalledTimes(1);
		expect(provider.fetchForecast).toHaveBeenCalledTimes(1);
	});

	test("spellings and languages of one place share a forecast", async () => {
		await getWeather({ place: "Munich" });
		await getWeather({ place: "München", language: "de" });
		expect(provider.fetchForecast).toHaveBeenCalledTimes(1);
	});

	test("place names are cached per language", async () => {
		await getWeather({ place: "Munich" });
		expect((await getWeather({ place: "Munich", language: "de" })).placeName).toBe(
			"München",
		);
	});

	test.each([
		["fetchForecast", 9, 1],
		["fetchForecast", 11, 2],
		["searchPlaces", 23 * 60, 1],
		["searchPlaces", 25 * 60, 2],
	])(
		"%s after %i minutes has a call count of %i",
		async (method, elapsedMinutes, expectedCount) => {
			await getWeather();
			jest.advanceTimersByTime(elapsedMinutes * MINUTE_MS);
			await getWeather();
			expect(provider[method]).toHaveBeenCalledTimes(expectedCount);
		},
	);

	test("a failure is not cached", async () => {
		provider.fetchForecast.mockRejectedValueOnce(new ServiceError("provider_error"));
		await expect(getWeather()).rejects.toMatchObject({ code: "provider_error" });
		expect((await getWeather()).hourly).toHaveLength(24);
	});

	test("a request completes although its pending entry is evicted", async () => {
		await stubSearchResults((text) => [Number(text)]);
		const geonameIds = Array.from(
			{ length: CACHE_CAPACITY + 1 },
			(_, index) => index + 10,
		);
		const records = await Promise.all(
			geonameIds.map((id) => getWeather({ place: `${id}` })),
		);
		expect(records.map((record) => record.geonameId)).toEqual(geonameIds);
	});

	test("the least recently used place is evicted at capacity", async () => {
		await stubSearchResults((text) => [Number(text)]);
		for (let index = 0; index <= CACHE_CAPACITY; index += 1) {
			await getWeather({ place: `${index + 10}` });
		}
		await getWeather({ place: "10" });
		expect(provider.searchPlaces).toHaveBeenCalledTimes(CACHE_CAPACITY + 2);
		expect(provider.fetchForecast).toHaveBeenCalledTimes(CACHE_CAPACITY + 2);
	});
});

describe("slow provider", () => {
	test("fetchedAt is the time of the provider's response", async () => {
		delayProviderMethod("fetchForecast", 3000);
		const promise = getWeather();
		await jest.advanceTimersByTimeAsync(3000);
		expect((await promise).fetchedAt).toBe("2024-06-10T09:55:03.000Z");
	});

	test("the 7 s timeout covers both provider calls together", async () => {
		delayProviderMethod("searchPlaces", 4000);
		delayProviderMethod("fetchForecast", 4000);
		const promise = getWeather().catch((error) => error);
		await jest.advanceTimersByTimeAsync(7000);
		expect(await promise).toMatchObject({ code: "provider_timeout", status: 504 });
	});

	test("a forecast that arrives after the timeout serves the next request", async () => {
		delayProviderMethod("fetchForecast", 8000);
		getWeather().catch(() => {});
		await jest.advanceTimersByTimeAsync(9000);
		expect((await getWeather()).fetchedAt).toBe("2024-06-10T09:55:08.000Z");
	});
});
