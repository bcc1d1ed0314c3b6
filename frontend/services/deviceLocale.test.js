import { getCalendars, getLocales } from "expo-localization";
import { createDeviceLocaleService } from "./deviceLocale.js";

jest.mock("expo-localization", () => ({
	getCalendars: jest.fn(),
	getLocales: jest.fn(),
}));

test("returns every language, the first locale's units and the calendar's clock", () => {
	getLocales.mockReturnValue([
		{ languageTag: "en-GB", measurementSystem: "uk" },
		{ languageTag: "de-DE", measurementSystem: "metric" },
	]);
	getCalendars.mockReturnValue([{ uses24hourClock: false }]);
	expect(createDeviceLocaleService().getPreferences()).toEqual({
		languageTags: ["en-GB", "de-DE"],
		measurementSystem: "uk",
		uses24HourClock: false,
	});
});

test("returns null for settings that the device does not report", () => {
	getLocales.mockReturnValue([]);
	getCalendars.mockReturnValue([]);
	expect(createDeviceLocaleService().getPreferences()).toEqual({
		languageTags: [],
		measurementSystem: null,
		uses24HourClock: null,
	});
});
