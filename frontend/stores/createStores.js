import { calibrationSchema } from "../domain/calibration.js";
import { sensorListSchema } from "../domain/sensor.js";
import { createDefaultSettings, storedSettingsSchema } from "../domain/settings.js";
import { vehicleSchema } from "../domain/vehicle.js";
import { savedPitchSchema } from "../domain/weather.js";
import { createAppStore } from "./appStore.js";
import { createGuideStore } from "./guideStore.js";
import { createReadingStore } from "./readingStore.js";
import { createRecordStore } from "./recordStore.js";
import { createSamplingController } from "./samplingController.js";
import { createSensorStore } from "./sensorStore.js";
import { createSettingsStore } from "./settingsStore.js";
import { createVehicleStore } from "./vehicleStore.js";
import { createWeatherStore } from "./weatherStore.js";

const RECORD_SCHEMAS = {
	settings: storedSettingsSchema,
	vehicle: vehicleSchema,
	defaultCalibration: calibrationSchema,
	sensors: sensorListSchema,
	weather: savedPitchSchema,
};

/** Creates the state of one app instance. Nothing runs until `connectStores`. */
export function createStores(services) {
	const { storage, createId, sensorConnection } = services;
	const devicePreferences = services.deviceLocale.getPreferences();
	const defaultSettings = createDefaultSettings(devicePreferences);

	const recordStore = createRecordStore({ storage, createId, schemas: RECORD_SCHEMAS });
	const records = recordStore.getState();
	const settingsStore = createSettingsStore({ records, defaultSettings });
	const vehicleStore = createVehicleStore({ records, settingsStore, createId });
	const sensorStore = createSensorStore({ records, settingsStore, sensorConnection });
	const weatherStore = createWeatherStore({
		records,
		settingsStore,
		weatherService: services.weather,
	});
	const readingStore = createReadingStore();
	const guideStore = createGuideStore({ readingStore });

	function hydrateStores({ settings, vehicle, defaultCalibration, sensors, weather }) {
		settingsStore.getState().hydrate(settings?.[0]);
		vehicleStore.getState().hydrate(vehicle, defaultCalibration?.[0]);
		sensorStore.getState().hydrate(sensors?.[0]);
		weatherStore.getState().hydrate(weather?.[0]);
	}

	const stores = {
		appStore: createAppStore({ records, hydrateStores }),
		recordStore,
		settingsStore,
		vehicleStore,
		sensorStore,
		weatherStore,
		readingStore,
		guideStore,
	};
	return {
		...stores,
		devicePreferences,
		samplingController: createSamplingController(stores, services),
	};
}

/** Subscribes the stores to the services and loads the data. Returns the teardown. */
export function connectStores(stores, { appState, feedback, sensorConnection }) {
	const { appStore, settingsStore, sensorStore, weatherStore } = stores;

	function applyFeedbackPreferences({ soundOn, vibrationOn, volume }) {
		feedback.setPreferences({ soundOn, vibrationOn, volume });
	}

	function handleForegroundChange(isForeground) {
		// Stopped here, not in an effect: rendering may be suspended in the background.
		if (!isForeground) feedback.stop();
		appStore.setState({ isForeground });
		if (isForeground) {
			sensorConnection.refreshAvailability();
			weatherStore.getState().refreshWeather();
		}
	}

	const unsubscribers = [
		settingsStore.subscribe(applyFeedbackPreferences),
		sensorConnection.subscribe(sensorStore.getState().handleLinkChange),
		appState.subscribe(handleForegroundChange),
	];
	applyFeedbackPreferences(settingsStore.getState());
	appStore.getState().loadData();

	return function disconnectStores() {
		unsubscribers.forEach((unsubscribe) => unsubscribe());
		weatherStore.getState().cancelRequest();
		sensorConnection.disconnect();
	};
}
