import { screen } from "@testing-library/react-native";
import { launchWithCaravan } from "../support/flows.js";
import { CARAVAN } from "../support/vehicleFixtures.js";

jest.mock("expo-font", () => ({
	...jest.requireActual("expo-font"),
	useFonts: () => [false, new Error("Simulated font failure")],
}));

test("the app leaves the splash screen when its fonts cannot be loaded", async () => {
	const phone = await launchWithCaravan();

	expect(phone.systemUi.hideSplashScreen).toHaveBeenCalled();
	expect(screen.getByText(CARAVAN.name)).toBeVisible();
});
