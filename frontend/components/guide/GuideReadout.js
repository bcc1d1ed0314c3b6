import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { useIsShortScreen } from "../../hooks/useIsShortScreen.js";
import { useLayoutSize } from "../../hooks/useLayoutSize.js";
import { RADII, SPACING } from "../../theme/metrics.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { AppText } from "../AppText.js";
import { FigureText } from "../FigureText.js";
import { Icon } from "../Icon.js";
import { InlineRow } from "../InlineRow.js";
import { getGuideMessage } from "./guideMessages.js";

/** Short, because "Stop" is urgent; it only skips a state that lasts a few samples. */
const ANNOUNCEMENT_DELAY_MS = 150;

function ProgressBar({ progress }) {
	const { outlinePanel, fillWarning } = usePalette();
	const width = `${100 * Math.min(progress, 1)}%`;
	return (
		<View style={[styles.track, { backgroundColor: outlinePanel }]}>
			<View style={[styles.bar, { width, backgroundColor: fillWarning }]} />
		</View>
	);
}

export function GuideReadout({ guide, frame, progress }) {
	const { t } = useTranslation();
	const { formatLengthFigure, units } = useFormatter();
	const [{ width }, handleLayout] = useLayoutSize({ width: 328 });
	const isShortScreen = useIsShortScreen();
	const figureSize = isShortScreen ? 150 : 210;

	const { icon, titleKey, captionKey } = getGuideMessage(guide, frame, units);
	const title = t(titleKey);
	const caption = t(captionKey);
	const hasFigure = frame.remainingMm !== null && !frame.isLevel;
	const figure = hasFigure && formatLengthFigure(Math.abs(frame.remainingMm));
	useAnnouncement(title, ANNOUNCEMENT_DELAY_MS);

	return (
		<View
			accessible
			testID={`guide-${frame.state}`}
			aria-label={[title, figure, caption].filter(Boolean).join(" ")}
			onLayout={handleLayout}
			style={styles.readout}
		>
			<InlineRow>
				{hasFigure && <Icon name={icon} tone="warning" size={36} />}
				<AppText
					variant="display"
					tone="warning"
					align="center"
					style={!isShortScreen && styles.title}
				>
					{title}
				</AppText>
			</InlineRow>
			<View style={[styles.figure, { height: figureSize * 1.12 }]}>
				{hasFigure ? (
					<FigureText testID="guide-figure" size={figureSize} maxWidth={width}>
						{figure}
					</FigureText>
				) : (
					<Icon name={icon} size={figureSize * 0.8} />
				)}
			</View>
			<AppText
				variant="heading"
				tone="subtle"
				align="center"
				maxFontSizeMultiplier={1.3}
				style={styles.caption}
			>
				{caption}
			</AppText>
			{frame.state !== "noSignal" && (
				<ProgressBar progress={frame.state === "reached" ? 1 : progress} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	readout: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
	title: { fontSize: 34, lineHeight: 40 },
	figure: { justifyContent: "center" },
	caption: { fontSize: 22, lineHeight: 27, marginBottom: SPACING.lg },
	track: { alignSelf: "stretch", borderRadius: RADII.pill, overflow: "hidden" },
	bar: { height: 14, borderRadius: RADII.pill },
});
