import { createManualSearch } from "./manualSearch.js";

function createChapter(title, text) {
	return { title, summary: "Summary.", sections: [{ heading: "Heading", text }] };
}

function getExcerpt(text, query) {
	return createManualSearch([createChapter("Title", text)])(query)[0].excerpt;
}

function joinSegments(segments) {
	return segments.map((segment) => segment.text).join("");
}

test.each([
	["CALIB", "Calibration"],
	["stutzrad", "Stützrad"],
	["stützrad", "Stutzrad"],
	["stu\u0308tz", "Stützrad"],
	["fuss", "Fußboden"],
	["kolo", "Koło"],
	["stotte", "Støtteben"],
	["ΤΡΟΧΟΣ", "Τροχός"],
	["αισ", "Αισθητήρας"],
	["колел", "Колелото"],
	["cale", "câlé"],
])("%s finds and highlights %s", (query, word) => {
	const matches = getExcerpt(`One (${word}), two.`, query).filter(
		({ isMatch }) => isMatch,
	);

	expect(matches).toEqual([{ text: word, isMatch: true }]);
});

describe("results", () => {
	const searchManual = createManualSearch([
		createChapter("Safety", "Chock the wheels, then check the blocks."),
		createChapter("Blocks", "Never stack three."),
	]);

	test.each([
		["a title before body text", "blocks", ["Blocks", "Safety"]],
		["only chapters with every word", "blocks, chock", ["Safety"]],
		["nothing for the middle of a word", "ocks", []],
		["nothing for punctuation", ".*(", []],
		["nothing for an Object.prototype key", "constructor", []],
	])("hold %s", (_, query, expectedTitles) => {
		expect(searchManual(query).map(({ chapter }) => chapter.title)).toEqual(
			expectedTitles,
		);
	});
});

describe("excerpt", () => {
	test("starts five words before the match and marks both cuts", () => {
		const text = `${"before ".repeat(30)}ramp${" after".repeat(30)}.`;

		expect(joinSegments(getExcerpt(text, "ramp"))).toBe(
			`…${"before ".repeat(5)}ramp${" after".repeat(15)}…`,
		);
	});

	test("starts at the summary when only the title matches", () => {
		expect(joinSegments(getExcerpt("Text.", "title"))).toBe("Summary. Heading: Text.");
	});
});
