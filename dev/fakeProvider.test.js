import { FAKE_PLACES } from "./fakePlaces.js";
import { createFakeProvider } from "./fakeProvider.js";

const provider = createFakeProvider();

test("rejects a district as a qualifier, as the real geocoder does", async () => {
	expect(await provider.searchPlaces({ text: "Lakeside, Cumbria" })).toEqual([]);
});

test("has a forecast for every place", async () => {
	for (const { place } of FAKE_PLACES) {
		expect((await provider.fetchForecast(place)).hourly.length).toBeGreaterThan(24);
	}
});

test("the first Lakeside has rain, strong gusts and a cold night within 24 hours", async () => {
	const [place] = await provider.searchPlaces({ text: "Lakeside" });
	const hours = (await provider.fetchForecast(place)).hourly.slice(0, 24);
	expect(Math.max(...hours.map((hour) => hour.precipMm))).toBeGreaterThan(1);
	expect(Math.max(...hours.map((hour) => hour.gustMs))).toBeGreaterThan(11);
	expect(Math.min(...hours.map((hour) => hour.tempC))).toBe(2);
});
