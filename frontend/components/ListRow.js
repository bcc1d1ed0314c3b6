import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../hooks/useIsLargeText.js";
import { SPACING } from "../theme/metrics.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { IconTile } from "./IconTile.js";
import { TouchTarget } from "./TouchTarget.js";

/** A row of a ListGroup. With `onPress` it is a control and ends in a chevron. */
export function ListRow({
	title,
	subtitle,
	value,
	icon,
	tone = "action",
	titleTone = "default",
	leading = icon && <IconTile name={icon} tone={tone} />,
	onPress,
	trailing = onPress && <Icon name="chevron-forward" tone="subtle" size={18} />,
	children,
	...props
}) {
	const isLargeText = useIsLargeText();
	const valueText = Boolean(value) && (
		<AppText tone="subtle" style={!isLargeText && styles.value}>
			{value}
		</AppText>
	);
	const content = (
		<>
			{!isLargeText && leading}
			<View style={styles.text}>
				<AppText variant="label" tone={titleTone}>
					{title}
				</AppText>
				{Boolean(subtitle) && (
					<AppText variant="caption" tone="subtle">
						{subtitle}
					</AppText>
				)}
				{isLargeText && valueText}
				{children}
			</View>
			{!isLargeText && valueText}
			{trailing}
		</>
	);

	if (!onPress) return <View style={styles.row}>{content}</View>;
	const label = [title, subtitle, value].filter(Boolean).join(", ");
	return (
		<TouchTarget label={label} onPress={onPress} style={styles.row} {...props}>
			{content}
		</TouchTarget>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		minHeight: 60,
		paddingHorizontal: SPACING.lg,
		paddingVertical: 10,
	},
	text: { flex: 1, gap: 2 },
	value: { maxWidth: "40%", textAlign: "right" },
});
