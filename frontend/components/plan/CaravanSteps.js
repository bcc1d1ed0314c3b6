import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getPlanEntry } from "../../domain/blockPlan.js";
import { JOCKEY_WHEEL } from "../../domain/wheelGeometry.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { RADII, SPACING } from "../../theme/metrics.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { AppText } from "../AppText.js";
import { ListGroup } from "../ListGroup.js";
import { ListRow } from "../ListRow.js";
import { GuideButton } from "./GuideButton.js";

function StepRow({ number, ...props }) {
	const backgroundColor = usePalette().tintAction;
	const badge = (
		<View style={[styles.badge, { backgroundColor }]}>
			<AppText variant="label" tone="action" allowFontScaling={false}>
				{number}
			</AppText>
		</View>
	);
	return <ListRow leading={badge} {...props} />;
}

export function CaravanSteps({ measurement, summary, onOpenGuide }) {
	const { t } = useTranslation();
	const { formatLength } = useFormatter();
	const { vehicle, plan } = measurement;
	const { liftMm } = getPlanEntry(plan, JOCKEY_WHEEL);
	const isJockeyGuided = summary.guidedWheels.includes(JOCKEY_WHEEL);
	const windingKey = liftMm > 0 ? "plan.steps.jockey.up" : "plan.steps.jockey.down";
	const sideKey = summary.raisesRoadWheels ? vehicle.mode : "level";

	return (
		<ListGroup title={t("plan.steps.title")}>
			<StepRow
				number={1}
				title={t("plan.steps.side.title")}
				subtitle={t(`plan.steps.side.${sideKey}`)}
			/>
			<StepRow
				number={2}
				title={t("plan.steps.chock.title")}
				subtitle={t("plan.steps.chock.detail")}
			/>
			<StepRow
				number={3}
				title={t("wheels.jockey")}
				subtitle={t(isJockeyGuided ? windingKey : "plan.steps.jockey.level", {
					length: formatLength(Math.abs(liftMm)),
				})}
			>
				{isJockeyGuided && (
					<View style={styles.guideButton}>
						<GuideButton wheel={JOCKEY_WHEEL} onOpenGuide={onOpenGuide} />
					</View>
				)}
			</StepRow>
			<StepRow
				number={4}
				title={t("plan.steps.steadies.title")}
				subtitle={t("plan.steps.steadies.detail")}
			/>
		</ListGroup>
	);
}

const styles = StyleSheet.create({
	badge: {
		alignSelf: "flex-start",
		width: 28,
		height: 28,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.pill,
	},
	guideButton: { marginTop: SPACING.xs },
});
