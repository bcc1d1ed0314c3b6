import { fireEvent, screen } from "@testing-library/react-native";
import { useColorScheme } from "react-native";
import appConfig from "../../frontend/app.json";
import { DARK_PALETTE, LIGHT_PALETTE } from "../../frontend/theme/palettes.js";
import { advanceTime, press, relaunchApp } from "../support/appDriver.js";
import { getHeading, launchWithCaravan } from "../support/flows.js";

async function launchAtSettings(options) {
	const phone = await launchWithCaravan(options);
	await press("Settings");
	return phone;
}

async function reopenSettings(phone) {
	await relaunchApp(phone);
	await press("Settings");
}

afterEach(() => useColorScheme.mockReturnValue("light"));

describe("units", () => {
	test("follow the device until they are chosen", async () => {
		await launchAtSettings({ locale: { measurementSystem: "us" } });

		expect(screen.getByRole("button", { name: "Units, Imperial" })).toBeVisible();
	});

	test("keep the choice after a relaunch", async () => {
		const phone = await launchAtSettings();
		await press("Units, Metric");
		await press(/^Imperial/);
		await reopenSettings(phone);

		expect(screen.getByRole("button", { name: "Units, Imperial" })).toBeVisible();
	});
});

test.each([
	["system", "dark", DARK_PALETTE],
	["system", "light", LIGHT_PALETTE],
	["light", "dark", LIGHT_PALETTE],
])(
	"appearance %s on a %s phone picks the palette",
	async (appearance, scheme, palette) => {
		useColorScheme.mockReturnValue(scheme);
		await launchWithCaravan({ settings: { appearance } });

		expect(screen.getByTestId("screen")).toHaveStyle({
			backgroundColor: palette.backgroundPage,
		});
	},
);

test("choosing Dark applies to the screen and the system bars", async () => {
	const { backgroundPage } = DARK_PALETTE;
	const phone = await launchAtSettings();
	await press("Appearance, System");
	await press("Dark");

	expect(screen.getByTestId("screen")).toHaveStyle({ backgroundColor: backgroundPage });
	expect(phone.systemUi.applyAppearance).toHaveBeenLastCalledWith("dark", backgroundPage);
});

test.each(["Sound", "Vibration"])("%s stays off after a relaunch", async (name) => {
	const phone = await launchAtSettings();
	await press(name);
	await reopenSettings(phone);

	expect(screen.getByRole("switch", { name })).not.toBeChecked();
});

describe("volume", () => {
	test("is stored and played when the slider moves", async () => {
		const phone = await launchAtSettings();
		fireEvent(screen.getByLabelText("Volume"), "valueChange", 0.30000001192092896);
		await advanceTime(100);

		expect(phone.readRecord("settings").volume).toBe(0.3);
		expect(phone.audio).toMatchObject({ volume: 0.3, clips: [{ name: "pulse" }] });
	});

	test("is played at its stored value by Test", async () => {
		const phone = await launchAtSettings({ settings: { volume: 0.5 } });
		await press("Test");

		expect(phone.audio).toMatchObject({ volume: 0.5, clips: [{ name: "pulse" }] });
	});

	test("is hidden while sound is off", async () => {
		await launchAtSettings();
		await press("Sound");

		expect(screen.queryByLabelText("Volume")).toBeNull();
	});
});

test("the language picker lists 24 languages and checks the current one", async () => {
	await launchAtSettings();
	await press("Language, English");

	expect(screen.getAllByRole("radio")).toHaveLength(24);
	expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("English");
});

test.each(["Sensors", "Manual", "Privacy", "Licences"])(
	"the %s row opens its screen",
	async (title) => {
		await launchAtSettings();
		await press(title);

		expect(getHeading(title)).toBeVisible();
	},
);

test("a licence opens its web page", async () => {
	const phone = await launchAtSettings();
	await press("Licences");
	await press(/^GeoNames/);

	expect(phone.systemUi.openUrl).toHaveBeenCalledWith(
		"https://creativecommons.org/licenses/by/4.0/",
	);
});

test("the version is the app configuration's", async () => {
	await launchAtSettings();

	expect(screen.getByText(`Evenpitch ${appConfig.expo.version}`)).toBeVisible();
});
