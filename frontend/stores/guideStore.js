import { createStore } from "zustand/vanilla";

export function createGuideStore({ readingStore }) {
	return createStore((set) => ({
		/** `{ vehicle, plan, baselineTilt }`, frozen from the first guide until it ends. */
		frozenMeasurement: null,

		freezeMeasurement: (frozenMeasurement) => set({ frozenMeasurement }),

		endGuide() {
			set({ frozenMeasurement: null });
			readingStore.getState().clearMeasurement();
		},
	}));
}
