import { createFakeProvider } from "../../dev/fakeProvider.js";
import { resolvePlaceName } from "./placeSearch.js";

function resolveText(text, language = "en") {
	return resolvePlaceName(createFakeProvider(), { text, language });
}

test.each([
	["lakeside", "Lakeside", "England"],
	["Lakeside,", "Lakeside", "England"],
	["Lakeside, Cumbria", "Lakeside", "England"],
	["Lakeside Cumbria", "Lakeside", "England"],
	["Lakeside, Cumbria, UK", "Lakeside", "England"],
	["Lakeside, UK", "Lakeside", "England"],
	["Lakeside, Oxford", "Lakeside", "Ontario"],
	["Lakeside, US, Coos", "Lakeside", "Oregon"],
	["Lakeside South Africa", "Lakeside", "Western Cape"],
	["White Plains NY", "White Plains", "New York"],
	["White Plains New York", "White Plains", "New York"],
	["Chicago, US", "Chicago", "Illinois"],
	["Zandvoort, Netherlands", "Zandvoort", "North Holland"],
	["München", "Munich", "Bavaria"],
	["Munchen", "Munich", "Bavaria"],
	["Αθήνα", "Αθήνα", "Attica"],
	["Lodz", "Łódź", "Łódź Voivodeship"],
	["Bath", "Bath", "England"],
	["Windsor CA", "Windsor", "California"],
	["Fort Will", "Fort William", "Scotland"],
])("%j resolves to %s, %s", async (text, placeName, region) => {
	const [place] = await resolveText(text);
	expect(place).toMatchObject({ placeName, region });
});

test.each(["Nowhere", "Lakeside, Atlantis", "Bathurst, Wales", ",,", "L, England"])(
	"%j has no match",
	async (text) => {
		expect(await resolveText(text)).toEqual([]);
	},
);

test("returns names in the requested language", async () => {
	const [place] = await resolveText("Munich", "de");
	expect(place.placeName).toBe("München");
});

test("makes one geocoder call when the whole text matches", async () => {
	const provider = createFakeProvider();
	jest.spyOn(provider, "searchPlaces");
	await resolvePlaceName(provider, { text: "White Plains", language: "en" });
	expect(provider.searchPlaces.mock.calls).toEqual([
		[{ text: "White Plains", language: "en" }],
	]);
});
