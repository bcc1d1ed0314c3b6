const DAY_ICONS = {
	clear: "sunny",
	mostlyClear: "sunny",
	partlyCloudy: "partly-sunny",
	cloudy: "cloud",
	fog: "reorder-four",
	drizzle: "rainy",
	freezingRain: "snow",
	rain: "rainy",
	heavyRain: "rainy",
	showers: "rainy",
	snow: "snow",
	thunderstorm: "thunderstorm",
	unknown: "help-circle",
};

const NIGHT_ICONS = { clear: "moon", mostlyClear: "moon", partlyCloudy: "cloudy-night" };

/** The name of a filled Ionicon; each also exists with the "-outline" suffix. */
export function getConditionIcon({ condition, isDay }) {
	return (isDay === false && NIGHT_ICONS[condition]) || DAY_ICONS[condition];
}

export function getConditionTone(observation) {
	if (["cloudy", "fog", "unknown"].includes(observation.condition)) return "subtle";
	return getConditionIcon(observation).includes("sunny") ? "warning" : "action";
}
