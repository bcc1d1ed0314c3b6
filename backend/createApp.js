import express from "express";
import helmet from "helmet";
import { DEFAULT_RATE_LIMIT_PER_MINUTE } from "./config.js";
import { createErrorHandler, rejectUnknownRoute } from "./middleware/errorResponses.js";
import { createRequestLimiter } from "./middleware/requestLimiter.js";
import { createHealthRouter } from "./routes/healthRoutes.js";
import { createWeatherRouter } from "./routes/weatherRoutes.js";
import { createWeatherService } from "./services/weatherService.js";

/** `provider` has the methods of `createOpenMeteoProvider`; `logger` is a pino logger. */
export function createApp({
	provider,
	logger,
	rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
	trustProxy = false,
}) {
	const app = express();
	app.set("trust proxy", trustProxy);
	app.disable("etag");

	app.use(helmet());
	app.use("/health", createHealthRouter());
	app.use(createRequestLimiter({ rateLimitPerMinute, logger }));
	app.use("/weather", createWeatherRouter(createWeatherService(provider)));
	app.use(rejectUnknownRoute);
	app.use(createErrorHandler(logger));
	return app;
}
