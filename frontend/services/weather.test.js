import { once } from "node:events";
import { createServer } from "node:http";
import axios from "axios";
import { MINIMAL_WEATHER } from "../../tests/support/weatherFixtures.js";
import { createWeatherService } from "./weather.js";

// The phone's build of axios needs XMLHttpRequest, which Jest does not provide.
jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));

const REQUEST = { place: "Lakeside", geonameId: null, language: "en" };
let server;

/** Returns a client of a loopback server, and the URLs that the server has received. */
async function startBackendStub(handleRequest, basePath = "") {
	const requestUrls = [];
	server = createServer((request, response) => {
		requestUrls.push(new URL(request.url, "http://127.0.0.1"));
		response.setHeader("Connection", "close");
		handleRequest(request, response);
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	const baseUrl = `http://127.0.0.1:${server.address().port}${basePath}`;
	return { ...createWeatherService(baseUrl), requestUrls };
}

function createReply(status, body) {
	return (_, response) => response.writeHead(status).end(JSON.stringify(body));
}

beforeAll(() => Object.assign(axios.defaults, { adapter: "http", proxy: false }));

afterEach(() => {
	server?.closeAllConnections();
	server?.close();
	server = null;
});

test("resolves to the response body", async () => {
	const { fetchWeather } = await startBackendStub(createReply(200, MINIMAL_WEATHER));

	expect(await fetchWeather(REQUEST)).toEqual(MINIMAL_WEATHER);
});

test.each([
	[REQUEST, { place: "Lakeside", language: "en" }],
	[
		{ place: "Αθήνα & B+B, #1", geonameId: 7, language: "el" },
		{ place: "Αθήνα & B+B, #1", geonameId: "7", language: "el" },
	],
])("sends exactly the parameters of %j", async (request, expectedParameters) => {
	const { fetchWeather, requestUrls } = await startBackendStub(createReply(200, {}));
	await fetchWeather(request);

	expect(Object.fromEntries(requestUrls[0].searchParams)).toEqual(expectedParameters);
});

test("keeps the path of baseUrl", async () => {
	const { fetchWeather, requestUrls } = await startBackendStub(
		createReply(200, {}),
		"/api/",
	);
	await fetchWeather(REQUEST);

	expect(requestUrls[0].pathname).toBe("/api/weather");
});

test.each([
	[404, { error: { code: "place_not_found" } }, "notFound"],
	[429, { error: { code: "rate_limited" } }, "busy"],
	[404, { error: { code: "route_not_found" } }, "unavailable"],
	[502, "<html>Bad Gateway</html>", "unavailable"],
	[500, null, "unavailable"],
])("status %i with body %j rejects as %s", async (status, body, reason) => {
	const { fetchWeather } = await startBackendStub(createReply(status, body));

	await expect(fetchWeather(REQUEST)).rejects.toMatchObject({ reason });
});

test("a dropped connection rejects as offline", async () => {
	const { fetchWeather } = await startBackendStub((request) => request.socket.destroy());

	await expect(fetchWeather(REQUEST)).rejects.toMatchObject({ reason: "offline" });
});

test("aborting the signal cancels a request in flight", async () => {
	const controller = new AbortController();
	const { fetchWeather } = await startBackendStub(() => controller.abort());

	await expect(fetchWeather({ ...REQUEST, signal: controller.signal })).rejects.toThrow(
		"canceled",
	);
});

test("a missing baseUrl rejects as unavailable and names the variable", async () => {
	await expect(
		createWeatherService(undefined).fetchWeather(REQUEST),
	).rejects.toMatchObject({
		reason: "unavailable",
		message: expect.stringContaining("EXPO_PUBLIC_WEATHER_URL"),
	});
});
