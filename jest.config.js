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
	transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
};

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
			...sharedOptions,
			displayName: "node",
			testMatch: [
				"<rootDir>/{backend,dev}/**/*.test.js",
				"<rootDir>/frontend/{domain,stores,locales,theme,plugins}/**/*.test.js",
			],
		},
		createPhoneProject("ios"),
		createPhoneProject("android"),
		{
			...sharedOptions,
			displayName: "build",
			testMatch: ["<rootDir>/tests/{build,browser}/**/*.test.js"],
		},
	],
};
