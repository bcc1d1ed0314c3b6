import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Linking } from "react-native";

/** Keeps the splash screen up from construction until `hideSplashScreen`. */
export function createSystemUiService() {
	preventAutoHideAsync();

	return {
		hideSplashScreen: hide,

		/** Makes the keyboard, the system bars and the root view follow the app's theme. */
		applyAppearance(appearance, backgroundColor) {
			Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
			setBackgroundColorAsync(backgroundColor);
		},

		openSettings: () => Linking.openSettings(),
		/** Does nothing on a phone without a browser. */
		openUrl: (url) => Linking.openURL(url).catch(() => {}),
	};
}
