import { screen } from "@testing-library/react-native";
import { press } from "../support/appDriver.js";
import { getHeading, launchWithCaravan } from "../support/flows.js";
import { CARAVAN } from "../support/vehicleFixtures.js";

jest.mock("../../frontend/screens/SettingsScreen.js", () => ({
	SettingsScreen() {
		throw new Error("Simulated render failure");
	},
}));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test("a render failure shows a calm screen without the error's text", async () => {
	await launchWithCaravan();
	await press("Settings");

	expect(getHeading("Something went wrong")).toBeVisible();
	expect(screen.queryByText(/Simulated/)).toBeNull();
});

test("Start again returns to Level and keeps even a change that is not stored", async () => {
	const phone = await launchWithCaravan();
	phone.storage.faults.write = true;
	await press("Sound");
	await press("Settings");
	await press("Start again");

	expect(screen.getByText(CARAVAN.name)).toBeVisible();
	expect(screen.getByRole("switch", { name: "Sound" })).not.toBeChecked();
});
