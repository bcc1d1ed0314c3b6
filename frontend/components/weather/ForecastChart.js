import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createForecastLayout } from "../../domain/forecastLayout.js";
import { useForecastText } from "../../hooks/useForecastText.js";
import { useLayoutSize } from "../../hooks/useLayoutSize.js";
import { SPACING } from "../../theme/metrics.js";
import { AppText } from "../AppText.js";
import { ContentPanel } from "../ContentPanel.js";
import { InlineRow } from "../InlineRow.js";
import { SectionLabel } from "../SectionLabel.js";
import { ForecastLabels } from "./ForecastLabels.js";
import { ForecastPlot } from "./ForecastPlot.js";

const STEP_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A touch, or a screen reader's swipe up and down, selects an hour. */
export function ForecastChart({ hours, timeZone }) {
	const { t } = useTranslation();
	const [{ width }, handleLayout] = useLayoutSize({ width: 294 });
	const [selectedTs, setSelectedTs] = useState(null);
	const layout = useMemo(() => createForecastLayout(hours, width), [hours, width]);
	const { totalRain, summary, describeHour } = useForecastText(hours, timeZone);

	const selectedIndex = hours.findIndex((hour) => hour.ts === selectedTs);
	const selectedColumn = layout.columns[selectedIndex];
	const selectedText = selectedColumn && describeHour(selectedColumn);
	const title = t("weather.nextHours", { count: hours.length });

	function selectIndex(index) {
		setSelectedTs(hours[Math.min(Math.max(index, 0), hours.length - 1)].ts);
	}

	function handleTouch({ nativeEvent }) {
		selectIndex(Math.floor(nativeEvent.locationX / layout.columnWidth));
	}

	function handleAccessibilityAction({ nativeEvent }) {
		selectIndex(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1));
	}

	return (
		<ContentPanel style={styles.panel}>
			<InlineRow style={styles.titleRow}>
				<SectionLabel role="heading">{title}</SectionLabel>
				{totalRain && (
					<AppText variant="caption" tone="subtle">
						{totalRain}
					</AppText>
				)}
			</InlineRow>
			<View
				accessible
				testID="forecast-chart"
				accessibilityRole="adjustable"
				aria-label={`${title}: ${summary}`}
				aria-valuetext={selectedText}
				accessibilityActions={STEP_ACTIONS}
				onAccessibilityAction={handleAccessibilityAction}
				onLayout={handleLayout}
				onStartShouldSetResponder={() => true}
				onResponderGrant={handleTouch}
				onResponderMove={handleTouch}
			>
				<ForecastPlot layout={layout} width={width} selectedColumn={selectedColumn} />
				<ForecastLabels layout={layout} width={width} timeZone={timeZone} />
			</View>
			<AppText
				variant={selectedText ? "captionStrong" : "caption"}
				tone={selectedText ? "default" : "subtle"}
			>
				{selectedText ?? t("weather.touchHint")}
			</AppText>
		</ContentPanel>
	);
}

const styles = StyleSheet.create({
	panel: { gap: SPACING.sm },
	titleRow: { justifyContent: "space-between", flexWrap: "wrap", rowGap: 0 },
});
