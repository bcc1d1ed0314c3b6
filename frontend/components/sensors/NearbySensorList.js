import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { getSignalStrength } from "../../domain/sensor.js";
import { useSensorStore } from "../../hooks/useStores.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { SceneDrawing } from "../drawings/SceneDrawing.js";
import { ListGroup } from "../ListGroup.js";
import { ListRow } from "../ListRow.js";
import { StatePanel } from "../StatePanel.js";
import { SensorRow } from "./SensorRow.js";
import { SignalBars } from "./SignalBars.js";

export function NearbySensorList({ onConnect }) {
	const { t } = useTranslation();
	const { foregroundAction } = usePalette();
	const { sensors, link } = useSensorStore();
	const devices = link.devices.filter(
		(device) => !sensors.some(({ id }) => id === device.id),
	);

	if (devices.length > 0) {
		return (
			<ListGroup title={t("sensors.nearby")}>
				{devices.map((device) => {
					const strength = getSignalStrength(device.rssi);
					return (
						<SensorRow
							key={device.id}
							sensor={device}
							subtitle={t(`sensors.signal.${strength}`)}
							trailing={<SignalBars strength={strength} />}
							onConnect={onConnect}
						/>
					);
				})}
				{link.isScanning && (
					<ListRow
						title={t("sensors.scanning")}
						titleTone="subtle"
						trailing={<ActivityIndicator color={foregroundAction} />}
					/>
				)}
			</ListGroup>
		);
	}
	if (link.isScanning || link.availability === "unknown") {
		return (
			<StatePanel
				drawing={<SceneDrawing name="sensor" height={160} />}
				title={t("sensors.scanning")}
				message={t("sensors.supported")}
			>
				<ActivityIndicator color={foregroundAction} />
			</StatePanel>
		);
	}
	if (link.status === "connected") return null;
	return (
		<StatePanel
			icon="search"
			tone="subtle"
			title={t(
				link.error === "scanFailed" ? "sensors.error.scanFailed" : "sensors.nothingFound",
			)}
			message={t("sensors.tips")}
		/>
	);
}
