import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

const SHORT_SCREEN_HEIGHT = 730;

export function useIsShortScreen() {
	const { top, bottom } = useSafeAreaInsets();
	return useSafeAreaFrame().height - top - bottom < SHORT_SCREEN_HEIGHT;
}
