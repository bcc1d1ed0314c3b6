import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/ErrorBoundary.js";
import { PreferencesProvider } from "./components/PreferencesProvider.js";
import { Snackbar } from "./components/Snackbar.js";
import { InstanceContext, useAppStore, useServices } from "./hooks/useStores.js";
import { AppStack } from "./navigation/AppStack.js";
import { StorageFailureScreen } from "./screens/StorageFailureScreen.js";
import { connectStores, createStores } from "./stores/createStores.js";
import { FONT_ASSETS } from "./theme/fonts.js";
import { usePalette } from "./theme/PaletteContext.js";

function AppContent() {
	const { systemUi } = useServices();
	const hasLoadFailed = useAppStore((state) => state.loadStatus === "failed");

	useEffect(() => {
		systemUi.hideSplashScreen();
	}, [systemUi]);

	return (
		<>
			<StatusBar style={usePalette().isDark ? "light" : "dark"} />
			<ErrorBoundary>
				{hasLoadFailed ? <StorageFailureScreen /> : <AppStack />}
			</ErrorBoundary>
			<Snackbar />
		</>
	);
}

/** Renders nothing, which leaves the splash screen up, until data and fonts have settled. */
function StartupGate() {
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	const isLoading = useAppStore((state) => state.loadStatus === "loading");

	if (isLoading || !(areFontsLoaded || fontError)) return null;
	return (
		<PreferencesProvider>
			<AppContent />
		</PreferencesProvider>
	);
}

/** `services` holds one adapter per device API; index.js lists them. */
export function App({ services }) {
	const [instance] = useState(() => ({ services, stores: createStores(services) }));

	useEffect(() => connectStores(instance.stores, instance.services), [instance]);

	return (
		<InstanceContext value={instance}>
			<SafeAreaProvider>
				<StartupGate />
			</SafeAreaProvider>
		</InstanceContext>
	);
}
