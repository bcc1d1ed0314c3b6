import { StyleSheet } from "react-native";
import { RADII, SPACING } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { getToneColors } from "../theme/palettes.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { InlineRow } from "./InlineRow.js";

export function StatusChip({ icon, tone, title }) {
	const backgroundColor = getToneColors(usePalette(), tone).tint;
	return (
		<InlineRow gap={SPACING.xs} style={[styles.chip, { backgroundColor }]}>
			<Icon name={icon} tone={tone} size={13} />
			<AppText variant="small" tone={tone}>
				{title}
			</AppText>
		</InlineRow>
	);
}

const styles = StyleSheet.create({
	chip: {
		alignSelf: "flex-start",
		maxWidth: "100%",
		borderRadius: RADII.tile,
		paddingHorizontal: 6,
		paddingVertical: SPACING.xs,
	},
});
