import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getAxisToCorrect, getLowSide, isWithinTolerance } from "../../domain/tilt.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useActiveSource, useReadingStore } from "../../hooks/useStores.js";
import { selectShownTilt } from "../../stores/readingStore.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { InlineRow } from "../InlineRow.js";

const ANNOUNCEMENT_DELAY_MS = 1000;

function getInstructionKey(reading, vehicle, source) {
	const tilt = selectShownTilt(reading);
	if (tilt === null) {
		if (reading.signal === "implausible") return `level.layFlat.${source}`;
		return reading.signal === "waiting" ? "level.waiting" : "level.noReading";
	}
	if (isWithinTolerance(tilt, vehicle.toleranceDeg)) return "level.isLevel";
	const axis = getAxisToCorrect(vehicle, tilt);
	const lowSide = getLowSide(axis, tilt[axis]);
	// A caravan's rear is never raised: its jockey wheel is wound down.
	if (vehicle.type === "caravan" && lowSide === "rear") return "level.lowerFront";
	return `level.raise.${lowSide}`;
}

export function LevelInstruction({ vehicle }) {
	const { t } = useTranslation();
	const source = useActiveSource();
	const key = useReadingStore((reading) => getInstructionKey(reading, vehicle, source));
	const isLevel = key === "level.isLevel";
	useAnnouncement(t(key), ANNOUNCEMENT_DELAY_MS);

	return (
		<InlineRow style={styles.row}>
			{isLevel && <Icon name="checkmark-circle" tone="success" size={26} />}
			<AppText
				testID="level-instruction"
				variant="title"
				tone={isLevel ? "success" : "default"}
				align="center"
			>
				{t(key)}
			</AppText>
		</InlineRow>
	);
}

const styles = StyleSheet.create({
	row: { justifyContent: "center", minHeight: 28 },
});
