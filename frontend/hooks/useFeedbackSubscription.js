import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices, useStores } from "./useStores.js";

/**
 * Calls `handleReading(reading, player)` for every reading while the screen has focus.
 * `player` is null in the background, and is silenced on blur.
 */
export function useFeedbackSubscription(handleReading) {
	const { appStore, readingStore } = useStores();
	const { feedback } = useServices();

	useFocusEffect(
		useCallback(() => {
			function notifyHandler() {
				const player = appStore.getState().isForeground ? feedback : null;
				handleReading(readingStore.getState(), player);
			}
			notifyHandler();
			const unsubscribe = readingStore.subscribe(notifyHandler);
			return () => {
				unsubscribe();
				feedback.stop();
			};
		}, [appStore, readingStore, feedback, handleReading]),
	);
}
