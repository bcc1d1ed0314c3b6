import { useTranslation } from "react-i18next";
import { ActionButton } from "../ActionButton.js";
import { AppText } from "../AppText.js";

export function PlanFooter({ vehicle, summary, onOpenGuide, onDone }) {
	const { t } = useTranslation();
	const [firstWheel] = summary.guidedWheels;
	if (!firstWheel) return <ActionButton title={t("common.done")} onPress={onDone} />;

	const startKey = summary.raisesRoadWheels ? vehicle.mode : "jockey";
	const drivesUpOnce = vehicle.type !== "caravan" && vehicle.mode === "blocks";
	return (
		<>
			{drivesUpOnce && (
				<AppText
					variant="caption"
					tone="subtle"
					align="center"
					maxFontSizeMultiplier={1.4}
				>
					{t("plan.driveUpOnce")}
				</AppText>
			)}
			<ActionButton
				title={t(`plan.start.${startKey}`)}
				onPress={() => onOpenGuide(firstWheel)}
			/>
		</>
	);
}
