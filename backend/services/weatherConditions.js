const WMO_CODES_BY_CONDITION = {
	clear: [0],
	mostlyClear: [1],
	partlyCloudy: [2],
	cloudy: [3],
	fog: [45, 48],
	drizzle: [51, 53, 55],
	freezingRain: [56, 57, 66, 67],
	rain: [61, 63],
	heavyRain: [65, 82],
	showers: [80, 81],
	snow: [71, 73, 75, 77, 85, 86],
	thunderstorm: [95, 96, 97, 99],
};

const CONDITION_BY_WMO_CODE = new Map(
	Object.entries(WMO_CODES_BY_CONDITION).flatMap(([condition, wmoCodes]) =>
		wmoCodes.map((wmoCode) => [wmoCode, condition]),
	),
);

/** Returns "unknown" for a null or unlisted `wmoCode`. */
export function getCondition(wmoCode) {
	return CONDITION_BY_WMO_CODE.get(wmoCode) ?? "unknown";
}
