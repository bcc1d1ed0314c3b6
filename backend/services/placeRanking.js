/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS = {
	ø: "o",
	ł: "l",
	đ: "d",
	ħ: "h",
	ı: "i",
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ς: "σ",
};
const REPLACED_LETTER_PATTERN = new RegExp(
	Object.keys(LETTER_REPLACEMENTS).join("|"),
	"g",
);

/** Common country names that are neither the GeoNames name nor the ISO code. */
const COUNTRY_ALIASES = {
	GB: ["uk", "britain", "great britain"],
	NL: ["holland", "netherlands"],
	US: ["usa"],
};

/** A shorter qualifier would match particles such as "de" or "and" in district names. */
const MIN_PARTIAL_QUALIFIER_LENGTH = 4;

/** Removes differences of case, diacritics and punctuation. */
export function foldText(text) {
	return text
		.toLowerCase()
		.normalize("NFD")
		.replace(/[\p{M}.'’]/gu, "")
		.replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
		.replace(/[\s\p{Pd}]+/gu, " ")
		.trim();
}

function matchesQualifier(place, qualifier) {
	const foldedQualifier = foldText(qualifier);
	const districts = [place.district, ...place.subdistricts].filter(Boolean).map(foldText);
	const areas = [place.region, place.country, place.countryCode]
		.filter(Boolean)
		.map(foldText);
	const aliases = COUNTRY_ALIASES[place.countryCode] ?? [];
	if ([...districts, ...areas, ...aliases].includes(foldedQualifier)) return true;

	// Only districts match in part: "Wales" must not select New South Wales.
	return (
		foldedQualifier.length >= MIN_PARTIAL_QUALIFIER_LENGTH &&
		districts.some((district) => ` ${district} `.includes(` ${foldedQualifier} `))
	);
}

/** The number of `qualifiers` that name a district, the region or the country of `place`. */
export function countMatchingQualifiers(place, qualifiers) {
	return qualifiers.filter((qualifier) => matchesQualifier(place, qualifier)).length;
}

/** Returns "exact", "prefix", or "alias" when the geocoder matched another name of `place`. */
export function getMatchType(place, name) {
	const foldedPlaceName = foldText(place.placeName);
	const foldedName = foldText(name);
	if (foldedPlaceName === foldedName) return "exact";
	return foldedPlaceName.startsWith(foldedName) ? "prefix" : "alias";
}

/**
 * Sorts by exact name, then by matching qualifiers, then in the geocoder's order. An alias
 * match that the geocoder ranks first counts as exact, so that "München" selects Munich
 * and not a hamlet named München.
 */
export function rankPlaces(places, { name, qualifiers }) {
	return places
		.map((place, index) => {
			const matchType = getMatchType(place, name);
			return {
				place,
				isExact: matchType === "exact" || (matchType === "alias" && index === 0),
				qualifierCount: countMatchingQualifiers(place, qualifiers),
			};
		})
		.sort((a, b) => b.isExact - a.isExact || b.qualifierCount - a.qualifierCount)
		.map(({ place }) => place);
}
