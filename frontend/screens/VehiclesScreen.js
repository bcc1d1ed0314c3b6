import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { SceneDrawing } from "../components/drawings/SceneDrawing.js";
import { HelpButton } from "../components/HelpButton.js";
import { ScreenHeader } from "../components/ScreenHeader.js";
import { ScreenFrame } from "../components/ScreenLayout.js";
import { StatePanel } from "../components/StatePanel.js";
import { CreateVehicleButton } from "../components/vehicles/CreateVehicleButton.js";
import { VehicleCard } from "../components/vehicles/VehicleCard.js";
import { VehicleMenuSheet } from "../components/vehicles/VehicleMenuSheet.js";
import { useVehicleStore } from "../hooks/useStores.js";
import { ROUTES } from "../navigation/routes.js";
import { SPACING } from "../theme/metrics.js";

export function VehiclesScreen({ navigation }) {
	const { t } = useTranslation();
	const { vehicles, activeVehicle, activateVehicle, removeVehicleProfile } =
		useVehicleStore();
	const [menuVehicle, setMenuVehicle] = useState(null);

	function handleEdit() {
		setMenuVehicle(null);
		navigation.navigate(ROUTES.vehicleEditor, { vehicleId: menuVehicle.id });
	}

	function handleDelete() {
		setMenuVehicle(null);
		removeVehicleProfile(menuVehicle.id);
	}

	return (
		<ScreenFrame
			header={
				<ScreenHeader title={t("vehicles.title")}>
					<HelpButton chapterId="measuring" />
				</ScreenHeader>
			}
			footer={<CreateVehicleButton icon="add" origin="list" />}
		>
			<FlatList
				data={vehicles}
				contentContainerStyle={styles.list}
				renderItem={({ item: vehicle }) => (
					<VehicleCard
						vehicle={vehicle}
						isActive={vehicle.id === activeVehicle.id}
						onActivate={() => activateVehicle(vehicle)}
						onOpenMenu={() => setMenuVehicle(vehicle)}
					/>
				)}
				ListEmptyComponent={
					<StatePanel
						drawing={<SceneDrawing name="caravan" height={220} />}
						title={t("vehicles.emptyTitle")}
						message={t("vehicles.emptyMessage")}
					/>
				}
			/>
			{menuVehicle && (
				<VehicleMenuSheet
					vehicle={menuVehicle}
					onEdit={handleEdit}
					onDelete={handleDelete}
					onClose={() => setMenuVehicle(null)}
				/>
			)}
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	list: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
