import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.3;

/** Whether the system text is so large that it needs the width of what stands beside it. */
export function useIsLargeText() {
	return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
