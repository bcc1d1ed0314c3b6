import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { getActiveSource } from "../stores/samplingController.js";
import { selectLastUsedSensor } from "../stores/sensorStore.js";

/** Holds `{ stores, services }` of the app instance. */
export const InstanceContext = createContext(null);

export function useServices() {
	return useContext(InstanceContext).services;
}

export function useStores() {
	return useContext(InstanceContext).stores;
}

function createStoreHook(storeName) {
	return function useSelectedState(selector) {
		return useStore(useStores()[storeName], selector);
	};
}

export const useAppStore = createStoreHook("appStore");
export const useRecordStore = createStoreHook("recordStore");
export const useSettingsStore = createStoreHook("settingsStore");
export const useVehicleStore = createStoreHook("vehicleStore");
export const useSensorStore = createStoreHook("sensorStore");
export const useWeatherStore = createStoreHook("weatherStore");
export const useReadingStore = createStoreHook("readingStore");
export const useGuideStore = createStoreHook("guideStore");

export function useActiveVehicle() {
	return useVehicleStore((state) => state.activeVehicle);
}

export function useActiveSource() {
	return getActiveSource(
		useSettingsStore((state) => state.preferredSource),
		useSensorStore(selectLastUsedSensor),
	);
}
