import concurrently from "concurrently";
import { DEFAULT_PORT } from "../backend/config.js";

const previewPort = process.env.PREVIEW_PORT || 8081;
const weatherPort = process.env.WEATHER_PORT || DEFAULT_PORT;

console.log(`Evenpitch preview: http://localhost:${previewPort}`);

const { result } = concurrently(
	[
		{ name: "backend", command: "node server.js", env: { PORT: weatherPort } },
		{
			name: "expo",
			command: ["expo start --port", previewPort, ...process.argv.slice(2)].join(" "),
			env: {
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
				EXPO_UNSTABLE_HEADLESS: "1",
				EXPO_PUBLIC_WEATHER_URL: `http://127.0.0.1:${weatherPort}`,
			},
		},
	],
	{ killOthersOn: ["failure", "success"] },
);

result.catch(() => {
	process.exitCode = 1;
});
