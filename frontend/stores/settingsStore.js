import { createStore } from "zustand/vanilla";

export function createSettingsStore({ records, defaultSettings }) {
	let storedSettings = {};

	return createStore((set) => ({
		...defaultSettings,

		hydrate(settings = {}) {
			storedSettings = settings;
			set({ ...defaultSettings, ...settings });
		},

		updateSettings(changes) {
			storedSettings = { ...storedSettings, ...changes };
			set(changes);
			records.saveRecord("settings", storedSettings);
		},
	}));
}
