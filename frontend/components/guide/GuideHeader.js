import { memo } from "react";
import { useTranslation } from "react-i18next";
import { JOCKEY_WHEEL } from "../../domain/wheelGeometry.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { useStackText } from "../../hooks/useStackText.js";
import { useSettingsStore } from "../../hooks/useStores.js";
import { IconButton } from "../IconButton.js";
import { ScreenHeader } from "../ScreenHeader.js";

export const GuideHeader = memo(function GuideHeader({ guide, entry }) {
	const { t } = useTranslation();
	const { formatLength } = useFormatter();
	const { soundOn, updateSettings } = useSettingsStore();
	const stackText = useStackText(guide.vehicle, entry);

	function getSubtitle() {
		if (guide.wheel === JOCKEY_WHEEL) return null;
		if (guide.vehicle.mode === "air") return stackText;
		const blockText = entry.stack.length > 0 ? stackText : t("guide.wedge");
		return `${blockText} · ${formatLength(guide.targetMm)}`;
	}

	return (
		<ScreenHeader title={t(`wheels.${guide.wheel}`)} subtitle={getSubtitle()}>
			<IconButton
				role="switch"
				aria-checked={soundOn}
				icon={soundOn ? "volume-high" : "volume-mute-outline"}
				label={t("settings.sound")}
				onPress={() => updateSettings({ soundOn: !soundOn })}
			/>
		</ScreenHeader>
	);
});
