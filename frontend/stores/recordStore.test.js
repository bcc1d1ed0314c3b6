import { z } from "zod";
import { createFakeStorage } from "../../dev/fakeStorage.js";
import { createRecordStore } from "./recordStore.js";

const SCHEMAS = { note: z.string(), count: z.number() };

function encodeRecord(data, version = 1) {
	return JSON.stringify({ version, data });
}

function createTestStore(initialValues) {
	const storage = createFakeStorage(initialValues);
	const store = createRecordStore({ storage, schemas: SCHEMAS, createId: () => "id" });
	const getContents = () => Object.fromEntries(storage.values);
	return { storage, store, records: store.getState(), getContents };
}

async function createLoadedStore(initialValues) {
	const testStore = createTestStore(initialValues);
	await testStore.records.loadRecords();
	return testStore;
}

beforeEach(() => jest.useFakeTimers());

describe("loadRecords", () => {
	test("groups records by kind and ignores foreign keys", async () => {
		const { records } = createTestStore({
			"note/a": encodeRecord("first"),
			"note/b": encodeRecord("second"),
			constructor: "foreign",
		});

		expect(await records.loadRecords()).toEqual({ note: ["first", "second"], count: [] });
	});

	test.each([
		["truncated JSON", '{"version":1,"da'],
		["an empty string", ""],
		["a missing envelope", '"text"'],
		["data that fails its schema", encodeRecord(7)],
	])("sets aside %s and loads the other records", async (_, rawValue) => {
		const count = encodeRecord(3);
		const { store, records, getContents } = createTestStore({ note: rawValue, count });

		expect(await records.loadRecords()).toEqual({ note: [], count: [3] });
		await jest.runAllTimersAsync();

		expect(store.getState().loadProblem).toBe("corrupt");
		expect(getContents()).toEqual({ "setAside/note/id": rawValue, count });
	});

	test("resolves without waiting for a corrupt record to be set aside", async () => {
		const { storage, records } = createTestStore({ note: "{" });
		storage.faults.writeDelayMs = 60_000;

		expect(await records.loadRecords()).toEqual({ note: [], count: [] });
	});

	test("leaves a record of a newer version under its key", async () => {
		const values = { note: encodeRecord({ text: "new shape" }, 2) };
		const { store, getContents } = await createLoadedStore(values);
		await jest.runAllTimersAsync();

		expect(store.getState().loadProblem).toBe("newer");
		expect(getContents()).toEqual(values);
	});

	test("treats a key without a value as absent", async () => {
		const { store, records, getContents } = await createLoadedStore({ note: null });
		records.saveRecord("note", "text");
		await records.flushWrites();

		expect(store.getState().loadProblem).toBeNull();
		expect(getContents()).toEqual({ note: encodeRecord("text") });
	});

	test("rejects after 10 s, and a later read result does not enable writes", async () => {
		const { storage, records, getContents } = createTestStore();
		storage.faults.readDelayMs = 11_000;
		const loadResult = records.loadRecords().catch((error) => error.message);
		await jest.runAllTimersAsync();
		records.saveRecord("count", 1);
		await records.flushWrites();

		expect(await loadResult).toBe("Storage read exceeded 10000 ms");
		expect(getContents()).toEqual({});
	});
});

describe("saveRecord", () => {
	test("writes nothing before the records are loaded", async () => {
		const values = { count: encodeRecord(3) };
		const { store, records, getContents } = createTestStore(values);
		records.saveRecord("count", 0);
		await records.flushWrites();

		expect(getContents()).toEqual(values);
		expect(store.getState().hasWriteFailed).toBe(true);
	});

	test("writes nothing after a second load has failed", async () => {
		const values = { count: encodeRecord(3) };
		const { storage, records, getContents } = await createLoadedStore(values);
		storage.faults.read = true;
		await expect(records.loadRecords()).rejects.toThrow("read");
		records.saveRecord("count", 0);
		await records.flushWrites();

		expect(getContents()).toEqual(values);
	});

	test("stores the value that was saved while a write was in flight", async () => {
		const { storage, records, getContents } = await createLoadedStore();
		storage.faults.writeDelayMs = 100;
		records.saveRecord("count", 1);
		await jest.advanceTimersByTimeAsync(50);
		records.saveRecord("count", 2);
		await jest.runAllTimersAsync();

		expect(getContents()).toEqual({ count: encodeRecord(2) });
	});

	test("keeps a failed write pending until a later write succeeds", async () => {
		const { storage, store, records, getContents } = await createLoadedStore();
		storage.faults.write = true;
		records.saveRecord("count", 1);
		await jest.runAllTimersAsync();
		expect(store.getState().hasWriteFailed).toBe(true);

		storage.faults.write = false;
		records.saveRecord("note", "text");
		await jest.runAllTimersAsync();

		expect(store.getState().hasWriteFailed).toBe(false);
		expect(getContents()).toEqual({ count: encodeRecord(1), note: encodeRecord("text") });
	});

	test.each([
		["a corrupt record that could not be set aside on load", "{"],
		["a record of a newer version", encodeRecord("newer", 2)],
	])("copies %s before replacing it", async (_, rawValue) => {
		const { storage, records, getContents } = createTestStore({ note: rawValue });
		storage.faults.write = true;
		await records.loadRecords();
		await jest.runAllTimersAsync();
		storage.faults.write = false;
		records.saveRecord("note", "text");
		await records.flushWrites();

		expect(getContents()).toEqual({
			"setAside/note/id": rawValue,
			note: encodeRecord("text"),
		});
	});
});

test("removeRecord wins over a write in flight", async () => {
	const { storage, records, getContents } = await createLoadedStore();
	storage.faults.writeDelayMs = 100;
	records.saveRecord("count", 1);
	await jest.advanceTimersByTimeAsync(50);
	records.removeRecord("count");
	await jest.runAllTimersAsync();

	expect(getContents()).toEqual({});
});

describe("clearRecords", () => {
	test("discards a failed write, so that a retry cannot restore it", async () => {
		const { storage, records, getContents } = await createLoadedStore();
		storage.faults.write = true;
		records.saveRecord("count", 1);
		await records.flushWrites();
		storage.faults.write = false;
		await records.clearRecords();
		await records.flushWrites();

		expect(getContents()).toEqual({});
	});

	test("forgets a newer record, so that a later write cannot copy it back", async () => {
		const { records, getContents } = await createLoadedStore({
			note: encodeRecord("newer", 2),
		});
		await records.clearRecords();
		records.saveRecord("note", "text");
		await records.flushWrites();

		expect(getContents()).toEqual({ note: encodeRecord("text") });
	});
});
