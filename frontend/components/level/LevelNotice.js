import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { isBatteryLow } from "../../domain/sensor.js";
import { useSourceNotice } from "../../hooks/useSourceNotice.js";
import {
	useActiveSource,
	useReadingStore,
	useSensorStore,
} from "../../hooks/useStores.js";
import { ROUTES } from "../../navigation/routes.js";
import { NoticeBanner } from "../NoticeBanner.js";

/** The one most urgent notice, so that the gauge keeps its room. */
export function LevelNotice({ vehicle }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const source = useActiveSource();
	const sourceNotice = useSourceNotice();
	const isHeld = useReadingStore((state) => state.held !== null);
	const toggleHold = useReadingStore((state) => state.toggleHold);
	const isSensorBatteryLow = useSensorStore((state) =>
		isBatteryLow(state.link.batteryPct),
	);

	const notices = [
		isHeld && {
			icon: "pause-circle",
			tone: "action",
			message: t("level.heldNotice"),
			actions: [{ title: t("level.resume"), onPress: toggleHold }],
		},
		sourceNotice,
		source === "sensor" &&
			isSensorBatteryLow && { icon: "battery-dead", message: t("sensors.lowBattery") },
		!vehicle.calibration[source].isCalibrated && {
			icon: "information-circle-outline",
			tone: "subtle",
			message: t("calibration.notCalibrated"),
			actions: [
				{
					title: t("level.calibrateNow"),
					onPress: () => navigation.navigate(ROUTES.calibration),
				},
			],
		},
	];
	const notice = notices.find(Boolean);
	return notice ? <NoticeBanner {...notice} /> : null;
}
