import { z } from "zod";
import { HOUR_MS } from "./forecastHours.js";
import { getCondition } from "./weatherConditions.js";

const CURRENT_VARIABLES = [
	"temperature_2m",
	"wind_speed_10m",
	"wind_gusts_10m",
	"weather_code",
	"is_day",
];
const HOURLY_VARIABLES = [
	...CURRENT_VARIABLES,
	"precipitation",
	"precipitation_probability",
];

export const FORECAST_PARAMETERS = {
	current: CURRENT_VARIABLES.join(","),
	hourly: HOURLY_VARIABLES.join(","),
	wind_speed_unit: "ms",
	timeformat: "unixtime",
	// In a zone with a fractional offset the provider moves timestamps off their data.
	timezone: "GMT",
	// 24 entries, plus one row each for the last entry's totals, for an hour change while
	// the forecast is cached, and for clock skew in either direction.
	forecast_hours: 27,
	past_hours: 1,
};

const KMH_PER_MS = 3.6;

function createVariablesShape(variables, schema) {
	return Object.fromEntries(variables.map((variable) => [variable, schema]));
}

// "undefined" is the unit of a variable that the weather model lacks.
const unitsSchema = z
	.object(
		createVariablesShape(
			["wind_speed_10m", "wind_gusts_10m"],
			z.enum(["m/s", "km/h", "undefined"]).optional(),
		),
	)
	.default({});

const bodySchema = z.object({
	current_units: unitsSchema,
	current: z.object(createVariablesShape(CURRENT_VARIABLES, z.number().nullish())),
	hourly_units: unitsSchema,
	hourly: z
		.object({
			time: z.array(z.int()).min(1),
			...createVariablesShape(HOURLY_VARIABLES, z.array(z.number().nullable()).nullish()),
		})
		.refine((hourly) =>
			Object.values(hourly).every(
				(values) => !values || values.length === hourly.time.length,
			),
		),
});

function convertSpeedToMs(speed, unit) {
	if (typeof speed !== "number") return null;
	return unit === "km/h" ? Math.round((speed / KMH_PER_MS) * 100) / 100 : speed;
}

/** The values that hold at the timestamp of `row`. */
function readInstantValues(row, units) {
	return {
		tempC: row.temperature_2m ?? null,
		windMs: convertSpeedToMs(row.wind_speed_10m, units.wind_speed_10m),
		isDay: typeof row.is_day === "number" ? row.is_day === 1 : null,
	};
}

/** The values that describe the interval that ends at the timestamp of `row`. */
function readIntervalValues(row, units) {
	return {
		gustMs: convertSpeedToMs(row.wind_gusts_10m, units.wind_gusts_10m),
		condition: getCondition(row.weather_code),
	};
}

function convertHourly(columns, units) {
	const rowsByTs = new Map(
		columns.time.map((timeS, index) => [
			timeS * 1000,
			Object.fromEntries(HOURLY_VARIABLES.map((name) => [name, columns[name]?.[index]])),
		]),
	);
	return Array.from(rowsByTs, ([ts, startRow]) => {
		const endRow = rowsByTs.get(ts + HOUR_MS) ?? {};
		return {
			ts,
			...readInstantValues(startRow, units),
			...readIntervalValues(endRow, units),
			precipMm: endRow.precipitation ?? null,
			precipProbabilityPct: endRow.precipitation_probability ?? null,
		};
	});
}

/** Parses a /v1/forecast body. Each `hourly` entry describes the hour that starts at `ts`. */
export const forecastSchema = bodySchema.transform((body) => ({
	current: {
		...readInstantValues(body.current, body.current_units),
		...readIntervalValues(body.current, body.current_units),
	},
	hourly: convertHourly(body.hourly, body.hourly_units),
}));
