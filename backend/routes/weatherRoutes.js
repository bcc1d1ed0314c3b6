import { Router } from "express";
import { createWeatherHandler } from "../controllers/weatherController.js";

export function createWeatherRouter(weatherService) {
	return Router().get("/", createWeatherHandler(weatherService));
}
