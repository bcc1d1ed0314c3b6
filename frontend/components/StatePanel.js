import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics.js";
import { AppText } from "./AppText.js";
import { IconTile } from "./IconTile.js";

/** An empty, waiting or error state: a picture, a sentence and, as children, a next step. */
export function StatePanel({ icon, tone, drawing, title, message, children }) {
	return (
		<View style={styles.panel}>
			{drawing ?? <IconTile name={icon} tone={tone} size={72} />}
			<AppText role="heading" variant="title" align="center" style={styles.text}>
				{title}
			</AppText>
			<AppText tone="subtle" align="center" style={styles.text}>
				{message}
			</AppText>
			<View style={styles.actions}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	panel: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.md,
		padding: SPACING.lg,
	},
	text: { alignSelf: "stretch", flexShrink: 0 },
	actions: { alignSelf: "stretch", gap: SPACING.sm, marginTop: SPACING.xs },
});
