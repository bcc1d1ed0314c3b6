import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { Platform, Vibration } from "react-native";

const ANDROID_PULSE_MS = 45;
/** iOS ignores the duration and plays its fixed system vibration. */
const LONG_VIBRATION_MS = 800;
/** Android alternates delays and durations; iOS takes only the delays between starts. */
const WARNING_PATTERNS_MS = { android: [0, 300, 200, 300], ios: [0, 600] };

/**
 * Long and warning signals use the system vibration, which is stronger than expo-haptics'
 * feedback on both platforms.
 */
export function createHapticsService() {
	return {
		playPulse() {
			// Android's heaviest impact has only 27% amplitude, and iOS's system vibration
			// outlasts a 100 ms interval.
			if (Platform.OS === "android") Vibration.vibrate(ANDROID_PULSE_MS);
			else impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
		},
		playLong: () => Vibration.vibrate(LONG_VIBRATION_MS),
		playWarning: () => Vibration.vibrate(WARNING_PATTERNS_MS[Platform.OS]),
		cancel: () => Vibration.cancel(),
	};
}
