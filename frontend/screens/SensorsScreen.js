import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../components/ActionButton.js";
import { HelpButton } from "../components/HelpButton.js";
import { ScreenHeader } from "../components/ScreenHeader.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { SectionLabel } from "../components/SectionLabel.js";
import { SegmentedControl } from "../components/SegmentedControl.js";
import { BluetoothProblem } from "../components/sensors/BluetoothProblem.js";
import { NearbySensorList } from "../components/sensors/NearbySensorList.js";
import { PairedSensorList } from "../components/sensors/PairedSensorList.js";
import { isBluetoothBlocked } from "../domain/sensor.js";
import { useActiveSource, useSensorStore, useSettingsStore } from "../hooks/useStores.js";
import { ROUTES } from "../navigation/routes.js";
import { selectLastUsedSensor } from "../stores/sensorStore.js";

const SOURCES = ["phone", "sensor"];

export function SensorsScreen({ navigation }) {
	const { t } = useTranslation();
	const source = useActiveSource();
	const updateSettings = useSettingsStore((state) => state.updateSettings);
	const { sensors, link, startScan, stopScan, pairSensor } = useSensorStore();
	const hasSensor = Boolean(useSensorStore(selectLastUsedSensor));
	const isBlocked = isBluetoothBlocked(link.availability);
	const isPoweredOff = link.availability === "poweredOff";

	useFocusEffect(
		useCallback(() => {
			startScan();
			return stopScan;
		}, [startScan, stopScan]),
	);

	// A scan that is requested while Bluetooth is off starts when it is switched on.
	useFocusEffect(
		useCallback(() => {
			if (isPoweredOff) startScan();
		}, [isPoweredOff, startScan]),
	);

	async function handleConnect(device) {
		const isFirstPairing = !sensors.some(({ id }) => id === device.id);
		const isPaired = await pairSensor(device);
		// Once the user has left, a guide may be running, and a change of source ends it.
		if (!isPaired || !navigation.isFocused()) return;
		updateSettings({ preferredSource: "sensor" });
		if (isFirstPairing) navigation.replace(ROUTES.calibration);
	}

	const scanButton = (
		<ActionButton
			variant="secondary"
			icon="refresh"
			title={t("sensors.scanAgain")}
			onPress={startScan}
		/>
	);

	return (
		<ScreenLayout
			header={
				<ScreenHeader title={t("sensors.title")}>
					<HelpButton chapterId="sensor" />
				</ScreenHeader>
			}
			footer={!isBlocked && !link.isScanning && scanButton}
		>
			{hasSensor && (
				<>
					<SectionLabel role="heading">{t("sensors.measureWith")}</SectionLabel>
					<SegmentedControl
						label={t("sensors.measureWith")}
						options={SOURCES.map((value) => ({ value, title: t(`sources.${value}`) }))}
						value={source}
						onChange={(preferredSource) => updateSettings({ preferredSource })}
					/>
				</>
			)}
			<PairedSensorList onConnect={handleConnect} />
			{isBlocked ? (
				<BluetoothProblem availability={link.availability} />
			) : (
				<NearbySensorList onConnect={handleConnect} />
			)}
		</ScreenLayout>
	);
}
