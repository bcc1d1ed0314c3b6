import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getAngleStatus, getLowSide } from "../../domain/tilt.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { useLayoutSize } from "../../hooks/useLayoutSize.js";
import { useReadingStore } from "../../hooks/useStores.js";
import { SPACING } from "../../theme/metrics.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { getToneColors } from "../../theme/palettes.js";
import { AppText } from "../AppText.js";
import { ContentPanel } from "../ContentPanel.js";
import { FigureText, NO_VALUE } from "../FigureText.js";
import { Icon } from "../Icon.js";
import { InlineRow } from "../InlineRow.js";
import { SectionLabel } from "../SectionLabel.js";
import { TiltDrawing } from "./TiltDrawing.js";

const STATUS_ICONS = {
	success: "checkmark-circle",
	warning: "arrow-down-circle",
	error: "alert-circle",
	subtle: "remove-circle-outline",
};

function getCaptionKey(axis, angleDeg, status) {
	if (status === "subtle") return "level.noReading";
	if (status === "success") return "level.isLevel";
	const lowSide = getLowSide(axis, angleDeg);
	return `level.low.${lowSide}`;
}

/** One axis of the tilt that `selectTilt` picks from the reading store. */
export function AxisReadout({ axis, vehicle, selectTilt, isCompact }) {
	const { t } = useTranslation();
	const { formatSignedAngle } = useFormatter();
	const [{ width }, handleLayout] = useLayoutSize({ width: 160 });
	const angleDeg = useReadingStore((state) => selectTilt(state)?.[axis] ?? null);

	const hasValue = angleDeg !== null;
	const status = hasValue ? getAngleStatus(angleDeg, vehicle.toleranceDeg) : "subtle";
	const title = t(`level.axis.${axis}`);
	const figure = hasValue ? formatSignedAngle(angleDeg) : NO_VALUE;
	const caption = t(getCaptionKey(axis, angleDeg, status));

	return (
		<ContentPanel
			accessible
			testID={`readout-${axis}`}
			aria-label={[title, hasValue && figure, caption].filter(Boolean).join(", ")}
			onLayout={handleLayout}
			style={[styles.panel, isCompact && styles.compactPanel]}
		>
			<SectionLabel maxFontSizeMultiplier={1.3}>{title}</SectionLabel>
			<FigureText
				tone={status}
				size={isCompact ? 40 : 52}
				maxWidth={width - 2 * SPACING.md}
			>
				{figure}
			</FigureText>
			<InlineRow gap={SPACING.xs} style={styles.caption}>
				<Icon name={STATUS_ICONS[status]} tone={status} size={16} />
				<AppText
					variant={isCompact ? "captionStrong" : "label"}
					tone={status}
					maxFontSizeMultiplier={1.4}
				>
					{caption}
				</AppText>
			</InlineRow>
			<TiltDrawing
				axis={axis}
				angleDeg={angleDeg ?? 0}
				vehicle={vehicle}
				color={getToneColors(usePalette(), status).fill}
				height={isCompact ? 52 : 82}
			/>
		</ContentPanel>
	);
}

const styles = StyleSheet.create({
	panel: { flex: 1, gap: 0, padding: SPACING.md, paddingBottom: SPACING.sm },
	compactPanel: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
	caption: { flexGrow: 1, alignItems: "flex-start", marginBottom: SPACING.xs },
});
