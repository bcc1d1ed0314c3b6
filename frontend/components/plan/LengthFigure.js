import { StyleSheet } from "react-native";
import { useFormatter } from "../../hooks/useFormatter.js";
import { SPACING } from "../../theme/metrics.js";
import { AppText } from "../AppText.js";
import { FigureText } from "../FigureText.js";
import { InlineRow } from "../InlineRow.js";

const MAX_FIGURE_WIDTH = 66;

export function LengthFigure({ lengthMm }) {
	const { formatLength, formatLengthFigure, lengthUnit } = useFormatter();
	return (
		<InlineRow
			accessible
			aria-label={formatLength(lengthMm)}
			gap={SPACING.xs}
			style={styles.row}
		>
			<FigureText size={38} maxWidth={MAX_FIGURE_WIDTH}>
				{formatLengthFigure(lengthMm)}
			</FigureText>
			<AppText variant="captionStrong" tone="subtle">
				{lengthUnit}
			</AppText>
		</InlineRow>
	);
}

const styles = StyleSheet.create({
	row: { alignItems: "baseline", flexWrap: "wrap" },
});
