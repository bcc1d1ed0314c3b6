import { countMatchingQualifiers, getMatchType, rankPlaces } from "./placeRanking.js";

const MIN_NAME_LENGTH = 2;
/** Enough for "New South Wales". Each word adds two geocoder calls to a failing search. */
const MAX_QUALIFIER_WORD_COUNT = 3;

/** The geocoder searches only the requested language's names besides the main ones. */
const SCRIPT_LANGUAGES = [
	{ pattern: /\p{Script=Greek}/u, language: "el" },
	{ pattern: /\p{Script=Cyrillic}/u, language: "bg" },
];

/** Lists the ways to split `text` into `{ name, qualifiers }`, the whole text first. */
function listSplits(text) {
	const [name = "", ...qualifiers] = text
		.split(",")
		.map((part) => part.trim())
		.filter(Boolean);
	const words = name.split(" ");
	const splitCount = Math.min(MAX_QUALIFIER_WORD_COUNT, words.length - 1);
	const wordSplits = Array.from({ length: splitCount }, (_, index) => ({
		name: words.slice(0, -index - 1).join(" "),
		qualifiers: [words.slice(-index - 1).join(" ")],
	}));
	return [{ name, qualifiers }, ...(qualifiers.length === 0 ? wordSplits : [])].filter(
		(split) => split.name.length >= MIN_NAME_LENGTH,
	);
}

async function searchSplit(provider, { name, qualifiers }, language) {
	const text = [name, ...qualifiers].join(", ");
	const places = await provider.searchPlaces({ text, language });
	if (places.length > 0 || qualifiers.length === 0) return places;

	// The geocoder accepts only a country or a region as a qualifier.
	const unqualifiedPlaces = await provider.searchPlaces({ text: name, language });
	return unqualifiedPlaces.filter(
		(place) => countMatchingQualifiers(place, qualifiers) > 0,
	);
}

async function searchInLanguage(provider, text, language) {
	let prefixMatches = [];
	for (const split of listSplits(text)) {
		const places = rankPlaces(await searchSplit(provider, split, language), split);
		if (places.length === 0) continue;
		if (getMatchType(places[0], split.name) !== "prefix") return places;
		// "Windsor CA" is a prefix of Windsor Castle, but a later split matches exactly.
		if (prefixMatches.length === 0) prefixMatches = places;
	}
	return prefixMatches;
}

/** Resolves to the places that match `text`, best first. `text` has single spaces. */
export async function resolvePlaceName(provider, { text, language }) {
	const places = await searchInLanguage(provider, text, language);
	const scriptLanguage = SCRIPT_LANGUAGES.find(({ pattern }) =>
		pattern.test(text),
	)?.language;
	if (places.length > 0 || !scriptLanguage || scriptLanguage === language) return places;
	return searchInLanguage(provider, text, scriptLanguage);
}
