import { useTranslation } from "react-i18next";
import { isBluetoothBlocked } from "../../domain/sensor.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { useSensorStore } from "../../hooks/useStores.js";
import { selectLinkStatus } from "../../stores/sensorStore.js";
import { ListGroup } from "../ListGroup.js";
import { StatusChip } from "../StatusChip.js";
import { SensorRow } from "./SensorRow.js";

export function PairedSensorList({ onConnect }) {
	const { t } = useTranslation();
	const { formatPercent, formatTemperature } = useFormatter();
	const { sensors, link, forgetSensor } = useSensorStore();
	const linkStatus = useSensorStore(selectLinkStatus);
	if (sensors.length === 0) return null;

	const linkDetails = [
		t(`sensors.status.${linkStatus}`),
		link.tempC !== null && formatTemperature(link.tempC),
		link.batteryPct !== null &&
			t("level.battery", { percent: formatPercent(link.batteryPct) }),
	].filter(Boolean);

	return (
		<ListGroup title={t("sensors.paired")}>
			{sensors.map((sensor) => {
				const isLinked = link.sensorId === sensor.id;
				const isConnected = isLinked && linkStatus === "connected";
				const canConnect = !isConnected && !isBluetoothBlocked(link.availability);
				return (
					<SensorRow
						key={sensor.id}
						sensor={sensor}
						tone={isConnected ? "success" : "subtle"}
						subtitle={
							isLinked ? linkDetails.join(" · ") : t("sensors.status.disconnected")
						}
						onConnect={canConnect ? onConnect : undefined}
						onForget={() => forgetSensor(sensor.id)}
					>
						{sensor.isLastUsed && (
							<StatusChip icon="time" tone="action" title={t("sensors.lastUsed")} />
						)}
					</SensorRow>
				);
			})}
		</ListGroup>
	);
}
