import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { isBatteryLow } from "../../domain/sensor.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { usePhoneBattery } from "../../hooks/usePhoneBattery.js";
import { useActiveSource, useSensorStore } from "../../hooks/useStores.js";
import { ROUTES } from "../../navigation/routes.js";
import { selectLinkStatus } from "../../stores/sensorStore.js";
import { Icon } from "../Icon.js";
import { ChipItem, HeaderChip } from "./HeaderChip.js";

function getBatteryIcon(batteryPct) {
	if (isBatteryLow(batteryPct)) return "battery-dead";
	return batteryPct > 80 ? "battery-full" : "battery-half";
}

/** The source with its link state, temperature and battery; opens Sensors. */
export function SourceChip() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatPercent, formatTemperature } = useFormatter();
	const source = useActiveSource();
	const link = useSensorStore((state) => state.link);
	const linkStatus = useSensorStore(selectLinkStatus);
	const phoneBatteryPct = usePhoneBattery();

	const isSensor = source === "sensor";
	const isConnected = linkStatus === "connected";
	const batteryPct = isSensor ? link.batteryPct : phoneBatteryPct;
	const batteryTone = isBatteryLow(batteryPct) ? "error" : undefined;
	const battery = batteryPct !== null && formatPercent(batteryPct);
	const temperature = isSensor && link.tempC !== null && formatTemperature(link.tempC);
	const statusText = isSensor && t(`sensors.status.${linkStatus}`);
	const label = [
		t(`sources.${source}`),
		statusText,
		temperature,
		battery && t("level.battery", { percent: battery }),
	];

	return (
		<HeaderChip
			label={label.filter(Boolean).join(", ")}
			onPress={() => navigation.navigate(ROUTES.sensors)}
		>
			<ChipItem
				icon={isSensor ? "bluetooth" : "phone-portrait-outline"}
				iconTone="action"
			>
				{t(`sources.${source}`)}
			</ChipItem>
			{isSensor && isConnected && <Icon name="ellipse" tone="success" size={9} />}
			{isSensor && !isConnected && (
				<ChipItem icon="ellipse-outline" iconTone="warning" tone="warning">
					{statusText}
				</ChipItem>
			)}
			{temperature && <ChipItem icon="thermometer-outline">{temperature}</ChipItem>}
			{battery && (
				<ChipItem
					icon={getBatteryIcon(batteryPct)}
					iconTone={batteryTone}
					tone={batteryTone}
				>
					{battery}
				</ChipItem>
			)}
		</HeaderChip>
	);
}
