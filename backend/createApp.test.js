import pino from "pino";
import supertest from "supertest";
import { createApp } from "./createApp.js";
import { createOpenMeteoProvider } from "./services/openMeteoProvider.js";
import { LAKESIDE_RESULT, startOpenMeteoServer } from "./testSupport/openMeteoServer.js";

let server;
let logLines;

beforeEach(async () => {
	server = await startOpenMeteoServer();
	logLines = [];
});
afterEach(() => server.stop());

function createClient({ timeoutMs, ...appOptions } = {}) {
	const provider = createOpenMeteoProvider({
		forecastApiUrl: server.url,
		geocodingApiUrl: server.url,
		timeoutMs,
	});
	const logger = pino({}, { write: (line) => logLines.push(line) });
	return supertest(createApp({ provider, logger, ...appOptions }));
}

function requestWeather(client = createClient()) {
	return client.get("/weather?place=Lakeside");
}

function expectError(response, status, code) {
	expect(response.status).toBe(status);
	expect(response.body).toEqual({ error: { code, message: expect.any(String) } });
}

test("GET /weather returns a PitchWeather record", async () => {
	const results = [LAKESIDE_RESULT, { id: 2, name: "Lakeside", admin2: "Coos" }];
	server.handlers.search = (request, response) => response.json({ results });
	expect((await requestWeather()).body).toEqual({
		placeName: "Lakeside",
		lat: 54.28,
		lon: -2.96,
		geonameId: 1,
		region: "England",
		country: "United Kingdom",
		timeZone: "Europe/London",
		alternatives: [
			{
				geonameId: 2,
				placeName: "Lakeside",
				district: "Coos",
				region: null,
				country: null,
			},
		],
		current: { tempC: 14.2, windMs: 3.6, gustMs: 7.2, condition: "cloudy", isDay: true },
		hourly: Array(24).fill({
			ts: expect.any(Number),
			tempC: expect.any(Number),
			precipMm: expect.any(Number),
			precipProbabilityPct: expect.any(Number),
			windMs: expect.any(Number),
			gustMs: expect.any(Number),
			condition: "rain",
			isDay: expect.any(Boolean),
		}),
		fetchedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT.*Z$/),
	});
});

test("GET /weather accepts geonameId without place", async () => {
	const { body } = await createClient().get("/weather?geonameId=1");
	expect(body).toMatchObject({ placeName: "Lakeside", alternatives: [] });
});

test("normalizes whitespace, Unicode composition and the language tag", async () => {
	const handleSearch = jest.spyOn(server.handlers, "search");
	await createClient()
		.get("/weather")
		.query({ place: " Bad \t To\u0308lz ", language: "DE-at" });
	expect(handleSearch.mock.calls[0][0].query).toMatchObject({
		name: "Bad Tölz",
		language: "de",
	});
});

describe("errors", () => {
	test.each([
		"",
		"place=",
		"place=+a+",
		`place=${"a".repeat(101)}`,
		"place=ab%00",
		"place=Bath&place=Keswick",
		"place=Bath&geonameId=0",
		"place=Bath&geonameId=1.5",
		"place=Bath&geonameId=2147483648",
		"place=Bath&language=english",
	])("query %j is invalid", async (query) => {
		expectError(await createClient().get(`/weather?${query}`), 400, "invalid_input");
	});

	test("an unknown place is 404", async () => {
		server.handlers.search = (request, response) => response.json({});
		expectError(await requestWeather(), 404, "place_not_found");
	});

	test("an unknown route is 404", async () => {
		expectError(await createClient().post("/weather"), 404, "route_not_found");
	});

	test("a provider rate limit is 502, not the client's 429", async () => {
		server.handlers.forecast = (request, response) => response.sendStatus(429);
		expectError(await requestWeather(), 502, "provider_error");
	});

	test("a provider timeout is 504", async () => {
		server.handlers.search = () => {};
		expectError(
			await requestWeather(createClient({ timeoutMs: 50 })),
			504,
			"provider_timeout",
		);
	});
});

describe("privacy", () => {
	const SENSITIVE_PATTERN = /Lakeside|127\.0\.0\.1|54\.28/;

	test("a provider failure is reported without its text, the place or an address", async () => {
		server.handlers.search = (request, response) =>
			response.status(500).json({ error: true, reason: "No index for Lakeside" });
		const response = await requestWeather();
		expect(logLines).toEqual([expect.stringContaining('"providerStatus":500')]);
		expect(response.text + logLines[0]).not.toMatch(SENSITIVE_PATTERN);
	});

	test("an unexpected error is reported without its message", async () => {
		const provider = { searchPlaces: () => Promise.reject(new TypeError("Lakeside")) };
		const response = await requestWeather(createClient({ provider }));
		expectError(response, 500, "internal_error");
		expect(logLines).toEqual([expect.stringContaining("TypeError")]);
		expect(response.text + logLines[0]).not.toMatch(SENSITIVE_PATTERN);
	});
});

describe("rate limit", () => {
	test("is 120 requests by default", async () => {
		expect((await requestWeather()).headers["ratelimit-policy"]).toBe("120;w=60");
	});

	test("responds with 429 and Retry-After when exceeded", async () => {
		const client = createClient({ rateLimitPerMinute: 1 });
		await requestWeather(client);
		const response = await requestWeather(client);
		expectError(response, 429, "rate_limited");
		expect(response.headers["retry-after"]).toMatch(/^\d+$/);
	});

	test("does not apply to /health", async () => {
		const client = createClient({ rateLimitPerMinute: 1 });
		await requestWeather(client);
		expect((await client.get("/health")).body).toEqual({ status: "ok" });
	});

	test.each([
		[1, 200],
		[false, 429],
	])(
		"with trustProxy %s a second forwarded address gets %i",
		async (trustProxy, expectedStatus) => {
			const client = createClient({ rateLimitPerMinute: 1, trustProxy });
			await requestWeather(client).set("X-Forwarded-For", "192.0.2.1");
			const response = await requestWeather(client).set("X-Forwarded-For", "192.0.2.2");
			expect(response.status).toBe(expectedStatus);
		},
	);
});
