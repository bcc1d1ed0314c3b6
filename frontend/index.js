import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { App } from "./App.js";
import { createAppStateService } from "./services/appState.js";
import { createAudioService } from "./services/audio.js";
import { createBatteryService } from "./services/battery.js";
import { createBleAdapter } from "./services/bluetooth/bleAdapter.js";
import { createSensorConnection } from "./services/bluetooth/sensorConnection.js";
import { createDeviceLocaleService } from "./services/deviceLocale.js";
import { createFeedbackPlayer } from "./services/feedbackPlayer.js";
import { createHapticsService } from "./services/haptics.js";
import { createKeepAwakeService } from "./services/keepAwake.js";
import { createMotionService } from "./services/motion.js";
import { createSystemUiService } from "./services/systemUi.js";
import { createWeatherService } from "./services/weather.js";

const services = {
	appState: createAppStateService(),
	battery: createBatteryService(),
	createId: randomUUID,
	deviceLocale: createDeviceLocaleService(),
	feedback: createFeedbackPlayer({
		audio: createAudioService(),
		haptics: createHapticsService(),
	}),
	keepAwake: createKeepAwakeService(),
	motion: createMotionService(),
	sensorConnection: createSensorConnection(createBleAdapter()),
	storage: AsyncStorage,
	systemUi: createSystemUiService(),
	weather: createWeatherService(process.env.EXPO_PUBLIC_WEATHER_URL),
};

registerRootComponent(function Root() {
	return <App services={services} />;
});
