import { getKnownValues } from "./weather.js";

const AWNING_WATCH_GUST_MS = 8;
const AWNING_RETRACT_GUST_MS = 11;
const FROST_TEMP_C = 3;
const HEAVY_RAIN_MM = 7.6;

const HINT_RULES = [
	{ type: "thunderstorm", isMatch: (hour) => hour.condition === "thunderstorm" },
	{
		type: "retractAwning",
		isMatch: (hour) => hour.gustMs !== null && hour.gustMs >= AWNING_RETRACT_GUST_MS,
		getExtreme: (hours) => Math.max(...getKnownValues(hours, "gustMs")),
	},
	{
		type: "watchAwning",
		isMatch: (hour) => hour.gustMs !== null && hour.gustMs >= AWNING_WATCH_GUST_MS,
		getExtreme: (hours) => Math.max(...getKnownValues(hours, "gustMs")),
	},
	{
		type: "heavyRain",
		isMatch: (hour) => hour.precipMm !== null && hour.precipMm >= HEAVY_RAIN_MM,
		getExtreme: (hours) => Math.max(...getKnownValues(hours, "precipMm")),
	},
	{
		type: "frost",
		isMatch: (hour) => hour.tempC !== null && hour.tempC <= FROST_TEMP_C,
		getExtreme: (hours) => Math.min(...getKnownValues(hours, "tempC")),
	},
];

/**
 * Returns `{ type, ts, extremeValue }` for each hazard in `hours`, earliest first. `ts` is
 * the first hour that crosses the threshold. An empty list is not an all-clear.
 */
export function getWeatherHints(hours) {
	const hints = HINT_RULES.filter((rule) => hours.some(rule.isMatch)).map((rule) => ({
		type: rule.type,
		ts: hours.find(rule.isMatch).ts,
		extremeValue: rule.getExtreme?.(hours) ?? null,
	}));
	const mustRetractAwning = hints.some((hint) => hint.type === "retractAwning");
	return hints
		.filter((hint) => !(mustRetractAwning && hint.type === "watchAwning"))
		.sort((first, second) => first.ts - second.ts);
}
