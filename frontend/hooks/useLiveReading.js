import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useId } from "react";
import { useServices, useStores } from "./useStores.js";

/** Keeps the tilt source sampling and the display on while the screen has focus. */
export function useLiveReading() {
	const { samplingController } = useStores();
	const { keepAwake } = useServices();
	const keepAwakeTag = useId();

	useFocusEffect(
		useCallback(() => {
			const releaseSampling = samplingController.requestSampling();
			keepAwake.activate(keepAwakeTag);
			return () => {
				releaseSampling();
				keepAwake.deactivate(keepAwakeTag);
			};
		}, [samplingController, keepAwake, keepAwakeTag]),
	);
}
