import { z } from "zod";

// The geocoder omits every field whose value is zero or empty, coordinates included.
const textSchema = z
	.string()
	.nullish()
	.transform((text) => text || null);

/** Parses a /v1/get body, or one element of the `results` of /v1/search. */
export const placeSchema = z
	.object({
		id: z.int(),
		name: z.string().min(1),
		latitude: z.number().min(-90).max(90).default(0),
		longitude: z.number().min(-180).max(180).default(0),
		timezone: textSchema,
		country_code: textSchema,
		country: textSchema,
		admin1: textSchema,
		admin2: textSchema,
		admin3: textSchema,
		admin4: textSchema,
	})
	.transform((result) => ({
		geonameId: result.id,
		placeName: result.name,
		lat: result.latitude,
		lon: result.longitude,
		timeZone: result.timezone,
		countryCode: result.country_code,
		country: result.country,
		region: result.admin1,
		district: result.admin2,
		subdistricts: [result.admin3, result.admin4].filter(Boolean),
	}));

/** Parses a /v1/search body, which has no `results` key when nothing matches. */
export const searchResultsSchema = z
	.object({ results: z.array(placeSchema.catch(null)).default([]) })
	.refine(({ results }) => results.length === 0 || results.some(Boolean))
	.transform(({ results }) => results.filter(Boolean));
