import { StyleSheet, View } from "react-native";
import { CHART_BANDS } from "../../domain/forecastLayout.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { getConditionIcon } from "./conditionIcons.js";

const LABEL_WIDTH = 80;
/** Half the width of a short label, which may reach into the panel's padding. */
const EDGE_MARGIN = 14;

export function ForecastLabels({ layout, width, timeZone }) {
	const { formatRain, formatShortTemperature, formatTime } = useFormatter();
	const { wettestColumn } = layout;

	function renderAt({ ts, x }, top, content) {
		const centerX = Math.min(Math.max(x, EDGE_MARGIN), width - EDGE_MARGIN);
		return (
			<View key={ts} style={[styles.label, { top, left: centerX - LABEL_WIDTH / 2 }]}>
				{content}
			</View>
		);
	}

	function renderText(text, tone, variant = "captionStrong") {
		return (
			<AppText variant={variant} tone={tone} allowFontScaling={false}>
				{text}
			</AppText>
		);
	}

	return (
		<View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
			{layout.iconColumns
				.filter((column) => column.condition !== "unknown")
				.map((column) =>
					renderAt(
						column,
						6,
						<Icon name={`${getConditionIcon(column)}-outline`} tone="subtle" />,
					),
				)}
			{layout.temperatureMarks.map((column) =>
				renderAt(
					column,
					column.tempY - 24,
					renderText(formatShortTemperature(column.tempC)),
				),
			)}
			{wettestColumn &&
				renderAt(
					wettestColumn,
					CHART_BANDS.baseline - wettestColumn.barHeight - 19,
					renderText(formatRain(wettestColumn.precipMm), "action"),
				)}
			{layout.timeColumns.map((column) =>
				renderAt(
					column,
					CHART_BANDS.baseline + 5,
					renderText(formatTime(column.ts, timeZone), "subtle", "caption"),
				),
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	overlay: { pointerEvents: "none" },
	label: { position: "absolute", width: LABEL_WIDTH, alignItems: "center" },
});
