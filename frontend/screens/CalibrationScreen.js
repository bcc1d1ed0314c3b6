import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../components/ActionButton.js";
import { AppText } from "../components/AppText.js";
import { CalibrationFooter } from "../components/calibration/CalibrationFooter.js";
import { CalibrationStatus } from "../components/calibration/CalibrationStatus.js";
import { DirectionPicker } from "../components/calibration/DirectionPicker.js";
import { ConfirmationSheet } from "../components/ConfirmationSheet.js";
import { HelpButton } from "../components/HelpButton.js";
import { TiltReadouts } from "../components/level/TiltReadouts.js";
import { ModalSheet } from "../components/ModalSheet.js";
import { ScreenHeader } from "../components/ScreenHeader.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { SegmentedControl } from "../components/SegmentedControl.js";
import { SourceBanner } from "../components/SourceBanner.js";
import { createCalibration, createEmptyCalibration } from "../domain/calibration.js";
import { useCalibrationProcedure } from "../hooks/useCalibrationProcedure.js";
import { useIsShortScreen } from "../hooks/useIsShortScreen.js";
import { useLiveReading } from "../hooks/useLiveReading.js";
import { useActiveSource, useAppStore, useVehicleStore } from "../hooks/useStores.js";

const METHODS = ["zero", "twoStep"];

export function CalibrationScreen({ navigation }) {
	const { t } = useTranslation();
	const { activeVehicle: vehicle, setCalibration } = useVehicleStore();
	const source = useActiveSource();
	const isShortScreen = useIsShortScreen();
	const showSnackbar = useAppStore((state) => state.showSnackbar);
	const [method, setMethod] = useState("zero");
	const [isTurnedAround, setIsTurnedAround] = useState(false);
	/** `{ kind, run }` while a change to an existing calibration awaits confirmation. */
	const [pendingChange, setPendingChange] = useState(null);
	const calibration = vehicle.calibration[source];
	const procedure = useCalibrationProcedure({
		source,
		calibration,
		method,
		onComplete: handleComplete,
	});
	useLiveReading();

	function handleComplete(offsetTilt) {
		setCalibration(source, createCalibration(calibration.direction, offsetTilt));
		if (method === "twoStep") {
			setIsTurnedAround(true);
		} else {
			showSnackbar(t("calibration.saved"));
			navigation.goBack();
		}
	}

	function handleFinish() {
		setIsTurnedAround(false);
		navigation.goBack();
	}

	function requestChange(kind, run) {
		if (calibration.isCalibrated) setPendingChange({ kind, run });
		else run();
	}

	function requestClearing(kind, direction) {
		requestChange(kind, () => setCalibration(source, createEmptyCalibration(direction)));
	}

	function handleMeasure() {
		if (procedure.stage === "second") procedure.startMeasuring();
		else requestChange("replace", procedure.startMeasuring);
	}

	function handleConfirm() {
		setPendingChange(null);
		pendingChange.run();
	}

	const vehicleName = vehicle.name || t("level.unnamedVehicle");
	const directionLabel = t(`calibration.direction.${source}`);
	return (
		<ScreenLayout
			header={
				<ScreenHeader
					title={t("calibration.title")}
					subtitle={`${vehicleName} · ${t(`sources.${source}`)}`}
				>
					<HelpButton chapterId="calibration" />
				</ScreenHeader>
			}
			footer={<CalibrationFooter procedure={procedure} onMeasure={handleMeasure} />}
		>
			<SourceBanner />
			<CalibrationStatus
				calibration={calibration}
				onReset={() => requestClearing("reset", calibration.direction)}
			/>
			<AppText role="heading" variant="label">
				{t("calibration.method.title")}
			</AppText>
			<SegmentedControl
				label={t("calibration.method.title")}
				options={METHODS.map((value) => ({
					value,
					title: t(`calibration.method.${value}`),
				}))}
				value={method}
				onChange={setMethod}
			/>
			<AppText role="heading" variant="label">
				{directionLabel}
			</AppText>
			<DirectionPicker
				label={directionLabel}
				vehicle={vehicle}
				source={source}
				direction={calibration.direction}
				onChange={(direction) => requestClearing("direction", direction)}
			/>
			<TiltReadouts
				isCompact={isShortScreen}
				vehicle={vehicle}
				selectTilt={(reading) => reading.displayedTilt}
			/>
			{isTurnedAround && (
				<ModalSheet title={t("calibration.saved")} onClose={handleFinish}>
					<AppText variant="lead">{t("calibration.turnBack")}</AppText>
					<ActionButton title={t("common.done")} onPress={handleFinish} />
				</ModalSheet>
			)}
			{pendingChange && (
				<ConfirmationSheet
					title={t(`calibration.confirm.${pendingChange.kind}`)}
					message={t("calibration.confirm.message")}
					confirmTitle={t(
						pendingChange.kind === "replace"
							? "calibration.replace"
							: "calibration.reset",
					)}
					onConfirm={handleConfirm}
					onCancel={() => setPendingChange(null)}
				/>
			)}
		</ScreenLayout>
	);
}
