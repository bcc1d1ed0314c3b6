import { useMemo } from "react";
import { createBlockPlan } from "../domain/blockPlan.js";
import { useActiveVehicle, useGuideStore, useReadingStore } from "./useStores.js";

/**
 * `{ vehicle, plan, baselineTilt }` for the frozen, held or last steady reading, or null
 * while there is none. It is recomputed when that reading changes, never per sample.
 */
export function useMeasurement() {
	const vehicle = useActiveVehicle();
	const frozenMeasurement = useGuideStore((state) => state.frozenMeasurement);
	const baselineTilt = useReadingStore((state) =>
		frozenMeasurement ? null : (state.held?.tilt ?? state.steadyTilt),
	);

	const liveMeasurement = useMemo(() => {
		if (baselineTilt === null || vehicle.id === null) return null;
		return { vehicle, baselineTilt, plan: createBlockPlan(vehicle, baselineTilt) };
	}, [vehicle, baselineTilt]);

	return frozenMeasurement ?? liveMeasurement;
}
