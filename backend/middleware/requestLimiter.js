import { rateLimit } from "express-rate-limit";
import { ServiceError } from "../services/ServiceError.js";

export function createRequestLimiter({ rateLimitPerMinute, logger }) {
	return rateLimit({
		windowMs: 60_000,
		limit: rateLimitPerMinute,
		standardHeaders: true,
		legacyHeaders: false,
		logger,
		// This check writes the client address to the log when it fails.
		validate: { ip: false },
		handler: (request, response, next) => next(new ServiceError("rate_limited")),
	});
}
