import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { LANGUAGES } from "../domain/settings.js";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** The file's strings by dotted path. */
function readStrings(language, fileName) {
	const flatten = (value, path) =>
		typeof value === "string"
			? [[path.join("."), value]]
			: Object.entries(value).flatMap(([key, child]) => flatten(child, [...path, key]));
	const text = readFileSync(join(__dirname, language, fileName), "utf8");
	return Object.fromEntries(flatten(JSON.parse(text), []));
}

function getPlaceholders(text) {
	return (text.match(/{{.*?}}/g) ?? []).sort();
}

function getEnglishKey(key) {
	return key.replace(PLURAL_SUFFIX, "_other");
}

function getExpectedKeys(language, fileName) {
	const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
	const keys = Object.keys(readStrings("en", fileName)).flatMap((key) =>
		PLURAL_SUFFIX.test(key)
			? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
			: [key],
	);
	return [...new Set(keys)].sort();
}

describe.each(LANGUAGES)("language %s", (language) => {
	describe.each(["ui.json", "manual.json", "native.json"])("%s", (fileName) => {
		test("has exactly the English keys, with its own plural forms", () => {
			const keys = Object.keys(readStrings(language, fileName)).sort();
			expect(keys).toEqual(getExpectedKeys(language, fileName));
		});

		test("keeps every placeholder", () => {
			const english = readStrings("en", fileName);
			const mismatches = Object.entries(readStrings(language, fileName)).filter(
				([key, text]) =>
					String(getPlaceholders(text)) !==
					String(getPlaceholders(english[getEnglishKey(key)])),
			);
			expect(mismatches).toEqual([]);
		});

		test("has no empty string", () => {
			const texts = Object.values(readStrings(language, fileName));
			expect(texts.filter((text) => text.trim() === "")).toEqual([]);
		});
	});

	test("keeps the manual's chapter ids", () => {
		const getIds = (code) =>
			Object.entries(readStrings(code, "manual.json")).filter(([key]) =>
				key.endsWith(".id"),
			);
		expect(getIds(language)).toEqual(getIds("en"));
	});

	test("does not abridge a manual section", () => {
		const strings = readStrings(language, "manual.json");
		const abridged = Object.entries(readStrings("en", "manual.json")).filter(
			([key, text]) => key.endsWith(".text") && strings[key].length < 0.65 * text.length,
		);
		expect(abridged).toEqual([]);
	});

	test("has a different text for each direction", () => {
		const strings = readStrings(language, "ui.json");
		const directionTexts = Object.keys(strings)
			.filter((key) => /^(sides|wheels|level\.(low|raise)|guide\.wind)/.test(key))
			.map((key) => strings[key]);
		expect(new Set(directionTexts).size).toBe(directionTexts.length);
	});
});

describe("the source code", () => {
	const frontendDirectory = join(__dirname, "..");
	const source = ["components", "hooks", "locales", "screens"]
		.flatMap((name) =>
			readdirSync(join(frontendDirectory, name), { recursive: true })
				.filter((path) => path.endsWith(".js") && !path.endsWith(".test.js"))
				.map((path) => readFileSync(join(frontendDirectory, name, path), "utf8")),
		)
		.join("\n");
	const keys = Object.keys(readStrings("en", "ui.json")).map((key) =>
		key.replace(PLURAL_SUFFIX, ""),
	);
	const sections = [...new Set(keys.map((key) => key.split(".")[0]))].join("|");
	/** Each key in the source as a pattern, in which `${…}` matches one segment. */
	const keyPatterns = [
		...source.matchAll(new RegExp(`["\`]((?:${sections})\\.[^"\`\\s]+)["\`]`, "g")),
	].map(([, key]) => new RegExp(`^${key.replace(/\$\{.*?\}/g, "\\w+")}$`));

	test("uses every key", () => {
		expect(
			keys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key))),
		).toEqual([]);
	});

	test("names no missing key", () => {
		expect(
			keyPatterns.filter((pattern) => !keys.some((key) => pattern.test(key))),
		).toEqual([]);
	});
});
