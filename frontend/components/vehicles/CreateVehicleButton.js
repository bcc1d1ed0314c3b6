import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { MAX_VEHICLE_COUNT } from "../../domain/vehicle.js";
import { useAppStore, useVehicleStore } from "../../hooks/useStores.js";
import { ROUTES } from "../../navigation/routes.js";
import { ActionButton } from "../ActionButton.js";

/** Opens an empty editor, or refuses before any typing if the list is full. */
export function CreateVehicleButton({ origin, ...props }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isFull = useVehicleStore((state) => state.vehicles.length >= MAX_VEHICLE_COUNT);
	const showSnackbar = useAppStore((state) => state.showSnackbar);

	function handlePress() {
		if (isFull) showSnackbar(t("vehicles.limit", { max: MAX_VEHICLE_COUNT }));
		else navigation.navigate(ROUTES.vehicleEditor, { origin });
	}

	return <ActionButton title={t("vehicles.create")} onPress={handlePress} {...props} />;
}
