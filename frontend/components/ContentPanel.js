import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";

export function usePanelStyle(isSelected = false) {
	const palette = usePalette();
	return {
		borderRadius: RADII.panel,
		borderWidth: 1,
		backgroundColor: palette.backgroundPanel,
		borderColor: isSelected ? palette.foregroundAction : palette.outlinePanel,
		boxShadow: palette.panelShadow,
	};
}

export function ContentPanel({ style, ...props }) {
	return <View style={[usePanelStyle(), styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
	panel: { padding: SPACING.lg, gap: SPACING.md },
});
