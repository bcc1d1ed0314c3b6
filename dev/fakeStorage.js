/**
 * An in-memory AsyncStorage. `values` is its contents. Setting `faults.read`,
 * `faults.write` or `faults.remove` makes those calls reject, and `writeDelayMs` slows
 * every write.
 */
export function createFakeStorage(initialValues = {}) {
	const values = new Map(Object.entries(initialValues));
	const faults = { read: false, write: false, remove: false, writeDelayMs: 0 };

	function throwOnFault(operation) {
		if (faults[operation]) throw new Error(`Simulated storage fault: ${operation}`);
	}

	return {
		values,
		faults,
		async getAllKeys() {
			throwOnFault("read");
			return [...values.keys()];
		},
		async multiGet(keys) {
			return keys.map((key) => [key, values.get(key) ?? null]);
		},
		async setItem(key, value) {
			throwOnFault("write");
			if (faults.writeDelayMs > 0) {
				await new Promise((resolve) => setTimeout(resolve, faults.writeDelayMs));
			}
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
