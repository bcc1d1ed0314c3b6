import { useTranslation } from "react-i18next";
import { MAX_CALIBRATION_DEG } from "../../domain/calibration.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { ActionButton } from "../ActionButton.js";
import { AppText } from "../AppText.js";
import { FieldError } from "../FieldError.js";

const ANNOUNCEMENT_DELAY_MS = 500;

export function CalibrationFooter({ procedure, onMeasure }) {
	const { t } = useTranslation();
	const { stage, isMeasuring, refusal } = procedure;
	const angle = `${MAX_CALIBRATION_DEG}°`;
	const instruction = t(`calibration.stage.${stage}.instruction`);
	useAnnouncement(instruction, ANNOUNCEMENT_DELAY_MS);

	return (
		<>
			<AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.3}>
				{instruction}
			</AppText>
			<FieldError message={refusal && t(`calibration.refusal.${refusal}`, { angle })} />
			<ActionButton
				isBusy={isMeasuring}
				title={t(
					isMeasuring ? "calibration.measuring" : `calibration.stage.${stage}.action`,
				)}
				onPress={onMeasure}
			/>
		</>
	);
}
