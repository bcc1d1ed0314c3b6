const SAMPLE_INTERVAL_MS = 20;

/**
 * A motion service that emits `getTilt()` at 50 Hz. `getMode()` is "normal", "silent" (no
 * samples) or "unavailable" (no motion sensor).
 */
export function createFakeMotion({ getTilt, getMode }) {
	return {
		subscribe({ onSample, onUnavailable }) {
			let previousMode = null;
			const intervalId = setInterval(() => {
				const mode = getMode();
				if (mode === "normal") onSample(getTilt());
				if (mode === "unavailable" && previousMode !== mode) onUnavailable();
				previousMode = mode;
			}, SAMPLE_INTERVAL_MS);
			return () => clearInterval(intervalId);
		},
	};
}
