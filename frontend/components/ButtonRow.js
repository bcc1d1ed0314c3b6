import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics.js";

/** Buttons side by side, or stacked when their titles need the width. */
export function ButtonRow({ children }) {
	return (
		<View style={styles.row}>
			{Children.toArray(children).map((button) => (
				<View key={button.key} style={styles.cell}>
					{button}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	cell: { flexGrow: 1, minWidth: "34%", maxWidth: "100%" },
});
