import { createStore } from "zustand/vanilla";
import { DEFAULT_CALIBRATION } from "../domain/calibration.js";
import { DEFAULT_PROFILE } from "../domain/vehicle.js";

export function createVehicleStore({ records, settingsStore, createId }) {
	return createStore((set, get) => {
		function saveVehicle(vehicle) {
			const { vehicles, activeVehicle } = get();
			set({
				vehicles: vehicles.map((entry) => (entry.id === vehicle.id ? vehicle : entry)),
				activeVehicle: activeVehicle.id === vehicle.id ? vehicle : activeVehicle,
			});
			records.saveRecord(`vehicle/${vehicle.id}`, vehicle);
		}

		return {
			vehicles: [],
			/** One of `vehicles`, or the default profile (id null) while there are none. */
			activeVehicle: DEFAULT_PROFILE,

			hydrate(storedVehicles = [], calibration = DEFAULT_CALIBRATION) {
				const vehicles = [...storedVehicles].sort(
					(first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
				);
				const { activeVehicleId } = settingsStore.getState();
				const activeVehicle =
					vehicles.find((vehicle) => vehicle.id === activeVehicleId) ?? vehicles[0];
				set({
					vehicles,
					activeVehicle: activeVehicle ?? { ...DEFAULT_PROFILE, calibration },
				});
			},

			activateVehicle(vehicle) {
				set({ activeVehicle: vehicle });
				settingsStore.getState().updateSettings({ activeVehicleId: vehicle.id });
			},

			/** The first vehicle inherits the calibration made on the default profile. */
			createVehicleProfile(fields) {
				const { vehicles, activeVehicle, activateVehicle } = get();
				const isFirst = vehicles.length === 0;
				const createdAt = new Date().toISOString();
				const vehicle = {
					...fields,
					id: createId(),
					calibration: isFirst ? activeVehicle.calibration : DEFAULT_CALIBRATION,
					createdAt,
					updatedAt: createdAt,
				};
				set({ vehicles: [...vehicles, vehicle] });
				saveVehicle(vehicle);
				activateVehicle(vehicle);
				if (isFirst) records.removeRecord("defaultCalibration");
			},

			updateVehicleProfile(id, fields) {
				const vehicle = get().vehicles.find((entry) => entry.id === id);
				saveVehicle({ ...vehicle, ...fields, updatedAt: new Date().toISOString() });
			},

			removeVehicleProfile(id) {
				const vehicles = get().vehicles.filter((vehicle) => vehicle.id !== id);
				set({ vehicles });
				records.removeRecord(`vehicle/${id}`);
				if (get().activeVehicle.id === id) {
					get().activateVehicle(vehicles[0] ?? DEFAULT_PROFILE);
				}
			},

			/** Replaces the active vehicle's calibration for `source`. */
			setCalibration(source, sourceCalibration) {
				const { activeVehicle, updateVehicleProfile } = get();
				const calibration = { ...activeVehicle.calibration, [source]: sourceCalibration };
				if (activeVehicle.id === null) {
					set({ activeVehicle: { ...activeVehicle, calibration } });
					records.saveRecord("defaultCalibration", calibration);
				} else {
					updateVehicleProfile(activeVehicle.id, { calibration });
				}
			},
		};
	});
}
