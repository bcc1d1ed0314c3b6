import { createOpenMeteoProvider } from "../services/openMeteoProvider.js";
import { startOpenMeteoServer } from "./openMeteoServer.js";

/** A new loopback server for each test of the importing file. */
export let server;

beforeEach(async () => {
	server = await startOpenMeteoServer();
});
afterEach(() => server.stop());

export function createProvider(options) {
	return createOpenMeteoProvider({
		forecastApiUrl: server.url,
		geocodingApiUrl: server.url,
		...options,
	});
}

export function respondWith(endpoint, body, status = 200) {
	server.handlers[endpoint] = jest.fn((request, response) =>
		response.status(status).send(body),
	);
}

export function getRequestQuery(endpoint) {
	return { ...server.handlers[endpoint].mock.calls[0][0].query };
}
