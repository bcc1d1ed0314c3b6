import { fireEvent, screen } from "@testing-library/react-native";
import { press } from "../support/appDriver.js";
import { getHeading, launchWithWeather } from "../support/flows.js";
import { MINIMAL_WEATHER } from "../support/weatherFixtures.js";

function launchWithReply(transform, settings) {
	return launchWithWeather({
		settings,
		prepare: ({ weather }) => Object.assign(weather.behavior, { transform }),
	});
}

/** Overrides the third hour, which starts at 12:00 in Lakeside. */
function launchWithNoonHour(fields, settings) {
	return launchWithReply((body) => {
		Object.assign(body.hourly[2], fields);
		return body;
	}, settings);
}

function touchHour(hourIndex) {
	const chart = screen.getByTestId("forecast-chart");
	fireEvent(chart, "layout", { nativeEvent: { layout: { width: 240, height: 222 } } });
	fireEvent(chart, "responderGrant", { nativeEvent: { locationX: hourIndex * 10 + 5 } });
}

test("the report names the place and its current weather, with no all-clear", async () => {
	await launchWithWeather();

	for (const text of [
		"England, United Kingdom",
		"Cloudy",
		"Wind 11 km/h",
		"Gusts 18 km/h",
	]) {
		expect(screen.getByText(text)).toBeVisible();
	}
	expect(screen.queryByText(/awning|frost|thunderstorm|heavy rain/i)).toBeNull();
});

test("the data credit opens its source", async () => {
	const phone = await launchWithWeather();
	await press(/^Data: Open-Meteo/);

	expect(phone.systemUi.openUrl).toHaveBeenCalledWith("https://open-meteo.com/");
});

test("the minimal example record renders", async () => {
	jest.setSystemTime(MINIMAL_WEATHER.hourly[0].ts);
	await launchWithReply(() => MINIMAL_WEATHER);

	expect(getHeading("Lakeside")).toBeVisible();
	expect(screen.getByText("Wind 11 km/h")).toBeVisible();
	expect(getHeading("Next 1 hour")).toBeVisible();
});

test("unknown current values are not shown as 0", async () => {
	await launchWithReply((body) => ({ ...body, current: { tempC: null, windMs: null } }));
	expect(screen.getByText("–")).toBeVisible();
	expect(screen.queryByText(/^Wind/)).toBeNull();

	await press("Back");
	expect(screen.getByRole("button", { name: "Weather, Lakeside" })).toBeVisible();
});

describe("chart", () => {
	test("has a text summary", async () => {
		await launchWithNoonHour({ tempC: 20, precipMm: 1.5 });

		expect(screen.getByTestId("forecast-chart")).toHaveAccessibleName(
			"Next 24 hours: From 14 °C to 20 °C, Rain 1.5 mm",
		);
	});

	test("reads a touched hour in the place's time zone", async () => {
		await launchWithNoonHour({ tempC: 20, precipMm: 1.5, condition: "rain" });
		touchHour(2);

		expect(
			screen.getByText(
				"12:00 · 20 °C · Rain · Rain 1.5 mm · Chance of rain 10% · Wind 11 km/h · Gusts 18 km/h",
			),
		).toBeVisible();
	});

	test("leaves the null values of a touched hour out", async () => {
		await launchWithNoonHour({ tempC: null, precipMm: null, windMs: null, gustMs: null });
		touchHour(2);

		expect(screen.getByText("12:00 · Cloudy · Chance of rain 10%")).toBeVisible();
	});

	test("steps through the hours with a screen reader", async () => {
		await launchWithWeather();
		const chart = screen.getByTestId("forecast-chart");
		for (const actionName of ["increment", "increment", "increment", "decrement"]) {
			fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName } });
		}

		expect(chart).toHaveAccessibilityValue({ text: /^11:00/ });
	});
});

test.each([
	["metric", "43 km/h", "10 mm", "−2 °C"],
	["imperial", "27 mph", "0.39 in", "28 °F"],
])("hints give their hour and their %s value", async (units, gust, rain, temperature) => {
	const hazards = { condition: "thunderstorm", gustMs: 12, precipMm: 10, tempC: -2 };
	await launchWithNoonHour(hazards, { units });

	for (const text of [
		"Thunderstorm from 12:00",
		"Bring the awning in by 12:00",
		`Gusts up to ${gust}`,
		"Heavy rain from 12:00",
		`Up to ${rain} an hour: close the roof lights`,
		"Frost risk from 12:00",
		`Down to ${temperature}: protect water and boiler`,
	]) {
		expect(screen.getByText(text)).toBeVisible();
	}
});
