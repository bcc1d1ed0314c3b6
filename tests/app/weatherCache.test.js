import { screen } from "@testing-library/react-native";
import { HOUR_MS } from "../../frontend/domain/weather.js";
import { advanceTime, press, relaunchApp, setForeground } from "../support/appDriver.js";
import {
	getHeading,
	launchWithWeather,
	openWeather,
	searchPlace,
	skipTime,
} from "../support/flows.js";

const MINUTE_MS = 60_000;

/** Caches 14 °C for Lakeside; later replies report 21 °C and follow `behavior`. */
async function launchWithCache(behavior) {
	const phone = await launchWithWeather();
	const transform = (body) => ({ ...body, current: { ...body.current, tempC: 21 } });
	Object.assign(phone.weather.behavior, { transform }, behavior);
	return phone;
}

async function relaunchAfter(ageMs, behavior) {
	const phone = await launchWithCache(behavior);
	await relaunchApp(phone, () => skipTime(ageMs));
	return phone;
}

function getChip(details) {
	return screen.getByRole("button", { name: `Weather, Lakeside, ${details}` });
}

describe("refresh", () => {
	test("does not happen at launch for a record under 30 minutes old", async () => {
		await relaunchAfter(29 * MINUTE_MS);

		expect(getChip("14 °C")).toBeVisible();
	});

	test("happens at launch for an older record, which is shown meanwhile", async () => {
		await relaunchAfter(31 * MINUTE_MS, { delayMs: 1000 });
		expect(getChip("14 °C, out of date")).toBeVisible();

		await advanceTime(1000);
		expect(getChip("21 °C")).toBeVisible();
	});

	test("happens when the record becomes stale on an open screen", async () => {
		await launchWithCache();
		skipTime(30 * MINUTE_MS);
		await advanceTime(MINUTE_MS);

		expect(screen.getByLabelText("21 °C")).toBeVisible();
	});

	test("happens on return to the foreground", async () => {
		const phone = await launchWithCache();
		await setForeground(phone, false);
		await setForeground(phone, true);
		await advanceTime(100);

		expect(screen.getByLabelText("21 °C")).toBeVisible();
	});

	test("happens on request and replaces the stored record", async () => {
		const phone = await launchWithCache();
		await press("Refresh");

		expect(phone.readRecord("weather").weather.current.tempC).toBe(21);
	});
});

describe("a failed refresh", () => {
	test.each([
		["a timeout", { delayMs: 20_000 }, /^The connection is too slow\. Saved: /],
		["a malformed body", { transform: () => "<html>" }, /not answering\. Saved: /],
	])("keeps the cache after %s", async (_, behavior, message) => {
		await launchWithCache(behavior);
		await press("Refresh");
		await advanceTime(8000);

		expect(screen.getByText(message)).toBeVisible();
		expect(screen.getByLabelText("14 °C")).toBeVisible();
	});

	test("is repeated by Retry, which clears the banner", async () => {
		const phone = await launchWithCache({ errorReason: "offline" });
		await press("Refresh");
		phone.weather.behavior.errorReason = null;
		await press("Retry");

		expect(screen.getByLabelText("21 °C")).toBeVisible();
		expect(screen.queryByRole("alert")).toBeNull();
	});

	test("is not repeated in a loop", async () => {
		const phone = await relaunchAfter(HOUR_MS, { errorReason: "offline" });
		const fetchWeather = jest.spyOn(phone.weather, "fetchWeather");
		await advanceTime(3000);

		expect(getChip("14 °C, out of date")).toBeVisible();
		expect(fetchWeather).not.toHaveBeenCalled();
	});
});

describe("offline", () => {
	test("hours that have passed leave the chart", async () => {
		await relaunchAfter(5 * HOUR_MS, { errorReason: "offline" });
		await openWeather();

		expect(getHeading("Next 19 hours")).toBeVisible();
	});

	test("a two-day-old record has its date and no chart", async () => {
		await relaunchAfter(48 * HOUR_MS, { errorReason: "offline" });
		await openWeather();

		expect(screen.getByText(/Saved: \d+ Jun 2026/)).toBeVisible();
		expect(screen.getByText("The saved forecast has run out")).toBeVisible();
		expect(screen.queryByTestId("forecast-chart")).toBeNull();
	});

	test("an emptied cache gives Weather unavailable", async () => {
		const phone = await launchWithCache({ errorReason: "offline" });
		await phone.weather.clearCache(phone.storage);
		await relaunchApp(phone);
		await openWeather();
		await searchPlace("Lakeside");

		expect(getHeading("Weather unavailable")).toBeVisible();
	});
});
