import { StyleSheet, View } from "react-native";
import { useAlertAnnouncement } from "../hooks/useAlertAnnouncement.js";
import { useIsLargeText } from "../hooks/useIsLargeText.js";
import { RADII, SPACING } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { getToneColors } from "../theme/palettes.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { InlineRow } from "./InlineRow.js";
import { TouchTarget } from "./TouchTarget.js";

/** A longer message keeps the whole width, with its actions below it. */
const MAX_INLINE_LENGTH = 64;

/** `actions` is a list of `{ title, onPress }`. */
export function NoticeBanner({ icon, tone = "warning", message, actions = [] }) {
	const backgroundColor = getToneColors(usePalette(), tone).tint;
	const isLargeText = useIsLargeText();
	const isInline =
		actions.length === 1 && message.length <= MAX_INLINE_LENGTH && !isLargeText;
	useAlertAnnouncement(tone === "warning" || tone === "error" ? message : null);

	return (
		<View style={[styles.banner, { backgroundColor }]}>
			<InlineRow
				accessible
				role="alert"
				aria-live="polite"
				style={[styles.message, !isInline && styles.fullWidth]}
			>
				<Icon name={icon} tone={tone} size={18} />
				<AppText variant="captionStrong" tone={tone}>
					{message}
				</AppText>
			</InlineRow>
			{actions.length > 0 && (
				<InlineRow
					gap={SPACING.lg}
					style={isInline ? styles.inlineActions : styles.actionsBelow}
				>
					{actions.map(({ title, onPress }) => (
						<TouchTarget
							key={title}
							label={title}
							onPress={onPress}
							style={styles.action}
						>
							<AppText variant="captionStrong" align="right" style={styles.actionText}>
								{title}
							</AppText>
						</TouchTarget>
					))}
				</InlineRow>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: SPACING.lg,
		borderRadius: RADII.input,
		paddingHorizontal: SPACING.md,
	},
	message: { flexGrow: 1, flexBasis: 0, paddingVertical: 10 },
	fullWidth: { flexBasis: "100%" },
	inlineActions: { maxWidth: "42%" },
	actionsBelow: { maxWidth: "100%", marginTop: -SPACING.md },
	action: { flexShrink: 1, justifyContent: "center" },
	actionText: { textDecorationLine: "underline" },
});
