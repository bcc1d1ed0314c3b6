import { AppState } from "react-native";

/** iOS is "inactive" under Control Center or a system prompt, with sensors still running. */
function isForegroundState(state) {
	return state !== "background";
}

export function createAppStateService() {
	return {
		/** Calls `listener(isForeground)` on each change, but not on subscription. */
		subscribe(listener) {
			let isForeground = isForegroundState(AppState.currentState);
			const subscription = AppState.addEventListener("change", (state) => {
				if (isForegroundState(state) === isForeground) return;
				isForeground = !isForeground;
				listener(isForeground);
			});
			return () => subscription.remove();
		},
	};
}
