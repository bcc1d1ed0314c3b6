import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` through the screen reader once it has lasted for `delayMs`. */
export function useAnnouncement(message, delayMs) {
	const isFocused = useIsFocused();

	useEffect(() => {
		if (!isFocused) return undefined;
		const timeoutId = setTimeout(
			() => AccessibilityInfo.announceForAccessibility(message),
			delayMs,
		);
		return () => clearTimeout(timeoutId);
	}, [isFocused, message, delayMs]);
}
