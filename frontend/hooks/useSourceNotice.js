import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { isBluetoothBlocked } from "../domain/sensor.js";
import { ROUTES } from "../navigation/routes.js";
import {
	useActiveSource,
	useReadingStore,
	useSensorStore,
	useServices,
	useSettingsStore,
} from "./useStores.js";

/** NoticeBanner's props for a problem with the active source, or null if it has none. */
export function useSourceNotice() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { systemUi } = useServices();
	const source = useActiveSource();
	const updateSettings = useSettingsStore((state) => state.updateSettings);
	const isMotionUnavailable = useReadingStore((state) => state.signal === "unavailable");
	const availability = useSensorStore((state) => state.link.availability);
	const isLinkLost = useSensorStore((state) => state.isLinkLost);

	if (source === "phone") {
		if (!isMotionUnavailable) return null;
		const openSensors = () => navigation.navigate(ROUTES.sensors);
		return {
			icon: "phone-portrait-outline",
			message: t("level.noMotionSensor"),
			actions: [{ title: t("level.connectSensor"), onPress: openSensors }],
		};
	}

	const isBlocked = isBluetoothBlocked(availability);
	if (!isBlocked && !isLinkLost) return null;
	const settingsAction = {
		title: t("sensors.openSettings"),
		onPress: systemUi.openSettings,
	};
	const phoneAction = {
		title: t("sensors.usePhone"),
		onPress: () => updateSettings({ preferredSource: "phone" }),
	};
	return {
		icon: "bluetooth",
		message: isBlocked
			? t(`sensors.blocked.${availability}.title`)
			: t("sensors.lostNotice"),
		actions:
			availability === "unauthorized" ? [settingsAction, phoneAction] : [phoneAction],
	};
}
