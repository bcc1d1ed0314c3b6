import { createContext, useContext, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

export const ReducedMotionContext = createContext(false);

export function useReducedMotion() {
	return useContext(ReducedMotionContext);
}

/** Follows the system setting; the app subscribes once and shares it by context. */
export function useSystemReducedMotion() {
	const [isEnabled, setIsEnabled] = useState(false);

	useEffect(() => {
		AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
		const subscription = AccessibilityInfo.addEventListener(
			"reduceMotionChanged",
			setIsEnabled,
		);
		return () => subscription.remove();
	}, []);

	return isEnabled;
}
