import { selectLastUsedSensor } from "./sensorStore.js";

/** Bridges the gap between one live screen's blur and the next one's focus. */
const RELEASE_DELAY_MS = 500;

/** The source in use: the sensor only if the user chose it and one is paired. */
export function getActiveSource(preferredSource, lastUsedSensor) {
	return preferredSource === "sensor" && lastUsedSensor ? "sensor" : "phone";
}

/**
 * Feeds the reading store from the active source while a live screen has focus and the
 * app is in the foreground. A change of source or vehicle discards the reading and ends
 * the guide.
 */
export function createSamplingController(stores, { motion, sensorConnection }) {
	const { appStore, settingsStore, vehicleStore, sensorStore } = stores;
	const reading = stores.readingStore.getState();
	let consumerCount = 0;
	let unsubscribeFromSource = null;
	let input = getInput();

	function getInput() {
		const sensor = selectLastUsedSensor(sensorStore.getState());
		const source = getActiveSource(settingsStore.getState().preferredSource, sensor);
		return {
			source,
			sensorId: source === "sensor" ? sensor.id : null,
			vehicle: vehicleStore.getState().activeVehicle,
		};
	}

	function handleSample(deviceTilt) {
		reading.addSample(deviceTilt, input.vehicle.calibration[input.source]);
	}

	function startSampling() {
		reading.startReading();
		unsubscribeFromSource =
			input.source === "sensor"
				? sensorConnection.subscribeToSamples(handleSample)
				: motion.subscribe({
						onSample: handleSample,
						onUnavailable: () => reading.stopReading("unavailable"),
					});
	}

	function stopSampling() {
		if (unsubscribeFromSource === null) return;
		unsubscribeFromSource();
		unsubscribeFromSource = null;
		reading.stopReading();
	}

	function updateSampling() {
		const nextInput = getInput();
		if (Object.keys(input).some((key) => input[key] !== nextInput[key])) {
			input = nextInput;
			stopSampling();
			stores.guideStore.getState().endGuide();
		}
		const shouldSample = consumerCount > 0 && appStore.getState().isForeground;
		if (!shouldSample) stopSampling();
		else if (unsubscribeFromSource === null) startSampling();
	}

	for (const store of [appStore, settingsStore, vehicleStore, sensorStore]) {
		store.subscribe(updateSampling);
	}

	return {
		/** Returns the function that releases the request. */
		requestSampling() {
			consumerCount += 1;
			updateSampling();
			return () => {
				setTimeout(() => {
					consumerCount -= 1;
					updateSampling();
				}, RELEASE_DELAY_MS);
			};
		},
	};
}
