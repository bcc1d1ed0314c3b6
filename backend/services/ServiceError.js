const ERROR_TYPES = {
	invalid_input: { status: 400, message: "The query is invalid." },
	place_not_found: { status: 404, message: "No place matches the query." },
	route_not_found: { status: 404, message: "No route matches the method and path." },
	rate_limited: { status: 429, message: "The request rate limit is exceeded." },
	internal_error: { status: 500, message: "An internal error occurred." },
	provider_error: { status: 502, message: "The weather provider request failed." },
	provider_timeout: { status: 504, message: "The weather provider request timed out." },
};

/**
 * `code` and `message` go to the client and `diagnostics` goes to the log, so none of
 * them may hold provider text, a place name or a client address.
 */
export class ServiceError extends Error {
	constructor(code, { message = ERROR_TYPES[code].message, diagnostics = {} } = {}) {
		super(message);
		this.name = "ServiceError";
		this.code = code;
		this.status = ERROR_TYPES[code].status;
		this.diagnostics = diagnostics;
	}
}
