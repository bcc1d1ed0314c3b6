import { StyleSheet } from "react-native";
import { RADII, SPACING } from "../../theme/metrics.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { InlineRow } from "../InlineRow.js";
import { TouchTarget } from "../TouchTarget.js";

export function ChipItem({ icon, iconTone = "subtle", tone, children }) {
	return (
		<InlineRow gap={3} style={styles.item}>
			<Icon name={icon} tone={iconTone} size={16} />
			<AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.4}>
				{children}
			</AppText>
		</InlineRow>
	);
}

export function HeaderChip({ children, ...props }) {
	const { backgroundPanel, outlinePanel } = usePalette();
	const colorStyle = { backgroundColor: backgroundPanel, borderColor: outlinePanel };
	return (
		<TouchTarget style={styles.target} {...props}>
			<InlineRow gap={5} style={[styles.chip, colorStyle]}>
				{children}
			</InlineRow>
		</TouchTarget>
	);
}

const styles = StyleSheet.create({
	target: { justifyContent: "center", flexShrink: 1 },
	chip: {
		flexWrap: "wrap",
		borderWidth: 1,
		borderRadius: RADII.panel,
		paddingHorizontal: SPACING.sm,
		paddingVertical: SPACING.sm,
	},
	item: { flexShrink: 1 },
});
