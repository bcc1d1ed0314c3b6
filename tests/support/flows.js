import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, launchApp, press, typeText } from "./appDriver.js";
import { CARAVAN, createRecords } from "./vehicleFixtures.js";

export const PLACE_FIELD = "Town or village near your pitch";

/** Launches at Level with one caravan; `options` are launchApp's, plus `settings`. */
export function launchWithCaravan({ settings, ...options } = {}) {
	return launchApp({ records: createRecords([CARAVAN], settings), ...options });
}

export async function openWeather() {
	await press(/^Weather[,:]/);
}

export async function searchPlace(text) {
	await typeText(PLACE_FIELD, text);
	fireEvent(screen.getByLabelText(PLACE_FIELD), "submitEditing");
	await advanceTime(100);
}

/** Launches and leaves the Weather screen open with the forecast for Lakeside. */
export async function launchWithWeather(options) {
	const phone = await launchWithCaravan(options);
	await openWeather();
	await searchPlace("Lakeside");
	return phone;
}

/** Moves the clock without running the timers in between. */
export function skipTime(durationMs) {
	jest.setSystemTime(Date.now() + durationMs);
}

/** The 24-hour time of day in the time zone of the test process, which is the phone's. */
export function formatLocalTime(time) {
	return new Date(time).toTimeString().slice(0, 5);
}

export async function openVehicles() {
	await press(/change vehicle$/);
}

/** Goes from Level to the editor of `vehicle`. */
export async function openEditor(vehicle) {
	await openVehicles();
	await press(`Options for ${vehicle.name}`);
	await press("Edit");
}

export async function fillCaravanForm(name) {
	await typeText("Name", name);
	await typeText("Track width", "2000");
	await typeText("Jockey wheel distance", "3500");
}

/** Goes from Level through Settings and confirms the deletion. */
export async function deleteAllData() {
	await press("Settings");
	await press("Delete all my data");
	await press("Delete everything");
}

export function getHeading(name) {
	return screen.getByRole("heading", { name });
}
