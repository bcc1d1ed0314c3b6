import { once } from "node:events";
import pino from "pino";
import { parseConfig } from "./config.js";
import { createApp } from "./createApp.js";
import { createOpenMeteoProvider } from "./services/openMeteoProvider.js";
import { REQUEST_TIMEOUT_MS } from "./services/weatherService.js";

const SHUTDOWN_TIMEOUT_MS = REQUEST_TIMEOUT_MS + 1000;
const IDLE_CHECK_INTERVAL_MS = 100;

const logger = pino({ base: undefined });

/** Exits once the requests in progress have their responses. */
function shutDownServer(server, signal) {
	logger.info({ signal }, "Shutting down");
	server.close(() => process.exit(0));
	// close() leaves open the keep-alive connections that become idle after the call.
	setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
	setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
}

try {
	const config = parseConfig(process.env);
	const app = createApp({
		provider: createOpenMeteoProvider(config),
		logger,
		rateLimitPerMinute: config.rateLimitPerMinute,
		trustProxy: config.trustProxy,
	});
	const server = app.listen(config.port, config.bindAddress);
	await once(server, "listening");
	for (const signal of ["SIGTERM", "SIGINT"]) {
		process.once(signal, () => shutDownServer(server, signal));
	}
	logger.info({ port: server.address().port }, "Listening");
} catch (error) {
	console.error(error.message);
	process.exitCode = 1;
}
