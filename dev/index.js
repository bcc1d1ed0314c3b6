import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { Linking, StyleSheet, View } from "react-native";
import { App } from "../frontend/App.js";
import { createAppStateService } from "../frontend/services/appState.js";
import { createSensorConnection } from "../frontend/services/bluetooth/sensorConnection.js";
import { createDeviceLocaleService } from "../frontend/services/deviceLocale.js";
import { createFeedbackPlayer } from "../frontend/services/feedbackPlayer.js";
import { createWeatherService } from "../frontend/services/weather.js";
import { createPassiveServices } from "./passiveServices.js";
import { createSimulator } from "./simulator.js";
import { SimulatorPanel } from "./SimulatorPanel.js";
import { createWebAudio } from "./webAudio.js";

const simulator = createSimulator({
	storage: AsyncStorage,
	weatherService: createWeatherService(process.env.EXPO_PUBLIC_WEATHER_URL),
});
// Browser tests, screenshots and benchmarks drive the simulator through this global.
globalThis.evenpitchSimulator = simulator;

const { haptics, systemUi, ...passiveServices } = createPassiveServices();

const services = {
	...passiveServices,
	appState: createAppStateService(),
	createId: randomUUID,
	deviceLocale: createDeviceLocaleService(),
	feedback: createFeedbackPlayer({ audio: createWebAudio(), haptics }),
	motion: simulator.motion,
	sensorConnection: createSensorConnection(simulator.sensor),
	storage: AsyncStorage,
	systemUi: {
		...systemUi,
		openUrl: (url) => Linking.openURL(url),
		openSettings: () => simulator.setControls({ availability: "ready" }),
	},
	weather: simulator.weather,
};

registerRootComponent(function Root() {
	return (
		<View style={styles.fill}>
			<SimulatorPanel simulator={simulator} />
			<App services={services} />
		</View>
	);
});

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
