const UNTRANSPILED_PACKAGES = [
	"(jest-)?react-native",
	"@react-native",
	"@react-navigation",
	"standard-navigation",
	"expo",
	"@expo",
	"d3-",
	"internmap",
	"get-port",
];

const sharedOptions = {
	transform: { "\\.mjs$": "babel-jest" },
	transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
};

const nodeOptions = { ...sharedOptions, transform: { "\\.m?js$": "babel-jest" } };

function createPhoneProject(platform) {
	return {
		...sharedOptions,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		setupFilesAfterEnv: ["<rootDir>/tests/support/setupPhone.js"],
		testMatch: [
			"<rootDir>/frontend/{services,components,hooks}/**/*.test.js",
			"<rootDir>/tests/{acceptance,app}/**/*.test.js",
		],
	};
}

export default {
	testTimeout: 60_000,
	projects: [
		{
			...nodeOptions,
			displayName: "node",
			testMatch: [
				"<rootDir>/{backend,dev}/**/*.test.js",
				"<rootDir>/frontend/{domain,stores,locales,theme,plugins}/**/*.test.js",
			],
		},
		createPhoneProject("ios"),
		createPhoneProject("android"),
		{
			...nodeOptions,
			displayName: "build",
			testMatch: ["<rootDir>/tests/{build,browser}/**/*.test.js"],
		},
	],
};
