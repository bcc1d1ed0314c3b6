import { screen } from "@testing-library/react-native";
import { press, relaunchApp, START_TIME } from "../support/appDriver.js";
import {
	formatLocalTime,
	getHeading,
	launchWithWeather,
	openWeather,
	skipTime,
} from "../support/flows.js";

const MINUTE_MS = 60_000;
/** A date precedes the time in the zones where a test crosses local midnight. */
const SAVED_MESSAGE = new RegExp(
	`^No connection\\. Saved: (.+ )?${formatLocalTime(START_TIME)}$`,
);

async function launchAndGoOffline() {
	const phone = await launchWithWeather();
	phone.weather.behavior.errorReason = "offline";
	return phone;
}

test("check 10: in airplane mode the cached Lakeside weather shows its timestamp", async () => {
	await launchAndGoOffline();
	skipTime(5 * MINUTE_MS);
	await press("Refresh");

	expect(getHeading("Lakeside")).toBeVisible();
	expect(screen.getByLabelText("14 °C")).toBeVisible();
	expect(screen.getByText(SAVED_MESSAGE)).toBeVisible();
});

test("check 10: the cached weather and its timestamp survive an offline relaunch", async () => {
	const phone = await launchAndGoOffline();
	await relaunchApp(phone, () => skipTime(45 * MINUTE_MS));
	await openWeather();

	expect(getHeading("Lakeside")).toBeVisible();
	expect(screen.getByLabelText("14 °C")).toBeVisible();
	expect(screen.getByText(SAVED_MESSAGE)).toBeVisible();
});
