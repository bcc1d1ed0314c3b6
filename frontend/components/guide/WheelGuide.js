import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getPlanEntry } from "../../domain/blockPlan.js";
import { createGuide, getGuideProgress } from "../../domain/guideFrame.js";
import { JOCKEY_WHEEL } from "../../domain/wheelGeometry.js";
import { useGuideFrame } from "../../hooks/useGuideFrame.js";
import { useIsShortScreen } from "../../hooks/useIsShortScreen.js";
import { PaletteContext, usePalette } from "../../theme/PaletteContext.js";
import { GUIDE_PALETTES } from "../../theme/palettes.js";
import { NoticeBanner } from "../NoticeBanner.js";
import { ScreenLayout } from "../ScreenLayout.js";
import { SourceBanner } from "../SourceBanner.js";
import { GuideDrawing } from "./GuideDrawing.js";
import { GuideHeader } from "./GuideHeader.js";
import { GuideReadout } from "./GuideReadout.js";

/** The live guide of one wheel. Its state colors the whole screen, `footer` included. */
export function WheelGuide({ measurement, wheel, footer }) {
	const { t } = useTranslation();
	const guide = useMemo(() => createGuide(measurement, wheel), [measurement, wheel]);
	const frame = useGuideFrame(guide);
	const appPalette = usePalette();
	const palette = GUIDE_PALETTES[frame.state] ?? appPalette;
	const drawingHeight = useIsShortScreen() ? 120 : 176;
	const entry = getPlanEntry(measurement.plan, wheel);
	const progress = getGuideProgress(guide, frame);

	return (
		<PaletteContext value={palette}>
			<StatusBar style={palette.isDark ? "light" : "dark"} />
			<ScreenLayout
				header={<GuideHeader guide={guide} entry={entry} />}
				footer={footer}
				hasStorageBanner={false}
				contentStyle={styles.content}
			>
				{wheel === JOCKEY_WHEEL && frame.state === "approaching" && (
					<NoticeBanner icon="warning" message={t("guide.unhitchFirst")} />
				)}
				<GuideReadout guide={guide} frame={frame} progress={progress} />
				{frame.state === "noSignal" ? (
					<SourceBanner />
				) : (
					<GuideDrawing
						guide={guide}
						entry={entry}
						progress={progress}
						remainingMm={frame.remainingMm}
						height={drawingHeight}
					/>
				)}
			</ScreenLayout>
		</PaletteContext>
	);
}

const styles = StyleSheet.create({
	content: { paddingBottom: 0 },
});
