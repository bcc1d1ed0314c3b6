import { z } from "zod";
import { ServiceError } from "../services/ServiceError.js";

const PLACE_MESSAGE = "place must be one text of 2 to 100 printable characters.";
const GEONAME_ID_MESSAGE = "geonameId must be a positive 32-bit integer.";
const LANGUAGE_MESSAGE = 'language must be a language tag such as "de" or "pt-PT".';

const querySchema = z
	.object({
		place: z
			.string(PLACE_MESSAGE)
			.overwrite((text) => text.normalize("NFC").replace(/\s+/g, " ").trim())
			.regex(/^\P{Cc}{2,100}$/u)
			.optional(),
		geonameId: z
			.string(GEONAME_ID_MESSAGE)
			.regex(/^[1-9]\d*$/)
			.transform(Number)
			.pipe(z.int32(GEONAME_ID_MESSAGE))
			.optional(),
		language: z
			.string(LANGUAGE_MESSAGE)
			.regex(/^[a-z]{2,3}(-[a-z\d]{2,8}){0,3}$/i)
			.transform((tag) => tag.split("-")[0].toLowerCase())
			.default("en"),
	})
	.refine(
		({ place, geonameId }) => place || geonameId,
		"place or geonameId is required.",
	);

export function createWeatherHandler(weatherService) {
	return async function handleWeatherRequest(request, response) {
		const { data: query, error } = querySchema.safeParse(request.query);
		if (error) {
			throw new ServiceError("invalid_input", { message: error.issues[0].message });
		}
		const pitchWeather = await weatherService.getPitchWeather(query);
		// A stored response would outlive the hour at which its `hourly` starts.
		response.set("Cache-Control", "no-store").json(pitchWeather);
	};
}
