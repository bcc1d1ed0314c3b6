import { createStore } from "zustand/vanilla";

/** Start-up, deletion of all data, foreground state and the snackbar. */
export function createAppStore({ records, hydrateStores }) {
	return createStore((set, get) => ({
		/** "loading", "ready" or "failed". */
		loadStatus: "loading",
		isForeground: true,
		/** `{ message }` or null. */
		snackbar: null,

		async loadData() {
			try {
				hydrateStores(await records.loadRecords());
				set({ loadStatus: "ready" });
			} catch {
				set({ loadStatus: "failed" });
			}
		},

		/** Writes keep failing visibly, so the unreadable data is never overwritten. */
		continueWithoutStorage: () => set({ loadStatus: "ready" }),

		/** Resolves to whether storage is now empty; if not, its contents are reloaded. */
		async deleteAllData() {
			// Memory is reset first: that cancels every request that could write again.
			hydrateStores({});
			try {
				await records.clearRecords();
				return true;
			} catch {
				await get().loadData();
				return false;
			}
		},

		showSnackbar: (message) => set({ snackbar: { message } }),
		hideSnackbar: () => set({ snackbar: null }),
	}));
}
