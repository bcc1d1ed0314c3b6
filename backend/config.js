import { z } from "zod";

export const DEFAULT_PORT = 8787;
export const DEFAULT_RATE_LIMIT_PER_MINUTE = 120;

const baseUrlSchema = z.url({
	protocol: /^https?$/,
	error: ({ input }) => (input ? "must be an http or https URL" : "is required"),
});

const proxyAddressSchema = z.union([
	z.ipv4(),
	z.ipv6(),
	z.cidrv4(),
	z.cidrv6(),
	z.enum(["loopback", "linklocal", "uniquelocal"]),
]);

/** Returns a value for Express's "trust proxy" setting. */
function parseTrustProxy(text) {
	if (text === "false") return false;
	// Express's `true` trusts every hop, so a client could choose its own address.
	if (text === "true") return 1;
	if (/^\d+$/.test(text)) return Number(text);
	return text.split(",").map((address) => address.trim());
}

const environmentSchema = z.object({
	FORECAST_API_URL: baseUrlSchema,
	GEOCODING_API_URL: baseUrlSchema,
	PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
	BIND_ADDRESS: z.union([z.ipv4(), z.ipv6()], "must be an IP address").optional(),
	RATE_LIMIT_PER_MINUTE: z.coerce
		.number()
		.int()
		.positive()
		.default(DEFAULT_RATE_LIMIT_PER_MINUTE),
	TRUST_PROXY: z
		.string()
		.transform(parseTrustProxy)
		.refine(
			(value) =>
				!Array.isArray(value) ||
				value.every((address) => proxyAddressSchema.safeParse(address).success),
			"must be a hop count or a comma-separated list of addresses or subnets",
		)
		.default(false),
});

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment) {
	const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
	const { data, error } = environmentSchema.safeParse(
		Object.fromEntries(nonEmptyEntries),
	);
	if (error) {
		const problems = error.issues.map(({ path, message }) => `${path[0]}: ${message}`);
		throw new Error(`Invalid configuration. ${problems.join("; ")}`);
	}
	return {
		forecastApiUrl: data.FORECAST_API_URL,
		geocodingApiUrl: data.GEOCODING_API_URL,
		port: data.PORT,
		bindAddress: data.BIND_ADDRESS,
		rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
		trustProxy: data.TRUST_PROXY,
	};
}
