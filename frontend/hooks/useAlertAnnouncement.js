import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Speaks `message` on iOS, which ignores the `aria-live` that serves Android. */
export function useAlertAnnouncement(message) {
	useEffect(() => {
		if (!message || Platform.OS !== "ios") return;
		AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
	}, [message]);
}
