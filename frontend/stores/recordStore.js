import { z } from "zod";
import { createStore } from "zustand/vanilla";

const FORMAT_VERSION = 1;
const SET_ASIDE_PREFIX = "setAside/";
const READ_TIMEOUT_MS = 10_000;

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** Returns `{ data }`, or `{ problem }` with "corrupt" or "newer". */
function decodeRecord(rawValue, schema) {
	try {
		const { version, data } = envelopeSchema.parse(JSON.parse(rawValue));
		return version > FORMAT_VERSION ? { problem: "newer" } : { data: schema.parse(data) };
	} catch {
		return { problem: "corrupt" };
	}
}

/** Resolves to every `[key, rawValue]`. The timeout keeps start-up from hanging. */
function readEntries(storage) {
	return new Promise((resolve, reject) => {
		const timeoutId = setTimeout(
			() => reject(new Error(`Storage read exceeded ${READ_TIMEOUT_MS} ms`)),
			READ_TIMEOUT_MS,
		);
		storage
			.getAllKeys()
			.then((keys) => storage.multiGet(keys))
			.then(resolve, reject)
			.finally(() => clearTimeout(timeoutId));
	});
}

/**
 * Versioned, validated records on an AsyncStorage-compatible `storage`. A key is
 * "<kind>" or "<kind>/<id>", and `schemas` holds one schema per kind.
 */
export function createRecordStore({ storage, schemas, createId }) {
	/** Raw values that could not be decoded and are still under their own key. */
	const unreadableValues = new Map();
	/** Values that are not in storage yet; null is a pending removal. */
	const pendingValues = new Map();
	let isLoaded = false;
	let queue = Promise.resolve();

	/** Runs storage operations one at a time, in call order. */
	function enqueue(operation) {
		const result = queue.then(operation);
		queue = result.catch(() => {});
		return result;
	}

	async function setAsideIfUnreadable(key) {
		if (!unreadableValues.has(key)) return;
		const backupKey = `${SET_ASIDE_PREFIX}${key}/${createId()}`;
		await storage.setItem(backupKey, unreadableValues.get(key));
		await storage.removeItem(key);
		unreadableValues.delete(key);
	}

	async function writePendingValues() {
		if (!isLoaded) throw new Error("Cannot write records before loadRecords succeeds");
		for (const [key, value] of [...pendingValues]) {
			await setAsideIfUnreadable(key);
			await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
			if (pendingValues.get(key) === value) pendingValues.delete(key);
		}
	}

	return createStore((set, get) => ({
		/** null, "corrupt" or "newer". */
		loadProblem: null,
		hasWriteFailed: false,

		/** Resolves to the valid records' data by kind. Rejects if storage is unreadable. */
		async loadRecords() {
			const recordsByKind = Object.fromEntries(
				Object.keys(schemas).map((kind) => [kind, []]),
			);
			isLoaded = false;
			for (const [key, rawValue] of await readEntries(storage)) {
				const [kind] = key.split("/");
				// iOS lists a key without a value if the app was killed while removing it.
				if (rawValue === null || !Object.hasOwn(schemas, kind)) continue;

				const { data, problem } = decodeRecord(rawValue, schemas[kind]);
				if (!problem) {
					recordsByKind[kind].push(data);
					continue;
				}
				set({ loadProblem: problem });
				unreadableValues.set(key, rawValue);
				// On failure the key stays in unreadableValues, which guards later writes.
				if (problem === "corrupt") enqueue(() => setAsideIfUnreadable(key));
			}
			isLoaded = true;
			return recordsByKind;
		},

		saveRecord(key, data) {
			pendingValues.set(key, JSON.stringify({ version: FORMAT_VERSION, data }));
			get().flushWrites();
		},

		removeRecord(key) {
			pendingValues.set(key, null);
			get().flushWrites();
		},

		/** Never rejects: a failed write stays pending and sets `hasWriteFailed`. */
		flushWrites() {
			return enqueue(writePendingValues).then(
				() => set({ hasWriteFailed: false }),
				() => set({ hasWriteFailed: true }),
			);
		},

		/** Removes every key, after any write that is in flight. */
		async clearRecords() {
			pendingValues.clear();
			await enqueue(async () => storage.multiRemove(await storage.getAllKeys()));
			unreadableValues.clear();
			isLoaded = true;
			set({ loadProblem: null, hasWriteFailed: false });
		},

		dismissLoadProblem: () => set({ loadProblem: null }),
	}));
}
