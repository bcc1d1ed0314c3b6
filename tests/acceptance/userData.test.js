import { screen } from "@testing-library/react-native";
import { launchApp, press, relaunchApp } from "../support/appDriver.js";
import {
	deleteAllData,
	getHeading,
	launchWithCaravan,
	openVehicles,
} from "../support/flows.js";

test("check 1: Vehicles is still empty after Skip and a relaunch", async () => {
	const phone = await launchApp();
	await press("Skip");
	await relaunchApp(phone);
	await openVehicles();

	expect(screen.getByText("No vehicles yet")).toBeVisible();
	expect(screen.getByRole("button", { name: "Create vehicle" })).toBeVisible();
});

test.each([
	["at once", async () => {}],
	["after a relaunch", (phone) => relaunchApp(phone)],
])(
	"check 12: deleting all data shows Quickstart and no vehicles %s",
	async (_, proceed) => {
		const phone = await launchWithCaravan();
		await deleteAllData();
		await proceed(phone);
		expect(getHeading("Lay it flat")).toBeVisible();

		await press("Skip");
		await openVehicles();
		expect(screen.getByText("No vehicles yet")).toBeVisible();
	},
);
