import { useTranslation } from "react-i18next";
import { ActionButton } from "../ActionButton.js";

export function GuideButton({ wheel, onOpenGuide }) {
	const { t } = useTranslation();
	return (
		<ActionButton
			isCompact
			variant="tinted"
			title={t("plan.guide")}
			label={t("plan.guideWheel", { wheel: t(`wheels.${wheel}`) })}
			onPress={() => onOpenGuide(wheel)}
		/>
	);
}
