import { createHours, MINIMAL_WEATHER } from "../../tests/support/weatherFixtures.js";
import {
	getTotalRainMm,
	getUpcomingHours,
	HOUR_MS,
	isValidPlaceQuery,
	isWeatherStale,
	pitchWeatherSchema,
} from "./weather.js";

describe("pitchWeatherSchema", () => {
	test("fills the omitted fields of a minimal record with null, not 0", () => {
		expect(pitchWeatherSchema.parse(MINIMAL_WEATHER)).toMatchObject({
			geonameId: null,
			timeZone: null,
			alternatives: [],
			current: { tempC: 14.2, gustMs: null, isDay: null },
			hourly: [{ precipMm: 0, windMs: null, condition: "unknown" }],
		});
	});

	test("maps an unlisted condition to unknown", () => {
		const body = { ...MINIMAL_WEATHER, current: { condition: "sandstorm" } };

		expect(pitchWeatherSchema.parse(body).current.condition).toBe("unknown");
	});

	test("accepts its own output after a JSON round trip", () => {
		const weather = pitchWeatherSchema.parse(MINIMAL_WEATHER);

		expect(pitchWeatherSchema.parse(JSON.parse(JSON.stringify(weather)))).toEqual(
			weather,
		);
	});

	test.each([
		{ placeName: "" },
		{ hourly: null },
		{ current: { tempC: "14" } },
		{ fetchedAt: "today" },
	])("rejects a record with %j", (fields) => {
		const body = { ...MINIMAL_WEATHER, ...fields };

		expect(pitchWeatherSchema.safeParse(body).success).toBe(false);
	});
});

test.each([
	[1, false],
	[2, true],
	[100, true],
	[101, false],
])("isValidPlaceQuery of %i code points is %s", (length, expectedResult) => {
	expect(isValidPlaceQuery("𠮷".repeat(length))).toBe(expectedResult);
});

test("a record becomes stale after 30 minutes", () => {
	const expiryMs = Date.parse(MINIMAL_WEATHER.fetchedAt) + HOUR_MS / 2;

	expect(isWeatherStale(MINIMAL_WEATHER, expiryMs)).toBe(false);
	expect(isWeatherStale(MINIMAL_WEATHER, expiryMs + 1)).toBe(true);
});

test("getUpcomingHours keeps an hour until it ends", () => {
	const hourly = createHours([{}, {}]);

	expect(getUpcomingHours({ hourly }, HOUR_MS - 1)).toEqual(hourly);
	expect(getUpcomingHours({ hourly }, HOUR_MS)).toEqual([hourly[1]]);
});

test.each([
	[[0.5, 0, 2], 2.5],
	[[0.5, null, 2], null],
])("getTotalRainMm of %j is %s", (amountsMm, expectedTotalMm) => {
	const hours = createHours(amountsMm.map((precipMm) => ({ precipMm })));

	expect(getTotalRainMm(hours)).toBe(expectedTotalMm);
});
