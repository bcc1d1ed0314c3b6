import { randomUUID } from "node:crypto";
import { createFakeMotion } from "../../dev/fakeMotion.js";
import { createFakeSensor } from "../../dev/fakeSensor.js";
import { createFakeStorage } from "../../dev/fakeStorage.js";
import { createFakeWeather } from "../../dev/fakeWeather.js";
import { createPassiveServices } from "../../dev/passiveServices.js";
import { ZERO_TILT } from "../../frontend/domain/tilt.js";
import { createSensorConnection } from "../../frontend/services/bluetooth/sensorConnection.js";
import { createFeedbackPlayer } from "../../frontend/services/feedbackPlayer.js";
import { encodeRecords } from "./vehicleFixtures.js";

const DEFAULT_LOCALE = {
	languageTags: ["en-GB"],
	measurementSystem: "uk",
	uses24HourClock: true,
};

/** An audio service that records `clips` as `{ name, timeMs }` and its current `loop`. */
function createRecordingAudio() {
	const audio = {
		clips: [],
		loop: null,
		volume: null,
		playClip: (name) => audio.clips.push({ name, timeMs: Date.now() }),
		startLoop: (name) => (audio.loop = name),
		stopLoop: () => (audio.loop = null),
		setVolume: (volume) => (audio.volume = volume),
		release: () => (audio.loop = null),
	};
	return audio;
}

/**
 * The fakes of one phone, which outlive a relaunch. Assign `tilt`, `sensorTilt` (null
 * follows `tilt`) or `motionMode` to change what it measures.
 */
export function createTestPhone({
	records = {},
	rawValues = {},
	tilt = ZERO_TILT,
	locale,
	createMethod = jest.fn,
} = {}) {
	const appStateListeners = new Set();
	const { haptics, ...passiveServices } = createPassiveServices(createMethod);
	const phone = {
		...passiveServices,
		tilt,
		sensorTilt: null,
		motionMode: "normal",
		haptics,
		audio: createRecordingAudio(),
		storage: createFakeStorage({ ...encodeRecords(records), ...rawValues }),
		weather: createFakeWeather(),
		/** Replaced on each launch, as the app's Bluetooth adapter is. */
		sensor: null,

		readRecord: (key) => JSON.parse(phone.storage.values.get(key) ?? "{}").data,
		setForeground: (isForeground) =>
			appStateListeners.forEach((listener) => listener(isForeground)),

		createServices() {
			phone.sensor = createFakeSensor({ getTilt: () => phone.sensorTilt ?? phone.tilt });
			return {
				...passiveServices,
				appState: {
					subscribe(listener) {
						appStateListeners.add(listener);
						return () => appStateListeners.delete(listener);
					},
				},
				createId: randomUUID,
				deviceLocale: { getPreferences: () => ({ ...DEFAULT_LOCALE, ...locale }) },
				feedback: createFeedbackPlayer({ audio: phone.audio, haptics }),
				motion: createFakeMotion({
					getTilt: () => phone.tilt,
					getMode: () => phone.motionMode,
				}),
				sensorConnection: createSensorConnection(phone.sensor),
				storage: phone.storage,
				weather: phone.weather,
			};
		},
	};
	return phone;
}
