import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { isWeatherStale } from "../domain/weather.js";
import { useCurrentTime } from "./useCurrentTime.js";
import { useWeatherStore } from "./useStores.js";

/** The saved forecast, refreshed when it is or becomes stale on a focused screen. */
export function usePitchWeather() {
	const weather = useWeatherStore((state) => state.pitch?.weather ?? null);
	const refreshWeather = useWeatherStore((state) => state.refreshWeather);
	const nowMs = useCurrentTime();
	const isStale = weather !== null && isWeatherStale(weather, nowMs);

	useFocusEffect(
		useCallback(() => {
			if (isStale) refreshWeather();
		}, [isStale, refreshWeather]),
	);

	return { weather, isStale, nowMs };
}
