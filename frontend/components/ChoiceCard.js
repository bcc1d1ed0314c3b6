import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../theme/metrics.js";
import { AppText } from "./AppText.js";
import { usePanelStyle } from "./ContentPanel.js";
import { Icon } from "./Icon.js";
import { TouchTarget } from "./TouchTarget.js";

/** One option of a radio group, with its drawing as children. */
export function ChoiceCard({ title, isSelected, onSelect, children }) {
	return (
		<TouchTarget
			role="radio"
			label={title}
			aria-checked={isSelected}
			onPress={() => !isSelected && onSelect()}
			style={[usePanelStyle(isSelected), styles.card]}
		>
			{children}
			<AppText
				variant="captionStrong"
				tone={isSelected ? "action" : "default"}
				align="center"
				maxFontSizeMultiplier={1.3}
			>
				{title}
			</AppText>
			{isSelected && (
				<View style={styles.mark}>
					<Icon name="checkmark-circle" tone="action" size={16} />
				</View>
			)}
		</TouchTarget>
	);
}

const styles = StyleSheet.create({
	card: {
		flex: 1,
		alignItems: "center",
		gap: SPACING.xs,
		paddingHorizontal: 2,
		paddingVertical: SPACING.sm,
		borderRadius: RADII.button,
	},
	mark: { position: "absolute", top: 3, left: 3 },
});
