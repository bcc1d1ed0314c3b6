import { foldText } from "../backend/services/placeRanking.js";
import { createFakeForecast } from "./fakeForecasts.js";
import { FAKE_PLACES } from "./fakePlaces.js";

const MIN_PREFIX_LENGTH = 3;

function localizePlace({ place, localizedNames }, language) {
	return { ...place, placeName: localizedNames[language] ?? place.placeName };
}

function matchesName({ place, aliases, localizedNames }, name, language) {
	return [place.placeName, ...aliases, localizedNames[language]]
		.filter(Boolean)
		.map(foldText)
		.some((candidate) =>
			name.length >= MIN_PREFIX_LENGTH ? candidate.startsWith(name) : candidate === name,
		);
}

/** Accepts a country or a region, never a district. A region code beats a country code. */
function listEntriesInArea(qualifier) {
	const equalsQualifier = (text) => Boolean(text) && foldText(text) === qualifier;
	const regionEntries = FAKE_PLACES.filter(({ place, regionCode }) =>
		[place.region, regionCode].some(equalsQualifier),
	);
	if (regionEntries.length > 0) return regionEntries;
	return FAKE_PLACES.filter(({ place }) =>
		[place.country, place.countryCode].some(equalsQualifier),
	);
}

/** Stands in for `createOpenMeteoProvider` and follows its geocoder's matching rules. */
export function createFakeProvider() {
	return {
		async searchPlaces({ text, language }) {
			const [name, qualifier] = text.split(",").map(foldText);
			return (qualifier ? listEntriesInArea(qualifier) : FAKE_PLACES)
				.filter((entry) => matchesName(entry, name, language))
				.map((entry) => localizePlace(entry, language));
		},

		async fetchPlace({ geonameId, language }) {
			const entry = FAKE_PLACES.find(({ place }) => place.geonameId === geonameId);
			return entry ? localizePlace(entry, language) : null;
		},

		async fetchForecast({ lat, lon }) {
			const { scenario } = FAKE_PLACES.find(
				({ place }) => place.lat === lat && place.lon === lon,
			);
			return createFakeForecast({ scenario, lon, nowMs: Date.now() });
		},
	};
}
