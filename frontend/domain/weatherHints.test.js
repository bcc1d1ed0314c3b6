import { createHours } from "../../tests/support/weatherFixtures.js";
import { HOUR_MS } from "./weather.js";
import { getWeatherHints } from "./weatherHints.js";

function getHintTypes(overrides) {
	return getWeatherHints(createHours(overrides)).map((hint) => hint.type);
}

test.each([
	[{ gustMs: 7.9 }, []],
	[{ gustMs: 8 }, ["watchAwning"]],
	[{ gustMs: 10.9 }, ["watchAwning"]],
	[{ gustMs: 11 }, ["retractAwning"]],
	[{ tempC: 3.1 }, []],
	[{ tempC: 3 }, ["frost"]],
	[{ precipMm: 7.5 }, []],
	[{ precipMm: 7.6 }, ["heavyRain"]],
	[{ condition: "thunderstorm" }, ["thunderstorm"]],
	[{ tempC: null, gustMs: null, precipMm: null }, []],
])("an hour with %j gives %j", (fields, expectedTypes) => {
	expect(getHintTypes([fields])).toEqual(expectedTypes);
});

test.each([
	["frost", "tempC", [2, null, -4], -4],
	["retractAwning", "gustMs", [12, null, 17], 17],
	["heavyRain", "precipMm", [8, null, 12], 12],
])(
	"a %s hint has its first hour and the extreme value",
	(type, field, values, extremeValue) => {
		const hours = createHours([{}, ...values.map((value) => ({ [field]: value }))]);

		expect(getWeatherHints(hours)).toEqual([{ type, ts: HOUR_MS, extremeValue }]);
	},
);

test("retractAwning replaces an earlier watchAwning", () => {
	expect(getHintTypes([{ gustMs: 9 }, { gustMs: 12 }])).toEqual(["retractAwning"]);
});

test("hints are sorted by their hour", () => {
	expect(
		getHintTypes([{ tempC: 0 }, { gustMs: 9 }, { condition: "thunderstorm" }]),
	).toEqual(["frost", "watchAwning", "thunderstorm"]);
});
