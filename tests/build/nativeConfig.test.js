import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

const FRONTEND_DIRECTORY = path.join(__dirname, "../../frontend");
const LANGUAGE_CODES =
	"bg cs da de el en es et fi fr ga hr hu it lt lv mt nl pl pt ro sk sl sv".split(" ");
const USAGE_KEYS = [
	"NSBluetoothAlwaysUsageDescription",
	"NSMicrophoneUsageDescription",
	"NSMotionUsageDescription",
];

let config;
let manifest;
let infoPlist;

function readFrontendJson(relativePath) {
	return JSON.parse(readFileSync(path.join(FRONTEND_DIRECTORY, relativePath), "utf8"));
}

function getPermissionNames(elementName, { isRemoved }) {
	return manifest[elementName]
		.filter((entry) => (entry.$["tools:node"] === "remove") === isRemoved)
		.map((entry) => entry.$["android:name"].replace("android.permission.", ""))
		.sort();
}

beforeAll(() => {
	const output = execFileSync(
		process.execPath,
		[require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
		{
			cwd: FRONTEND_DIRECTORY,
			env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
			encoding: "utf8",
		},
	);
	config = JSON.parse(output);
	manifest = config._internal.modResults.android.manifest.manifest;
	infoPlist = config._internal.modResults.ios.infoPlist;
});

describe("Android", () => {
	test("requests no location, microphone, activity, storage or service permission", () => {
		expect(getPermissionNames("uses-permission", { isRemoved: false })).toEqual([
			"BLUETOOTH",
			"BLUETOOTH_ADMIN",
			"BLUETOOTH_CONNECT",
			"BLUETOOTH_SCAN",
			"HIGH_SAMPLING_RATE_SENSORS",
			"INTERNET",
			"MODIFY_AUDIO_SETTINGS",
			"VIBRATE",
		]);
		expect(getPermissionNames("uses-permission-sdk-23", { isRemoved: false })).toEqual(
			[],
		);
	});

	test("removes the permissions that library manifests would merge in", () => {
		const locationPermissions = ["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION"];
		expect(getPermissionNames("uses-permission-sdk-23", { isRemoved: true })).toEqual(
			locationPermissions,
		);
		expect(getPermissionNames("uses-permission", { isRemoved: true })).toEqual(
			expect.arrayContaining([
				...locationPermissions,
				"ACTIVITY_RECOGNITION",
				"READ_EXTERNAL_STORAGE",
				"WRITE_EXTERNAL_STORAGE",
			]),
		);
	});

	test("declares that Bluetooth scans are not used for location", () => {
		const scanEntry = manifest["uses-permission"].find((entry) =>
			entry.$["android:name"].endsWith("BLUETOOTH_SCAN"),
		);
		expect(scanEntry.$["android:usesPermissionFlags"]).toBe("neverForLocation");
	});

	test("declares no service", () => {
		expect(manifest.application[0].service ?? []).toEqual([]);
	});

	test("disables backup and device transfer", () => {
		expect(manifest.application[0].$).toMatchObject({
			"android:allowBackup": "false",
			"android:dataExtractionRules": "@xml/data_extraction_rules",
		});
	});

	test("is locked to portrait", () => {
		expect(manifest.application[0].activity[0].$["android:screenOrientation"]).toBe(
			"portrait",
		);
	});
});

describe("iOS", () => {
	test("has no location string and no background mode", () => {
		expect(Object.keys(infoPlist).filter((key) => key.startsWith("NSLocation"))).toEqual(
			[],
		);
		expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
	});

	test("has the same usage strings as the English translation", () => {
		expect(infoPlist).toMatchObject(readFrontendJson(config.locales.en).ios);
	});

	test("declares every supported language", () => {
		expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGE_CODES);
	});

	test("follows the system appearance", () => {
		expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
	});
});

// Expo copies top-level keys into Android's resources, and does not escape the values.
test("each translation has the usage strings under ios only, without double quotes", () => {
	for (const localePath of Object.values(config.locales)) {
		const translation = readFrontendJson(localePath);
		expect(Object.keys(translation)).toEqual(["ios"]);
		expect(Object.keys(translation.ios).sort()).toEqual(USAGE_KEYS);
		expect(Object.values(translation.ios).join()).not.toContain('"');
	}
});

test("every image that app.json names exists", () => {
	const imagePaths = JSON.stringify(readFrontendJson("app.json")).match(/[^"]+\.png/g);
	const missingPaths = imagePaths.filter(
		(imagePath) => !existsSync(path.join(FRONTEND_DIRECTORY, imagePath)),
	);
	expect(missingPaths).toEqual([]);
});
