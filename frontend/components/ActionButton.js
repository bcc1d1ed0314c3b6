import { ActivityIndicator, StyleSheet } from "react-native";
import { RADII, SPACING } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { getToneColors } from "../theme/palettes.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { TouchTarget } from "./TouchTarget.js";

function getVariantColors(palette, variant) {
	const { fillAction, backgroundPanel, outlinePanel, transparent } = palette;
	return {
		primary: { tone: "onFill", background: fillAction },
		secondary: { tone: "default", background: backgroundPanel, border: outlinePanel },
		tinted: { tone: "action", background: palette.tintAction },
		destructive: { tone: "error", background: palette.tintError },
		plain: { tone: "action", background: transparent },
	}[variant];
}

export function ActionButton({
	title,
	label = title,
	icon,
	variant = "primary",
	isCompact = false,
	isBusy = false,
	style,
	...props
}) {
	const palette = usePalette();
	const { tone, background, border } = getVariantColors(palette, variant);

	return (
		<TouchTarget
			label={label}
			aria-busy={isBusy}
			disabled={isBusy}
			style={[
				styles.button,
				isCompact ? styles.compact : styles.regular,
				{ backgroundColor: background, borderColor: border ?? background },
				style,
			]}
			{...props}
		>
			{isBusy && <ActivityIndicator color={getToneColors(palette, tone).foreground} />}
			{icon && !isBusy && <Icon name={icon} tone={tone} size={isCompact ? 18 : 22} />}
			<AppText variant={isCompact ? "label" : "heading"} tone={tone} align="center">
				{title}
			</AppText>
		</TouchTarget>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		borderWidth: 1,
		paddingVertical: SPACING.xs,
	},
	regular: { minHeight: 56, borderRadius: RADII.button, paddingHorizontal: SPACING.md },
	compact: { borderRadius: RADII.input, paddingHorizontal: SPACING.sm },
});
