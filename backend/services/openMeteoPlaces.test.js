import { LAKESIDE_RESULT } from "../testSupport/openMeteoServer.js";
import {
	createProvider,
	getRequestQuery,
	respondWith,
} from "../testSupport/providerFixture.js";

function searchWithBody(body, text = "Lakeside") {
	respondWith("search", body);
	return createProvider().searchPlaces({ text, language: "el" });
}

describe("searchPlaces", () => {
	test("sends the text as one parameter, with the language", async () => {
		await searchWithBody({}, "Αθήνα & count=1");
		expect(getRequestQuery("search")).toEqual({
			name: "Αθήνα & count=1",
			count: "100",
			language: "el",
		});
	});

	test("converts a result to a place", async () => {
		const results = [{ ...LAKESIDE_RESULT, admin3: "South Lakeland" }];
		expect(await searchWithBody({ results })).toEqual([
			{
				geonameId: 1,
				placeName: "Lakeside",
				lat: 54.28,
				lon: -2.96,
				timeZone: "Europe/London",
				countryCode: "GB",
				country: "United Kingdom",
				region: "England",
				district: "Cumbria",
				subdistricts: ["South Lakeland"],
			},
		]);
	});

	test("reads an absent results key as no match", async () => {
		expect(await searchWithBody({ generationtime_ms: 0.1 })).toEqual([]);
	});

	test("reads omitted coordinates as 0 and omitted text as null", async () => {
		const [place] = await searchWithBody({ results: [{ id: 2, name: "Null Island" }] });
		expect(place).toMatchObject({
			lat: 0,
			lon: 0,
			country: null,
			region: null,
			timeZone: null,
		});
	});

	test("skips an invalid result among valid ones", async () => {
		const places = await searchWithBody({ results: [{ id: 2 }, LAKESIDE_RESULT] });
		expect(places.map((place) => place.geonameId)).toEqual([1]);
	});

	test.each([
		["only invalid results", { results: [{ id: 2 }] }],
		["HTML", "<html></html>"],
	])("rejects a body with %s", async (_, body) => {
		await expect(searchWithBody(body)).rejects.toMatchObject({ code: "provider_error" });
	});
});

describe("fetchPlace", () => {
	const fetchPlace = () => createProvider().fetchPlace({ geonameId: 1, language: "de" });

	test("sends the id and the language", async () => {
		respondWith("get", LAKESIDE_RESULT);
		await fetchPlace();
		expect(getRequestQuery("get")).toEqual({ id: "1", language: "de" });
	});

	test("converts the bare object to a place", async () => {
		expect(await fetchPlace()).toMatchObject({ geonameId: 1, placeName: "Lakeside" });
	});

	test("reads status 400 as an unknown id", async () => {
		respondWith("get", { error: true, reason: "Location ID not found" }, 400);
		expect(await fetchPlace()).toBeNull();
	});

	test("rejects on status 500", async () => {
		respondWith("get", { error: true }, 500);
		await expect(fetchPlace()).rejects.toMatchObject({ code: "provider_error" });
	});
});
