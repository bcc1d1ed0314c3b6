import { z } from "zod";
import { isInRange } from "./vehicle.js";

export const HOUR_MS = 3_600_000;
export const PLACE_LENGTH = { min: 2, max: 100 };
const MAX_AGE_MS = 30 * 60_000;

const WEATHER_CONDITIONS = [
	"clear",
	"mostlyClear",
	"partlyCloudy",
	"cloudy",
	"fog",
	"drizzle",
	"freezingRain",
	"rain",
	"heavyRain",
	"showers",
	"snow",
	"thunderstorm",
	"unknown",
];

/** A missing value becomes null, which means unknown and is never shown as 0. */
function allowUnknown(schema) {
	return schema.nullable().default(null);
}

const observationShape = {
	tempC: allowUnknown(z.number()),
	windMs: allowUnknown(z.number()),
	gustMs: allowUnknown(z.number()),
	isDay: allowUnknown(z.boolean()),
	condition: z.enum(WEATHER_CONDITIONS).catch("unknown"),
};

const placeShape = {
	placeName: z.string().min(1),
	geonameId: allowUnknown(z.int()),
	region: allowUnknown(z.string()),
	country: allowUnknown(z.string()),
};

export const pitchWeatherSchema = z.object({
	...placeShape,
	lat: z.number(),
	lon: z.number(),
	timeZone: allowUnknown(z.string()),
	alternatives: z
		.array(z.object({ ...placeShape, district: allowUnknown(z.string()) }))
		.default([]),
	current: z.object(observationShape),
	hourly: z.array(
		z.object({
			...observationShape,
			ts: z.number(),
			precipMm: allowUnknown(z.number()),
			precipProbabilityPct: allowUnknown(z.number()),
		}),
	),
	fetchedAt: z.iso.datetime({ offset: true }),
});

/** The typed text and its forecast are one record, so they cannot be mismatched. */
export const savedPitchSchema = z.object({
	query: z.string(),
	weather: pitchWeatherSchema,
});

export function isValidPlaceQuery(query) {
	return isInRange([...query].length, PLACE_LENGTH);
}

export function isWeatherStale(weather, nowMs) {
	return nowMs - Date.parse(weather.fetchedAt) > MAX_AGE_MS;
}

/** The hours that have not ended yet. */
export function getUpcomingHours(weather, nowMs) {
	return weather.hourly.filter((hour) => hour.ts + HOUR_MS > nowMs);
}

/** The non-null values of `field`. */
export function getKnownValues(hours, field) {
	return hours.map((hour) => hour[field]).filter((value) => value !== null);
}

/** The total in millimetres, or null if any hour is unknown. */
export function getTotalRainMm(hours) {
	const amountsMm = getKnownValues(hours, "precipMm");
	if (amountsMm.length < hours.length) return null;
	return amountsMm.reduce((sumMm, amountMm) => sumMm + amountMm, 0);
}
