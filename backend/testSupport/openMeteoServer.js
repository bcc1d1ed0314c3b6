import { once } from "node:events";
import express from "express";
import { listHourStartsMs } from "../services/forecastHours.js";

export const LAKESIDE_RESULT = {
	id: 1,
	name: "Lakeside",
	latitude: 54.28,
	longitude: -2.96,
	country_code: "GB",
	country: "United Kingdom",
	admin1: "England",
	admin2: "Cumbria",
	timezone: "Europe/London",
};

/** A /v1/forecast body whose hourly values are derived from their row index. */
export function createForecastBody({ nowMs = Date.now(), rowCount = 27 } = {}) {
	const time = listHourStartsMs(nowMs, rowCount).map((ts) => ts / 1000);
	const createColumn = (getValue) => time.map((_, index) => getValue(index));
	const units = { wind_speed_10m: "m/s", wind_gusts_10m: "m/s" };
	return {
		latitude: 54.25,
		longitude: -3,
		utc_offset_seconds: 0,
		current_units: { ...units },
		current: {
			time: time[0],
			temperature_2m: 14.2,
			wind_speed_10m: 3.6,
			wind_gusts_10m: 7.2,
			weather_code: 3,
			is_day: 1,
		},
		hourly_units: { ...units },
		hourly: {
			time,
			temperature_2m: createColumn((index) => 10 + index),
			wind_speed_10m: createColumn((index) => 2 + index),
			wind_gusts_10m: createColumn((index) => 5 + index),
			precipitation: createColumn((index) => index / 10),
			precipitation_probability: createColumn((index) => 20 + index),
			weather_code: createColumn((index) => (index === 0 ? 0 : 61)),
			is_day: createColumn((index) => (index === 0 ? 1 : 0)),
		},
	};
}

/** Starts a loopback server. Replace an Express handler in `handlers` to change a response. */
export async function startOpenMeteoServer() {
	const handlers = {
		search: (request, response) => response.json({ results: [LAKESIDE_RESULT] }),
		get: (request, response) => response.json(LAKESIDE_RESULT),
		forecast: (request, response) => response.json(createForecastBody()),
	};
	const server = express()
		.get("/v1/:endpoint", (request, response) =>
			handlers[request.params.endpoint](request, response),
		)
		.listen(0, "127.0.0.1");
	await once(server, "listening");

	return {
		url: `http://127.0.0.1:${server.address().port}`,
		handlers,
		stop() {
			server.close();
			server.closeAllConnections();
		},
	};
}
