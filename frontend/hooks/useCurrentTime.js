import { useEffect, useState } from "react";
import { useAppStore } from "./useStores.js";

const UPDATE_INTERVAL_MS = 60_000;

/** The time in milliseconds, updated every minute and on return to the foreground. */
export function useCurrentTime() {
	const isForeground = useAppStore((state) => state.isForeground);
	const [nowMs, setNowMs] = useState(Date.now);

	useEffect(() => {
		if (!isForeground) return undefined;
		const updateTime = () => setNowMs(Date.now());
		updateTime();
		const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
		return () => clearInterval(intervalId);
	}, [isForeground]);

	return nowMs;
}
