import { ServiceError } from "../services/ServiceError.js";

export function rejectUnknownRoute() {
	throw new ServiceError("route_not_found");
}

/** Omits the error's message and properties, which can hold a place name. */
function describeUnexpectedError(error) {
	const stackFrames = String(error.stack).match(/(?<=^\s+at ).*/gm);
	return { errorName: error.name, stackFrames };
}

export function createErrorHandler(logger) {
	return function handleError(error, request, response, next) {
		if (response.headersSent) return next(error);

		const { status, code, message, diagnostics } =
			error instanceof ServiceError
				? error
				: new ServiceError("internal_error", {
						diagnostics: describeUnexpectedError(error),
					});
		if (status >= 500) logger.error({ code, ...diagnostics }, message);
		response.status(status).json({ error: { code, message } });
	};
}
