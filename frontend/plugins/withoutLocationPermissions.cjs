const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const ELEMENT_NAME = "uses-permission-sdk-23";
const LOCATION_PERMISSIONS = [
	"android.permission.ACCESS_COARSE_LOCATION",
	"android.permission.ACCESS_FINE_LOCATION",
];

/**
 * The Bluetooth plugin and RxAndroidBle declare location as `uses-permission-sdk-23`,
 * which `android.blockedPermissions` does not cover. List this plugin before
 * react-native-ble-plx: manifest mods run in reverse order.
 */
module.exports = function withoutLocationPermissions(config) {
	return withAndroidManifest(config, (modConfig) => {
		const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(
			modConfig.modResults,
		);
		const otherEntries = (manifest[ELEMENT_NAME] ?? []).filter(
			(entry) => !LOCATION_PERMISSIONS.includes(entry.$["android:name"]),
		);
		const removalEntries = LOCATION_PERMISSIONS.map((name) => ({
			$: { "android:name": name, "tools:node": "remove" },
		}));
		manifest[ELEMENT_NAME] = [...otherEntries, ...removalEntries];
		return modConfig;
	});
};
