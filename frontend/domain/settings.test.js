import {
	createDefaultSettings,
	getLocaleTag,
	LANGUAGES,
	storedSettingsSchema,
} from "./settings.js";

test("LANGUAGES holds the 24 official languages of the EU", () => {
	expect([...LANGUAGES].sort().join(" ")).toBe(
		"bg cs da de el en es et fi fr ga hr hu it lt lv mt nl pl pt ro sk sl sv",
	);
});

test.each([
	[["de-AT"], "de"],
	[["nb-NO", "sv-SE", "en-GB"], "sv"],
	[["fil-PH"], "en"],
	[[], "en"],
])("the default language for %j is %s", (languageTags, expectedLanguage) => {
	expect(createDefaultSettings({ languageTags }).language).toBe(expectedLanguage);
});

test.each([
	["us", "imperial"],
	["uk", "metric"],
	["metric", "metric"],
	[null, "metric"],
])(
	"the default units for measurementSystem %s are %s",
	(measurementSystem, expectedUnits) => {
		const settings = createDefaultSettings({ languageTags: [], measurementSystem });

		expect(settings.units).toBe(expectedUnits);
	},
);

test.each([
	["de", ["en-US", "de-CH"], "de-CH"],
	["en", ["en-US"], "en-US"],
	["en", ["de-DE"], "en-GB"],
	["pt", ["de-DE"], "pt-PT"],
	["fi", ["fil-PH"], "fi"],
])("getLocaleTag(%s, %j) is %s", (language, deviceLanguageTags, expectedTag) => {
	expect(getLocaleTag(language, deviceLanguageTags)).toBe(expectedTag);
});

describe("storedSettingsSchema", () => {
	test("adds no defaults to the settings that were changed", () => {
		expect(storedSettingsSchema.parse({ soundOn: false })).toStrictEqual({
			soundOn: false,
		});
	});

	test.each([
		{ language: "xx" },
		{ units: "nautical" },
		{ volume: 1.1 },
		{ soundOn: "yes" },
	])("rejects %j", (settings) => {
		expect(storedSettingsSchema.safeParse(settings).success).toBe(false);
	});
});
