import { getCalendars, getLocales } from "expo-localization";

export function createDeviceLocaleService() {
	return {
		/** Reads the settings on each call; `languageTags` is in order of preference. */
		getPreferences() {
			const locales = getLocales();
			return {
				languageTags: locales.map((locale) => locale.languageTag),
				measurementSystem: locales[0]?.measurementSystem ?? null,
				uses24HourClock: getCalendars()[0]?.uses24hourClock ?? null,
			};
		},
	};
}
