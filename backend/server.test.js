import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import supertest from "supertest";
import {
	createForecastBody,
	startOpenMeteoServer,
} from "./testSupport/openMeteoServer.js";

const SERVER_PATH = require.resolve("./server.js");
let providerServer;
let child;

beforeEach(async () => {
	providerServer = await startOpenMeteoServer();
});
afterEach(() => {
	child?.kill("SIGKILL");
	providerServer.stop();
});

test("exits with status 1 and names a missing variable", () => {
	const { status, stderr } = spawnSync(process.execPath, [SERVER_PATH], {
		env: { FORECAST_API_URL: providerServer.url },
		encoding: "utf8",
	});
	expect(status).toBe(1);
	expect(stderr).toBe("Invalid configuration. GEOCODING_API_URL: is required\n");
});

test("completes a request in progress on SIGTERM and exits with status 0", async () => {
	child = spawn(process.execPath, [SERVER_PATH], {
		env: {
			PORT: "0",
			BIND_ADDRESS: "127.0.0.1",
			FORECAST_API_URL: providerServer.url,
			GEOCODING_API_URL: providerServer.url,
		},
	});
	const exitPromise = once(child, "exit");
	const logReader = createInterface({ input: child.stdout });
	const [startupLine] = await once(logReader, "line");
	providerServer.handlers.forecast = async (request, response) => {
		child.kill("SIGTERM");
		await once(logReader, "line");
		response.json(createForecastBody());
	};

	const client = supertest(`http://127.0.0.1:${JSON.parse(startupLine).port}`);
	expect((await client.get("/weather?place=Lakeside")).status).toBe(200);
	expect(await exitPromise).toEqual([0, null]);
});
