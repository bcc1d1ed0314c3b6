import { parseConfig } from "./config.js";

const REQUIRED_VARIABLES = {
	FORECAST_API_URL: "http://127.0.0.1:8080",
	GEOCODING_API_URL: "http://geocoder:8082",
};

function parseWith(variables) {
	return parseConfig({ ...REQUIRED_VARIABLES, ...variables });
}

test("applies defaults to unset and empty variables", () => {
	expect(parseWith({ PORT: "" })).toEqual({
		forecastApiUrl: "http://127.0.0.1:8080",
		geocodingApiUrl: "http://geocoder:8082",
		port: 8787,
		rateLimitPerMinute: 120,
		trustProxy: false,
	});
});

test.each([
	["FORECAST_API_URL", undefined],
	["GEOCODING_API_URL", ""],
	["FORECAST_API_URL", "localhost:8080"],
	["PORT", "65536"],
	["BIND_ADDRESS", "everywhere"],
	["RATE_LIMIT_PER_MINUTE", "0"],
	["TRUST_PROXY", "yes"],
])("names %s when its value is %j", (name, value) => {
	expect(() => parseWith({ [name]: value })).toThrow(name);
});

test.each([
	["false", false],
	["true", 1],
	["2", 2],
	["loopback, 10.0.0.0/8", ["loopback", "10.0.0.0/8"]],
])("parses TRUST_PROXY=%s", (text, expectedValue) => {
	expect(parseWith({ TRUST_PROXY: text }).trustProxy).toEqual(expectedValue);
});
