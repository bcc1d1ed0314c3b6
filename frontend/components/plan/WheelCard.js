import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatter } from "../../hooks/useFormatter.js";
import { useStackText } from "../../hooks/useStackText.js";
import { SPACING } from "../../theme/metrics.js";
import { AppText } from "../AppText.js";
import { ContentPanel } from "../ContentPanel.js";
import { SectionLabel } from "../SectionLabel.js";
import { StatusChip } from "../StatusChip.js";
import { GuideButton } from "./GuideButton.js";
import { LengthFigure } from "./LengthFigure.js";

function RemainderChip({ entry }) {
	const { t } = useTranslation();
	const { formatLength } = useFormatter();

	if (entry.liftMm === 0) {
		return (
			<StatusChip icon="checkmark-circle" tone="success" title={t("plan.highest")} />
		);
	}
	if (entry.unresolvedMm === 0) return null;
	const length = formatLength(Math.abs(entry.unresolvedMm));
	const title = t(entry.unresolvedMm > 0 ? "plan.short" : "plan.over", { length });
	return <StatusChip icon="warning" tone="warning" title={title} />;
}

export function WheelCard({ vehicle, entry, summary, onOpenGuide, width }) {
	const { t } = useTranslation();
	const stackText = useStackText(vehicle, entry);

	return (
		<ContentPanel testID={`wheel-${entry.wheel}`} style={[styles.card, { width }]}>
			<SectionLabel role="heading">{t(`wheels.${entry.wheel}`)}</SectionLabel>
			<LengthFigure lengthMm={entry.liftMm} />
			<AppText variant="captionStrong">{stackText}</AppText>
			{summary.raisesRoadWheels && <RemainderChip entry={entry} />}
			{summary.guidedWheels.includes(entry.wheel) && (
				<GuideButton wheel={entry.wheel} onOpenGuide={onOpenGuide} />
			)}
		</ContentPanel>
	);
}

const styles = StyleSheet.create({
	card: { padding: 10, gap: SPACING.xs },
});
