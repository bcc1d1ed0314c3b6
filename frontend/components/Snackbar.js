import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppStore } from "../hooks/useStores.js";
import { RADII, SPACING } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { AppText } from "./AppText.js";

const VISIBLE_DURATION_MS = 3500;
/** Clears the sticky footer's button. */
const BOTTOM_OFFSET = 80;

export function Snackbar() {
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const snackbar = useAppStore((state) => state.snackbar);
	const hideSnackbar = useAppStore((state) => state.hideSnackbar);

	useEffect(() => {
		if (snackbar === null) return undefined;
		AccessibilityInfo.announceForAccessibility(snackbar.message);
		const timeoutId = setTimeout(hideSnackbar, VISIBLE_DURATION_MS);
		return () => clearTimeout(timeoutId);
	}, [snackbar, hideSnackbar]);

	if (snackbar === null) return null;
	const positionStyle = {
		bottom: insets.bottom + BOTTOM_OFFSET,
		backgroundColor: palette.foregroundDefault,
	};
	return (
		<View style={[styles.snackbar, positionStyle]}>
			<AppText variant="label" style={{ color: palette.backgroundPage }}>
				{snackbar.message}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	snackbar: {
		position: "absolute",
		left: SPACING.lg,
		right: SPACING.lg,
		padding: SPACING.lg,
		borderRadius: RADII.input,
		pointerEvents: "none",
	},
});
