import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter.js";
import { useIsLargeText } from "../../hooks/useIsLargeText.js";
import { SPACING } from "../../theme/metrics.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { getToneColors } from "../../theme/palettes.js";
import { ActionButton } from "../ActionButton.js";
import { AppText } from "../AppText.js";
import { ContentPanel } from "../ContentPanel.js";
import { FigureText, NO_VALUE } from "../FigureText.js";
import { Icon } from "../Icon.js";
import { InlineRow } from "../InlineRow.js";
import { AlternativesSheet, getPlaceDescription } from "./AlternativesSheet.js";
import { getConditionIcon, getConditionTone } from "./conditionIcons.js";

export function CurrentWeather({ weather }) {
	const { t } = useTranslation();
	const palette = usePalette();
	const isLargeText = useIsLargeText();
	const { formatShortTemperature, formatSpeed, formatTemperature } = useFormatter();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { current } = weather;
	const hasTemperature = current.tempC !== null;
	const description = getPlaceDescription(weather);
	const windLines = [
		current.windMs !== null && t("weather.wind", { speed: formatSpeed(current.windMs) }),
		current.gustMs !== null && t("weather.gusts", { speed: formatSpeed(current.gustMs) }),
	].filter(Boolean);

	return (
		<ContentPanel style={styles.panel}>
			<InlineRow gap={0} style={styles.wrappingRow}>
				<View style={styles.place}>
					<AppText role="heading" variant="title">
						{weather.placeName}
					</AppText>
					{description !== "" && (
						<AppText variant="caption" tone="subtle">
							{description}
						</AppText>
					)}
				</View>
				{weather.alternatives.length > 0 && (
					<ActionButton
						isCompact
						variant="plain"
						title={t("weather.notThisOne")}
						onPress={() => setIsSheetOpen(true)}
						style={styles.alternativesButton}
					/>
				)}
			</InlineRow>
			<InlineRow gap={SPACING.md} style={styles.wrappingRow}>
				<FigureText
					size={72}
					maxWidth={118}
					aria-label={hasTemperature ? formatTemperature(current.tempC) : undefined}
				>
					{hasTemperature ? formatShortTemperature(current.tempC) : NO_VALUE}
				</FigureText>
				<View style={isLargeText ? styles.wideDetails : styles.details}>
					<AppText variant="label">{t(`weather.condition.${current.condition}`)}</AppText>
					{windLines.map((line) => (
						<AppText key={line} variant="caption" tone="subtle">
							{line}
						</AppText>
					))}
				</View>
				{!isLargeText && (
					<Icon
						name={getConditionIcon(current)}
						size={52}
						color={getToneColors(palette, getConditionTone(current)).fill}
					/>
				)}
			</InlineRow>
			{isSheetOpen && <AlternativesSheet onClose={() => setIsSheetOpen(false)} />}
		</ContentPanel>
	);
}

const styles = StyleSheet.create({
	panel: { gap: SPACING.xs },
	wrappingRow: { flexWrap: "wrap" },
	place: { flexGrow: 1, flexBasis: 150 },
	alternativesButton: { marginHorizontal: -SPACING.sm },
	details: { flex: 1 },
	wideDetails: { flexBasis: "100%" },
});
