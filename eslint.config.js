import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

/** Each frontend directory, with the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
	domain: ["stores", "services", "hooks", "components", "screens", "theme", "locales"],
	services: ["stores", "hooks", "components", "screens", "navigation"],
	stores: ["services", "hooks", "components", "screens", "navigation"],
	hooks: ["services", "components", "screens"],
	components: ["services", "screens"],
	screens: ["services"],
};

const importZones = [
	...Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) => ({
		target: `./frontend/${directory}`,
		from: forbiddenDirectories.map((name) => `./frontend/${name}`),
	})),
	{ target: "./frontend", from: ["./dev", "./backend", "./tests"] },
	{ target: "./backend", from: ["./dev", "./frontend", "./tests"] },
];

const HERMES_MESSAGE = "Hermes does not implement this API, although Node does.";
const apisMissingInHermes = [
	...["toSorted", "toReversed", "toSpliced", "formatToParts"].map((property) => ({
		property,
	})),
	...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
	...["RelativeTimeFormat", "ListFormat", "Locale", "DisplayNames", "Segmenter"].map(
		(property) => ({ object: "Intl", property }),
	),
	...["timeout", "any"].map((property) => ({ object: "AbortSignal", property })),
].map((api) => ({ ...api, message: HERMES_MESSAGE }));

const forbiddenShippedSyntax = [
	{
		selector: "Property[key.name=/^(signDisplay|notation)$/]",
		message: "Intl.NumberFormat on iOS Hermes ignores signDisplay and notation.",
	},
	{
		selector: "Literal[value='web']",
		message: "Shipped code has no browser branch; pass a stand-in from dev/.",
	},
];

const forbiddenInterfaceSyntax = [
	{
		selector: "Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]",
		message: "Color values belong in frontend/theme/.",
	},
	{
		selector:
			"JSXAttribute[name.name=/^(label|title|message|subtitle|placeholder|aria-label)$/] > Literal",
		message: "User-facing text must come from a translation key.",
	},
];

export default [
	{ ignores: ["**/dist/", "**/.expo/", "frontend/android/", "frontend/ios/"] },
	js.configs.recommended,
	react.configs.flat.recommended,
	react.configs.flat["jsx-runtime"],
	{
		plugins: { import: importPlugin, "react-hooks": reactHooks },
		languageOptions: { ecmaVersion: "latest", globals: globals["shared-node-browser"] },
		settings: { react: { version: "19.2" } },
		rules: {
			eqeqeq: "error",
			"no-unused-vars": ["error", { ignoreRestSiblings: true }],
			"prefer-const": "error",
			"react/prop-types": "off",
			"react-hooks/rules-of-hooks": "error",
			"react-hooks/exhaustive-deps": "error",
		},
	},
	{
		files: ["{backend,benchmarks,dev,scripts,tests}/**", "**/*.cjs", "**/*.test.js"],
		languageOptions: { globals: globals.node },
	},
	{
		files: ["tests/**", "backend/testSupport/**", "**/*.test.js"],
		languageOptions: { globals: globals.jest },
	},
	{
		files: ["{frontend,backend}/**/*.js"],
		ignores: ["**/*.test.js"],
		rules: { "import/no-restricted-paths": ["error", { zones: importZones }] },
	},
	{
		files: ["frontend/**/*.js"],
		ignores: ["**/*.test.js"],
		languageOptions: { globals: { require: "readonly", process: "readonly" } },
		rules: {
			"no-restricted-properties": ["error", ...apisMissingInHermes],
			"no-restricted-syntax": ["error", ...forbiddenShippedSyntax],
			"react/jsx-no-literals": "error",
		},
	},
	{
		files: ["frontend/{screens,components}/**/*.js"],
		ignores: ["**/*.test.js"],
		rules: {
			"no-restricted-syntax": [
				"error",
				...forbiddenShippedSyntax,
				...forbiddenInterfaceSyntax,
			],
		},
	},
	{
		files: ["frontend/domain/**/*.js"],
		rules: {
			"no-restricted-imports": [
				"error",
				{ patterns: ["react", "react-*", "expo", "expo-*", "zustand"] },
			],
		},
	},
];
