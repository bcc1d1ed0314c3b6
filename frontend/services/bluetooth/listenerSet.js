export function createListenerSet() {
	const listeners = new Set();
	return {
		/** Returns the function that removes `listener`. */
		addListener(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
		notifyListeners: (value) => listeners.forEach((listener) => listener(value)),
		clearListeners: () => listeners.clear(),
	};
}
