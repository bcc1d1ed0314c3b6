import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics.js";

/** Lays its children out side by side, centred vertically. */
export function InlineRow({ gap = SPACING.sm, style, ...props }) {
	return <View style={[styles.row, { gap }, style]} {...props} />;
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
});
