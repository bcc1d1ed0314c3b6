async function waitForDelay(delayMs) {
	if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * An in-memory AsyncStorage. `values` is its contents. Setting `faults.read`,
 * `faults.write` or `faults.remove` makes those calls reject, and `faults.readDelayMs`
 * and `faults.writeDelayMs` slow them.
 */
export function createFakeStorage(initialValues = {}) {
	const values = new Map(Object.entries(initialValues));
	const faults = {
		read: false,
		write: false,
		remove: false,
		readDelayMs: 0,
		writeDelayMs: 0,
	};

	function throwOnFault(operation) {
		if (faults[operation]) throw new Error(`Simulated storage fault: ${operation}`);
	}

	return {
		values,
		faults,
		async getAllKeys() {
			throwOnFault("read");
			await waitForDelay(faults.readDelayMs);
			return [...values.keys()];
		},
		async multiGet(keys) {
			return keys.map((key) => [key, values.get(key) ?? null]);
		},
		async setItem(key, value) {
			throwOnFault("write");
			await waitForDelay(faults.writeDelayMs);
			values.set(key, value);
		},
		async removeItem(key) {
			throwOnFault("remove");
			values.delete(key);
		},
		async multiRemove(keys) {
			throwOnFault("remove");
			keys.forEach((key) => values.delete(key));
		},
	};
}
