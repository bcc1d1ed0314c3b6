import { screen } from "@testing-library/react-native";
import { advanceTime, press, relaunchApp, setForeground } from "../support/appDriver.js";
import {
	getHeading,
	launchWithCaravan,
	launchWithWeather,
	openWeather,
	PLACE_FIELD,
	searchPlace,
} from "../support/flows.js";

async function launchAtWeather(behavior) {
	const phone = await launchWithCaravan();
	Object.assign(phone.weather.behavior, behavior);
	const fetchWeather = jest.spyOn(phone.weather, "fetchWeather");
	await openWeather();
	return { phone, fetchWeather };
}

describe("without a saved pitch", () => {
	test("the chip and the screen invite a place, and no request is made", async () => {
		const prepare = ({ weather }) => jest.spyOn(weather, "fetchWeather");
		const phone = await launchWithCaravan({ prepare });
		await setForeground(phone, false);
		await setForeground(phone, true);
		await press("Weather: choose a place");

		expect(screen.getByText(/^Type the nearest town or village/)).toBeVisible();
		expect(phone.weather.fetchWeather).not.toHaveBeenCalled();
	});

	test("a search sends the trimmed place and the language, and no coordinates", async () => {
		const { fetchWeather } = await launchAtWeather();
		await searchPlace(" lakeside ");

		expect(fetchWeather.mock.calls).toEqual([
			[{ place: "lakeside", geonameId: null, language: "en", signal: expect.anything() }],
		]);
	});

	test("a one-letter place is refused without a request", async () => {
		const { fetchWeather } = await launchAtWeather();
		await searchPlace("L ");

		expect(screen.getByText("Type a place name of 2 to 100 characters.")).toBeVisible();
		expect(fetchWeather).not.toHaveBeenCalled();
	});

	test("a failed search shows Weather unavailable, and Retry repeats it", async () => {
		const { phone } = await launchAtWeather({ errorReason: "offline" });
		await searchPlace("Lakeside");
		expect(getHeading("Weather unavailable")).toBeVisible();

		phone.weather.behavior.errorReason = null;
		await press("Retry");
		expect(getHeading("Lakeside")).toBeVisible();
	});

	test("a search times out after 8 s, and its late reply is ignored", async () => {
		const { fetchWeather } = await launchAtWeather({ delayMs: 9000 });
		await searchPlace("Lakeside");
		await advanceTime(7800);
		expect(screen.getByLabelText("Getting the forecast…")).toBeBusy();

		await advanceTime(200);
		expect(fetchWeather.mock.calls[0][0].signal.aborted).toBe(true);
		await advanceTime(1500);
		expect(screen.getByText("The connection is too slow.")).toBeVisible();
	});

	test("an unknown place is quoted verbatim and stays in the field", async () => {
		const place = "$t(common.save) {{place}}";
		await launchAtWeather();
		await searchPlace(place);

		expect(
			screen.getByText(`We could not find “${place}”.`, { exact: false }),
		).toBeVisible();
		expect(screen.getByLabelText(PLACE_FIELD)).toHaveDisplayValue(place);
	});
});

describe("with a saved pitch", () => {
	test.each([
		["notFound", /^We could not find “Bath”/],
		["offline", "No connection. The search for “Bath” failed."],
		["busy", "The weather service is busy. The search for “Bath” failed."],
	])("a search that fails as %s keeps it and says why", async (errorReason, message) => {
		const phone = await launchWithWeather();
		phone.weather.behavior.errorReason = errorReason;
		await searchPlace("Bath");

		expect(screen.getByText(message)).toBeVisible();
		expect(getHeading("Lakeside")).toBeVisible();
		expect(phone.readRecord("weather").query).toBe("Lakeside");
	});

	test("its data is hidden while another place loads", async () => {
		const phone = await launchWithWeather();
		phone.weather.behavior.delayMs = 1000;
		await searchPlace("Bath");
		expect(screen.queryByLabelText("14 °C")).toBeNull();

		await advanceTime(1000);
		expect(screen.getByLabelText("18 °C")).toBeVisible();
	});

	test.each([
		["search", () => searchPlace("Lakeside")],
		["refresh", () => press("Refresh")],
	])(
		"the late reply to a %s does not replace a newer search",
		async (_, startRequest) => {
			const phone = await launchWithWeather();
			phone.weather.behavior.delayMs = 2000;
			await startRequest();
			phone.weather.behavior.delayMs = 0;
			await searchPlace("Bath");
			await advanceTime(2000);

			expect(getHeading("Bath")).toBeVisible();
			expect(phone.readRecord("weather").weather.placeName).toBe("Bath");
		},
	);

	test("a chosen alternative is kept by a relaunch and a refresh", async () => {
		const phone = await launchWithWeather();
		await press("Not this one?");
		await press("Lakeside, California, United States");
		await relaunchApp(phone);
		await openWeather();
		await press("Refresh");

		expect(screen.getByText("California, United States")).toBeVisible();
		expect(screen.getByLabelText("27 °C")).toBeVisible();
	});

	test("a place with one match offers no alternatives", async () => {
		await launchWithWeather();
		await searchPlace("Bath");

		expect(getHeading("Bath")).toBeVisible();
		expect(screen.queryByText("Not this one?")).toBeNull();
	});
});
