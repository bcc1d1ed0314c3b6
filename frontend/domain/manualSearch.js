import MiniSearch from "minisearch";

export const MAX_QUERY_LENGTH = 100;
const EXCERPT_LEADING_WORD_COUNT = 5;
const EXCERPT_WORD_COUNT = 20;

/** The capturing group keeps the words in the result of `split`, at the odd indices. */
const WORD_PATTERN = /([\p{L}\p{M}\p{N}]+)/u;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_FOLDS = {
	ß: "ss",
	ø: "o",
	æ: "ae",
	œ: "oe",
	ł: "l",
	đ: "d",
	ħ: "h",
	ς: "σ",
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join("")}]`, "g");

function foldTerm(term) {
	return term
		.toLowerCase()
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter]);
}

function splitWords(text) {
	return text.split(WORD_PATTERN).filter((_, index) => index % 2 === 1);
}

/** Splits `text` into `{ text, isMatch }` segments around its first matching word. */
function createExcerpt(text, matchedTerms) {
	const segments = text.split(WORD_PATTERN).map((segmentText) => ({
		text: segmentText,
		isMatch: matchedTerms.includes(foldTerm(segmentText)),
	}));
	const matchIndex = segments.findIndex((segment) => segment.isMatch);
	const startIndex = Math.max(0, matchIndex - 2 * EXCERPT_LEADING_WORD_COUNT);
	const endIndex = startIndex + 2 * EXCERPT_WORD_COUNT + 1;
	const ellipsis = { text: "…", isMatch: false };
	return [
		...(startIndex > 1 ? [ellipsis] : []),
		...segments.slice(startIndex, endIndex),
		...(endIndex < segments.length ? [ellipsis] : []),
	];
}

function getBodyText(chapter) {
	return [chapter.summary, ...chapter.sections.map(getSectionText)].join(" ");
}

function getSectionText(section) {
	return `${section.heading}: ${section.text}`;
}

/** Returns a function from a query to `{ chapter, excerpt }` results, best first. */
export function createManualSearch(chapters) {
	const index = new MiniSearch({
		fields: ["title", "body"],
		storeFields: ["body"],
		tokenize: splitWords,
		processTerm: foldTerm,
		searchOptions: { prefix: true, combineWith: "AND", boost: { title: 3 } },
	});
	index.addAll(
		chapters.map((chapter, id) => ({
			id,
			title: chapter.title,
			body: getBodyText(chapter),
		})),
	);

	return function searchManual(query) {
		return index.search(query).map((result) => ({
			chapter: chapters[result.id],
			excerpt: createExcerpt(result.body, result.terms),
		}));
	};
}
