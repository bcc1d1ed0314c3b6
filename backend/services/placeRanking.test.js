import { countMatchingQualifiers, foldText, rankPlaces } from "./placeRanking.js";

function rankNames(placeNames, name) {
	const places = placeNames.map((placeName) => ({ placeName }));
	return rankPlaces(places, { name, qualifiers: [] }).map((place) => place.placeName);
}

test.each([
	["Łódź", "lodz"],
	["Tromsø", "tromso"],
	["St. John’s", "st johns"],
	["Betws-y-Coed", "betws y coed"],
	["ΒΌΛΟΣ", "βολοσ"],
])("foldText converts %j to %j", (text, expectedText) => {
	expect(foldText(text)).toBe(expectedText);
});

test("an exact name precedes higher-ranked prefix and alias matches", () => {
	expect(rankNames(["Bathurst", "Banjul", "Bath"], "bath")).toEqual([
		"Bath",
		"Bathurst",
		"Banjul",
	]);
});

test("an alias match that the geocoder ranks first stays first", () => {
	expect(rankNames(["Munich", "München"], "München")).toEqual(["Munich", "München"]);
});

test.each([
	["South Lakeland", 1],
	["Furness", 1],
	["and", 0],
	["West", 0],
])("qualifier %j has a match count of %i", (qualifier, expectedCount) => {
	const place = { district: "Westmorland and Furness", subdistricts: ["South Lakeland"] };
	expect(countMatchingQualifiers(place, [qualifier])).toBe(expectedCount);
});
