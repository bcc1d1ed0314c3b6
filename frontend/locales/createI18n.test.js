import { createI18n } from "./createI18n.js";
import { RESOURCE_LOADERS } from "./resources.js";

jest.mock("./resources.js", () => ({
	RESOURCE_LOADERS: {
		en: { ui: jest.fn(() => ({ save: "Save", blockStep: "{{label}} step {{step}}" })) },
		de: { ui: jest.fn(() => ({ save: "Speichern" })) },
		pl: {
			ui: jest.fn(() => ({ axle_one: "oś", axle_few: "osie", axle_many: "osi" })),
		},
	},
}));

beforeEach(() => jest.clearAllMocks());

test("translates synchronously after creation", () => {
	expect(createI18n("de").t("save")).toBe("Speichern");
});

test("applies a language change synchronously", () => {
	const i18n = createI18n("en");
	i18n.changeLanguage("de");

	expect(i18n.t("save")).toBe("Speichern");
});

test("does not load an unused language", () => {
	createI18n("de");

	expect(RESOURCE_LOADERS.pl.ui).not.toHaveBeenCalled();
});

test("falls back to English for a missing key", () => {
	expect(createI18n("pl").t("save")).toBe("Save");
});

test("selects plural categories on an engine without Intl.PluralRules", () => {
	const { PluralRules } = Intl;
	delete Intl.PluralRules;
	try {
		jest.isolateModules(() => {
			const { t } = require("./createI18n.js").createI18n("pl");

			expect([1, 2, 5].map((count) => t("axle", { count }))).toEqual([
				"oś",
				"osie",
				"osi",
			]);
		});
	} finally {
		Intl.PluralRules = PluralRules;
	}
});

test.each([
	"$t(save)",
	"{{step}}",
	"{{- step}}",
	"{{",
	"$& $1 $$",
	"<b>Tom & Jo's</b>",
	"a/b:c.d",
])("inserts the user's text %s verbatim", (label) => {
	expect(createI18n("en").t("blockStep", { label, step: 2 })).toBe(`${label} step 2`);
});
