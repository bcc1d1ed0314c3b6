import { Router } from "express";

export function createHealthRouter() {
	return Router().get("/", (request, response) => response.json({ status: "ok" }));
}
