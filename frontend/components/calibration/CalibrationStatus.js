import { useTranslation } from "react-i18next";
import { useFormatter } from "../../hooks/useFormatter.js";
import { NoticeBanner } from "../NoticeBanner.js";

export function CalibrationStatus({ calibration, onReset }) {
	const { t } = useTranslation();
	const { formatSignedAngle } = useFormatter();

	if (!calibration.isCalibrated) {
		return (
			<NoticeBanner
				icon="information-circle-outline"
				tone="action"
				message={t("calibration.intro")}
			/>
		);
	}
	return (
		<NoticeBanner
			icon="checkmark-circle"
			tone="success"
			message={t("calibration.offsets", {
				pitch: formatSignedAngle(calibration.pitch),
				roll: formatSignedAngle(calibration.roll),
			})}
			actions={[{ title: t("calibration.reset"), onPress: onReset }]}
		/>
	);
}
