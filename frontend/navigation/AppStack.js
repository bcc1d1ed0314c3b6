import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useReducedMotion } from "../hooks/useReducedMotion.js";
import { useSettingsStore, useVehicleStore } from "../hooks/useStores.js";
import { BlockPlanScreen } from "../screens/BlockPlanScreen.js";
import { CalibrationScreen } from "../screens/CalibrationScreen.js";
import { DriveUpScreen } from "../screens/DriveUpScreen.js";
import { LanguageScreen } from "../screens/LanguageScreen.js";
import { LevelScreen } from "../screens/LevelScreen.js";
import { LicencesScreen } from "../screens/LicencesScreen.js";
import { ManualChapterScreen } from "../screens/ManualChapterScreen.js";
import { ManualScreen } from "../screens/ManualScreen.js";
import { QuickstartScreen } from "../screens/QuickstartScreen.js";
import { SensorsScreen } from "../screens/SensorsScreen.js";
import { SettingsScreen } from "../screens/SettingsScreen.js";
import { VehicleEditorScreen } from "../screens/VehicleEditorScreen.js";
import { VehiclesScreen } from "../screens/VehiclesScreen.js";
import { WeatherScreen } from "../screens/WeatherScreen.js";
import { usePalette } from "../theme/PaletteContext.js";
import { ROUTES } from "./routes.js";

const Stack = createNativeStackNavigator();

const SCREENS = {
	[ROUTES.quickstart]: QuickstartScreen,
	[ROUTES.level]: LevelScreen,
	[ROUTES.blockPlan]: BlockPlanScreen,
	[ROUTES.driveUp]: DriveUpScreen,
	[ROUTES.calibration]: CalibrationScreen,
	[ROUTES.vehicles]: VehiclesScreen,
	[ROUTES.vehicleEditor]: VehicleEditorScreen,
	[ROUTES.sensors]: SensorsScreen,
	[ROUTES.weather]: WeatherScreen,
	[ROUTES.settings]: SettingsScreen,
	[ROUTES.language]: LanguageScreen,
	[ROUTES.manual]: ManualScreen,
	[ROUTES.manualChapter]: ManualChapterScreen,
	[ROUTES.licences]: LicencesScreen,
};

function createNavigationTheme(palette) {
	const theme = palette.isDark ? DarkTheme : DefaultTheme;
	return { ...theme, colors: { ...theme.colors, background: palette.backgroundPage } };
}

export function AppStack() {
	const palette = usePalette();
	const theme = useMemo(() => createNavigationTheme(palette), [palette]);
	const animation = useReducedMotion() ? "none" : "default";
	const isOnboardingDone = useSettingsStore((state) => state.onboardingDone);
	const hasVehicles = useVehicleStore((state) => state.vehicles.length > 0);

	return (
		<NavigationContainer theme={theme}>
			<Stack.Navigator
				initialRouteName={
					isOnboardingDone || hasVehicles ? ROUTES.level : ROUTES.quickstart
				}
				screenOptions={{ headerShown: false, animation }}
			>
				{Object.entries(SCREENS).map(([name, component]) => (
					<Stack.Screen key={name} name={name} component={component} />
				))}
			</Stack.Navigator>
		</NavigationContainer>
	);
}
