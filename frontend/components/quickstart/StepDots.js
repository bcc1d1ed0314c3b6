import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../theme/metrics.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { InlineRow } from "../InlineRow.js";

export function StepDots({ pageIndex, pageCount }) {
	const { t } = useTranslation();
	const { fillAction, outlineControl } = usePalette();
	const label = t("quickstart.progress", { page: pageIndex + 1, total: pageCount });

	return (
		<InlineRow accessible aria-label={label} aria-live="polite" style={styles.row}>
			{Array.from({ length: pageCount }, (_, index) => (
				<View
					key={index}
					style={[
						styles.dot,
						index === pageIndex
							? { width: 24, backgroundColor: fillAction }
							: { backgroundColor: outlineControl },
					]}
				/>
			))}
		</InlineRow>
	);
}

const styles = StyleSheet.create({
	row: { justifyContent: "center", paddingBottom: SPACING.md },
	dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
