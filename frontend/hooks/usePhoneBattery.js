import { useEffect, useState } from "react";
import { useServices } from "./useStores.js";

/** The phone's charge in percent, or null if it is unknown. */
export function usePhoneBattery() {
	const { battery } = useServices();
	const [batteryPct, setBatteryPct] = useState(null);
	useEffect(() => battery.subscribe(setBatteryPct), [battery]);
	return batteryPct;
}
