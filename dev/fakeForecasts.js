import { HOUR_MS, listHourStartsMs } from "../backend/services/forecastHours.js";

const HOUR_COUNT = 26;
const WARMEST_HOUR = 15;
const SUNRISE_HOUR = 6;
const SUNSET_HOUR = 20;
const GUST_FACTOR = 1.7;

const NULL_VALUES = {
	tempC: null,
	precipMm: null,
	precipProbabilityPct: null,
	windMs: null,
	gustMs: null,
	condition: "unknown",
};

/**
 * Each scenario repeats daily, so any 24 hours show all of it. `hours` overrides values by
 * local solar hour.
 */
const SCENARIOS = {
	changeable: {
		minTempC: 2,
		maxTempC: 14,
		windMs: 3,
		condition: "partlyCloudy",
		hours: {
			1: { condition: "mostlyClear" },
			2: { condition: "clear" },
			3: { condition: "clear" },
			4: { condition: "clear" },
			5: { condition: "mostlyClear" },
			13: { condition: "cloudy", windMs: 4.2 },
			14: { condition: "cloudy", windMs: 5.1 },
			15: { condition: "drizzle", precipMm: 0.4, windMs: 6 },
			16: { condition: "rain", precipMm: 1.8, windMs: 7.1 },
			17: { condition: "rain", precipMm: 3.2, windMs: 7.5 },
			18: { condition: "rain", precipMm: 2.1, windMs: 6.2 },
			19: { condition: "showers", precipMm: 0.6, windMs: 4.5 },
			20: { condition: "cloudy" },
		},
	},
	thunderstorm: {
		minTempC: 16,
		maxTempC: 28,
		windMs: 2,
		condition: "mostlyClear",
		hours: {
			15: { condition: "cloudy" },
			16: { condition: "showers", precipMm: 1.2, windMs: 5 },
			17: { condition: "thunderstorm", precipMm: 14.5, windMs: 10.5 },
			18: { condition: "thunderstorm", precipMm: 6.3, windMs: 8 },
			19: { condition: "showers", precipMm: 0.9 },
		},
	},
	heavyRain: {
		minTempC: 8,
		maxTempC: 12,
		windMs: 3.5,
		condition: "cloudy",
		hours: {
			7: { condition: "drizzle", precipMm: 0.5 },
			8: { condition: "rain", precipMm: 3.4 },
			9: { condition: "heavyRain", precipMm: 8.2 },
			10: { condition: "heavyRain", precipMm: 9.6 },
			11: { condition: "rain", precipMm: 4.7 },
			12: { condition: "rain", precipMm: 1.5 },
		},
	},
	snow: {
		minTempC: -9,
		maxTempC: -1,
		windMs: 2.5,
		condition: "cloudy",
		hours: {
			9: { condition: "snow", precipMm: 0.7 },
			10: { condition: "snow", precipMm: 1.4 },
			11: { condition: "snow", precipMm: 0.8 },
			15: { condition: "freezingRain", precipMm: 0.5 },
		},
	},
	gaps: {
		minTempC: 5,
		maxTempC: 11,
		windMs: 3,
		condition: "cloudy",
		hours: {
			2: NULL_VALUES,
			3: NULL_VALUES,
			12: NULL_VALUES,
			13: NULL_VALUES,
			14: NULL_VALUES,
		},
	},
	fog: { minTempC: 6, maxTempC: 9, windMs: 0.8, condition: "fog" },
	gale: { minTempC: 10, maxTempC: 15, windMs: 11, condition: "partlyCloudy" },
	hot: { minTempC: 22, maxTempC: 36, windMs: 2, condition: "clear" },
	calm: { minTempC: 11, maxTempC: 21, windMs: 1.5, condition: "mostlyClear" },
};

function roundToTenth(value) {
	return Math.round(value * 10) / 10;
}

function createHour(scenario, lon, ts) {
	const solarHour = new Date(ts + Math.round(lon / 15) * HOUR_MS).getUTCHours();
	const dailyFraction = (1 + Math.cos(((solarHour - WARMEST_HOUR) * Math.PI) / 12)) / 2;
	const { minTempC, maxTempC } = scenario;
	const overrides = scenario.hours?.[solarHour] ?? {};
	const windMs = overrides.windMs ?? scenario.windMs * (0.8 + 0.4 * dailyFraction);
	const precipMm = overrides.precipMm ?? 0;
	return {
		ts,
		tempC: roundToTenth(minTempC + (maxTempC - minTempC) * dailyFraction),
		precipMm,
		precipProbabilityPct: precipMm > 0 ? Math.min(95, Math.round(50 + precipMm * 12)) : 5,
		windMs: roundToTenth(windMs),
		gustMs: roundToTenth(windMs * GUST_FACTOR),
		condition: scenario.condition,
		isDay: solarHour >= SUNRISE_HOUR && solarHour < SUNSET_HOUR,
		...overrides,
	};
}

/** Returns `{ current, hourly }`; the values depend only on the arguments. */
export function createFakeForecast({ scenario, lon, nowMs }) {
	const hourly = listHourStartsMs(nowMs, HOUR_COUNT).map((ts) =>
		createHour(SCENARIOS[scenario], lon, ts),
	);
	const { tempC, windMs, gustMs, condition, isDay } = hourly[0];
	return { current: { tempC, windMs, gustMs, condition, isDay }, hourly };
}
