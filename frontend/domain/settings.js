import { z } from "zod";

/** The official languages of the EU, each with its name in that language. */
export const LANGUAGE_NAMES = {
	bg: "Български",
	cs: "Čeština",
	da: "Dansk",
	de: "Deutsch",
	et: "Eesti",
	el: "Ελληνικά",
	en: "English",
	es: "Español",
	fr: "Français",
	ga: "Gaeilge",
	hr: "Hrvatski",
	it: "Italiano",
	lv: "Latviešu",
	lt: "Lietuvių",
	hu: "Magyar",
	mt: "Malti",
	nl: "Nederlands",
	pl: "Polski",
	pt: "Português",
	ro: "Română",
	sk: "Slovenčina",
	sl: "Slovenščina",
	fi: "Suomi",
	sv: "Svenska",
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const FALLBACK_LANGUAGE = "en";
export const UNIT_SYSTEMS = ["metric", "imperial"];
export const APPEARANCES = ["system", "light", "dark"];

/** Regions for the languages whose bare tag would format as a non-European one. */
const DEFAULT_LOCALE_TAGS = { en: "en-GB", pt: "pt-PT" };

/** Only the settings that the user changed are stored; the rest follow the defaults. */
export const storedSettingsSchema = z
	.object({
		activeVehicleId: z.string().nullable(),
		language: z.enum(LANGUAGES),
		units: z.enum(UNIT_SYSTEMS),
		appearance: z.enum(APPEARANCES),
		preferredSource: z.enum(["phone", "sensor"]),
		soundOn: z.boolean(),
		vibrationOn: z.boolean(),
		volume: z.number().min(0).max(1),
		onboardingDone: z.boolean(),
	})
	.partial();

function getLanguageOfTag(languageTag) {
	return languageTag.split("-")[0].toLowerCase();
}

export function createDefaultSettings({ languageTags, measurementSystem }) {
	const deviceLanguage = languageTags
		.map(getLanguageOfTag)
		.find((language) => LANGUAGES.includes(language));
	return {
		activeVehicleId: null,
		language: deviceLanguage ?? FALLBACK_LANGUAGE,
		units: measurementSystem === "us" ? "imperial" : "metric",
		appearance: "system",
		preferredSource: "phone",
		soundOn: true,
		vibrationOn: true,
		volume: 0.8,
		onboardingDone: false,
	};
}

/** The tag that formats numbers and dates: the device's own variant of `language`. */
export function getLocaleTag(language, deviceLanguageTags) {
	const deviceTag = deviceLanguageTags.find((tag) => getLanguageOfTag(tag) === language);
	return deviceTag ?? DEFAULT_LOCALE_TAGS[language] ?? language;
}
