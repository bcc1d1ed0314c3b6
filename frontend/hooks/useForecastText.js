import { useTranslation } from "react-i18next";
import { getKnownValues, getTotalRainMm } from "../domain/weather.js";
import { useFormatter } from "./useFormatter.js";

/** The forecast in words. Unknown values are left out, never shown as 0. */
export function useForecastText(hours, timeZone) {
	const { t } = useTranslation();
	const formatter = useFormatter();
	const { formatPercent, formatRain, formatSpeed, formatTemperature } = formatter;

	const tempsC = getKnownValues(hours, "tempC");
	const totalRainMm = getTotalRainMm(hours);
	const totalRain =
		totalRainMm !== null && t("weather.rain", { amount: formatRain(totalRainMm) });
	const temperatureRange =
		tempsC.length > 0 &&
		t("weather.temperatureRange", {
			min: formatTemperature(Math.min(...tempsC)),
			max: formatTemperature(Math.max(...tempsC)),
		});

	function describeHour({
		ts,
		tempC,
		condition,
		precipMm,
		precipProbabilityPct,
		windMs,
		gustMs,
	}) {
		return [
			formatter.formatTime(ts, timeZone),
			tempC !== null && formatTemperature(tempC),
			t(`weather.condition.${condition}`),
			precipMm !== null && t("weather.rain", { amount: formatRain(precipMm) }),
			precipProbabilityPct !== null &&
				t("weather.rainChance", { percent: formatPercent(precipProbabilityPct) }),
			windMs !== null && t("weather.wind", { speed: formatSpeed(windMs) }),
			gustMs !== null && t("weather.gusts", { speed: formatSpeed(gustMs) }),
		]
			.filter(Boolean)
			.join(" · ");
	}

	return {
		totalRain,
		summary: [temperatureRange, totalRain].filter(Boolean).join(", "),
		describeHour,
	};
}
