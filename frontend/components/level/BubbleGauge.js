import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getTiltStatus } from "../../domain/tilt.js";
import { useLayoutSize } from "../../hooks/useLayoutSize.js";
import { useReadingStore } from "../../hooks/useStores.js";
import { selectShownTilt } from "../../stores/readingStore.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { getToneColors } from "../../theme/palettes.js";
import { SectionLabel } from "../SectionLabel.js";
import { Bubble } from "./Bubble.js";
import { GaugeDial } from "./GaugeDial.js";

const MIN_SIZE = 72;
const MAX_SIZE = 340;
/** In a smaller dial the word would cover the zones; the arrow remains. */
const MIN_LABELLED_SIZE = 170;

/** Fills the height that its parent has left. */
export function BubbleGauge({ toleranceDeg }) {
	const { t } = useTranslation();
	const [{ width, height }, handleLayout] = useLayoutSize({ width: 0, height: 0 });
	const size = Math.min(width, height, MAX_SIZE);
	const status = useReadingStore((state) => {
		const tilt = selectShownTilt(state);
		return tilt ? getTiltStatus(tilt, toleranceDeg) : "subtle";
	});
	const color = getToneColors(usePalette(), status).fill;

	return (
		<View
			aria-hidden
			testID={`gauge-${status}`}
			style={styles.area}
			onLayout={handleLayout}
		>
			<View style={styles.gauge}>
				<GaugeDial size={size} ringColor={color} />
				{size >= MIN_LABELLED_SIZE && (
					<SectionLabel
						allowFontScaling={false}
						style={[styles.label, { top: size * 0.12 }]}
					>
						{t("sides.front")}
					</SectionLabel>
				)}
				{status !== "subtle" && (
					<Bubble gaugeRadius={size / 2} toleranceDeg={toleranceDeg} color={color} />
				)}
			</View>
		</View>
	);
}

const centered = { alignItems: "center", justifyContent: "center" };

const styles = StyleSheet.create({
	area: { ...centered, flexGrow: 1, minHeight: MIN_SIZE },
	gauge: { ...centered, position: "absolute" },
	label: { position: "absolute", fontSize: 11 },
});
