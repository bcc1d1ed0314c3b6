import { createStore } from "zustand/vanilla";

export function selectLastUsedSensor(state) {
	return state.sensors.find((sensor) => sensor.isLastUsed);
}

/** "connected", "connecting", "lost" or "disconnected"; a retry counts as lost. */
export function selectLinkStatus({ link, isLinkLost }) {
	if (isLinkLost) return "lost";
	return link.status === "scanning" ? "disconnected" : link.status;
}

/** The paired sensors, and a mirror of the connection's state in `link`. */
export function createSensorStore({ records, settingsStore, sensorConnection }) {
	return createStore((set, get) => {
		function saveSensors(sensors) {
			set({ sensors });
			records.saveRecord("sensors", sensors);
		}

		function saveAsLastUsed({ id, name }) {
			const otherSensors = get()
				.sensors.filter((sensor) => sensor.id !== id)
				.map((sensor) => ({ ...sensor, isLastUsed: false }));
			const lastConnectedAt = new Date().toISOString();
			saveSensors([{ id, name, lastConnectedAt, isLastUsed: true }, ...otherSensors]);
		}

		/** Cancels any pairing and links to the last-used sensor, if there is one. */
		function resetLink() {
			set({ pairing: null });
			sensorConnection.disconnect();
			const sensor = selectLastUsedSensor(get());
			if (sensor) sensorConnection.reconnect(sensor.id);
		}

		return {
			sensors: [],
			link: sensorConnection.getState(),
			/** True from a loss until data flows again, including during each retry. */
			isLinkLost: false,
			/** `{ id, isPending, error }` of the latest pairing, or null. */
			pairing: null,

			hydrate(sensors = []) {
				set({ sensors });
				resetLink();
			},

			handleLinkChange(link) {
				const { link: previousLink, isLinkLost, pairing } = get();
				set({
					link,
					isLinkLost:
						link.status === "lost" || (isLinkLost && link.status === "connecting"),
				});
				const sensor = selectLastUsedSensor(get());
				const hasConnected =
					link.status === "connected" && previousLink.status !== "connected";
				if (hasConnected && !pairing?.isPending && sensor) saveAsLastUsed(sensor);
			},

			/** Resolves to whether `device` is now connected and the last-used sensor. */
			async pairSensor(device) {
				const pairing = { id: device.id, isPending: true, error: null };
				set({ pairing });
				const isPaired = await sensorConnection.pair(device.id);
				if (get().pairing !== pairing) return false;

				if (isPaired) {
					set({ pairing: null });
					saveAsLastUsed(device);
				} else {
					const error = sensorConnection.getState().error ?? "refused";
					set({ pairing: { id: device.id, isPending: false, error } });
				}
				return isPaired;
			},

			forgetSensor(id) {
				const wasLastUsed = selectLastUsedSensor(get())?.id === id;
				const isBeingPaired = get().pairing?.id === id && get().pairing.isPending;
				saveSensors(get().sensors.filter((sensor) => sensor.id !== id));
				if (wasLastUsed || isBeingPaired) resetLink();
				if (wasLastUsed)
					settingsStore.getState().updateSettings({ preferredSource: "phone" });
			},

			startScan() {
				if (!get().pairing?.isPending) set({ pairing: null });
				sensorConnection.startScan();
			},

			stopScan: () => sensorConnection.stopScan(),
		};
	});
}
