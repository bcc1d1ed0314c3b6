import cors from "cors";
import express from "express";
import pino from "pino";
import { DEFAULT_PORT } from "../backend/config.js";
import { createApp } from "../backend/createApp.js";
import { createFakeProvider } from "./fakeProvider.js";

const HOST = "127.0.0.1";
const logger = pino({ base: undefined });

const server = express()
	.use(cors({ exposedHeaders: ["Retry-After"] }))
	.use(createApp({ provider: createFakeProvider(), logger }))
	.listen(Number(process.env.PORT || DEFAULT_PORT), HOST, (error) => {
		if (error) throw error;
		console.log(
			`Weather backend (fake provider): http://${HOST}:${server.address().port}`,
		);
	});
