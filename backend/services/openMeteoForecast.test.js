import { createForecastBody } from "../testSupport/openMeteoServer.js";
import {
	createProvider,
	getRequestQuery,
	respondWith,
	server,
} from "../testSupport/providerFixture.js";

const NOW_MS = Date.parse("2024-06-10T09:20:00Z");

function fetchEditedForecast(editBody = () => {}) {
	const body = createForecastBody({ nowMs: NOW_MS });
	editBody(body);
	respondWith("forecast", body);
	return createProvider().fetchForecast({ lat: 54.28, lon: -2.96 });
}

describe("fetchForecast", () => {
	test("requests m/s and UTC epoch timestamps for the coordinates", async () => {
		await fetchEditedForecast();
		expect(getRequestQuery("forecast")).toMatchObject({
			latitude: "54.28",
			longitude: "-2.96",
			wind_speed_unit: "ms",
			timeformat: "unixtime",
			timezone: "GMT",
		});
	});

	test("converts the current values", async () => {
		const { current } = await fetchEditedForecast();
		expect(current).toEqual({
			tempC: 14.2,
			windMs: 3.6,
			gustMs: 7.2,
			condition: "cloudy",
			isDay: true,
		});
	});

	test("converts seconds to milliseconds without adding the UTC offset", async () => {
		const { hourly } = await fetchEditedForecast(
			(body) => (body.utc_offset_seconds = 3600),
		);
		expect(hourly[0].ts).toBe(Date.parse("2024-06-10T09:00:00Z"));
	});

	test("takes instantaneous values from the start of the hour", async () => {
		const { hourly } = await fetchEditedForecast();
		expect(hourly[0]).toMatchObject({ tempC: 10, windMs: 2, isDay: true });
	});

	test("takes rain, gusts and the condition from the end of the hour", async () => {
		const { hourly } = await fetchEditedForecast();
		expect(hourly[0]).toMatchObject({
			precipMm: 0.1,
			precipProbabilityPct: 21,
			gustMs: 6,
			condition: "rain",
		});
	});

	test("converts wind that the body declares as km/h", async () => {
		const { current } = await fetchEditedForecast((body) => {
			body.current_units = { wind_speed_10m: "km/h", wind_gusts_10m: "km/h" };
		});
		expect(current).toMatchObject({ windMs: 1, gustMs: 2 });
	});

	test("preserves null current values", async () => {
		const { current } = await fetchEditedForecast((body) => {
			Object.keys(body.current).forEach((name) => (body.current[name] = null));
		});
		expect(current).toEqual({
			tempC: null,
			windMs: null,
			gustMs: null,
			condition: "unknown",
			isDay: null,
		});
	});

	test.each([
		["null", (values) => values.map(() => null)],
		["omitted", () => undefined],
	])("reads %s hourly values as null", async (_, replaceValues) => {
		const { hourly } = await fetchEditedForecast((body) => {
			const { time, ...columns } = body.hourly;
			for (const name in columns) body.hourly[name] = replaceValues(time);
		});
		expect(hourly[0]).toEqual({
			ts: expect.any(Number),
			tempC: null,
			precipMm: null,
			precipProbabilityPct: null,
			windMs: null,
			gustMs: null,
			condition: "unknown",
			isDay: null,
		});
	});

	test.each([
		[0, "clear"],
		[48, "fog"],
		[56, "freezingRain"],
		[65, "heavyRain"],
		[80, "showers"],
		[86, "snow"],
		[97, "thunderstorm"],
		[42, "unknown"],
	])("maps weather code %i to %s", async (wmoCode, expectedCondition) => {
		const { current } = await fetchEditedForecast(
			(body) => (body.current.weather_code = wmoCode),
		);
		expect(current.condition).toBe(expectedCondition);
	});

	test.each([
		["no hourly object", (body) => delete body.hourly],
		["columns of unequal length", (body) => body.hourly.precipitation.pop()],
		["an ISO timestamp", (body) => (body.hourly.time[0] = "2024-06-10T09:00")],
		["a string temperature", (body) => (body.current.temperature_2m = "14")],
		["wind in knots", (body) => (body.hourly_units.wind_speed_10m = "kn")],
	])("rejects a body with %s", async (_, editBody) => {
		await expect(fetchEditedForecast(editBody)).rejects.toMatchObject({
			code: "provider_error",
		});
	});
});

describe("transport failures", () => {
	const partialBody = JSON.stringify(createForecastBody()).slice(0, 400);
	const fetchForecast = (options) =>
		createProvider(options).fetchForecast({ lat: 1, lon: 2 });

	test.each([400, 403, 429, 500, 503])(
		"status %i is a provider error",
		async (status) => {
			respondWith("forecast", { error: true, reason: "Failure" }, status);
			await expect(fetchForecast()).rejects.toMatchObject({
				code: "provider_error",
				diagnostics: { providerStatus: status },
			});
		},
	);

	test.each([
		["a truncated 200 body", (response) => response.type("json").end(partialBody)],
		[
			"an aborted 200 body",
			(response) => response.write(partialBody, () => response.destroy()),
		],
		["a connection reset", (response) => response.destroy()],
		[
			"an oversized body",
			(response) => response.json({ ...createForecastBody(), padding: "x".repeat(3e6) }),
		],
	])("%s is a provider error", async (_, respond) => {
		server.handlers.forecast = (request, response) => respond(response);
		await expect(fetchForecast()).rejects.toMatchObject({ code: "provider_error" });
	});

	test.each([
		["no response", () => {}],
		["a body that never ends", (response) => response.write(partialBody)],
	])("%s is a timeout", async (_, respond) => {
		server.handlers.forecast = (request, response) => respond(response);
		await expect(fetchForecast({ timeoutMs: 50 })).rejects.toMatchObject({
			code: "provider_timeout",
		});
	});
});
