import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { getToneColors } from "../theme/palettes.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { InlineRow } from "./InlineRow.js";
import { TouchTarget } from "./TouchTarget.js";

/** `actions` is a list of `{ title, onPress }`; they wrap below a long message. */
export function NoticeBanner({ icon, tone = "warning", message, actions = [] }) {
	const backgroundColor = getToneColors(usePalette(), tone).tint;
	return (
		<View style={[styles.banner, { backgroundColor }]}>
			<InlineRow accessible role="alert" aria-live="polite" style={styles.message}>
				<Icon name={icon} tone={tone} size={18} />
				<AppText variant="captionStrong" tone={tone}>
					{message}
				</AppText>
			</InlineRow>
			{actions.length > 0 && (
				<InlineRow gap={SPACING.lg} style={styles.actions}>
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
	message: { flexGrow: 1, flexBasis: 170, paddingVertical: 10 },
	actions: { maxWidth: "100%" },
	action: { flexShrink: 1, justifyContent: "center" },
	actionText: { textDecorationLine: "underline" },
});
