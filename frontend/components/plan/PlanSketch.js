import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getPlanEntry } from "../../domain/blockPlan.js";
import { useIsLargeText } from "../../hooks/useIsLargeText.js";
import { SPACING } from "../../theme/metrics.js";
import { Drawing } from "../drawings/Drawing.js";
import { VehicleTopShape } from "../drawings/VehicleShapes.js";
import { Icon } from "../Icon.js";
import { SectionLabel } from "../SectionLabel.js";
import { WheelCard } from "./WheelCard.js";

const FRONT_MARK_HEIGHT = 40;

const LAYOUTS_BY_AXLE_COUNT = {
	1: { drawingHeight: 200, axles: [["L", "R"]] },
	2: {
		drawingHeight: 280,
		axles: [
			["FL", "FR"],
			["RL", "RR"],
		],
	},
};

/** The vehicle from above, with each road wheel's card on its own side. */
export function PlanSketch({ measurement, summary, onOpenGuide }) {
	const { t } = useTranslation();
	const { vehicle, plan } = measurement;
	const { drawingHeight, axles } = LAYOUTS_BY_AXLE_COUNT[vehicle.axles];
	const hasSketch = !useIsLargeText();

	const renderCard = (wheel) => (
		<WheelCard
			key={wheel}
			vehicle={vehicle}
			entry={getPlanEntry(plan, wheel)}
			summary={summary}
			onOpenGuide={onOpenGuide}
			width={hasSketch ? "38%" : "49%"}
		/>
	);

	return (
		<View style={[styles.plan, { minHeight: drawingHeight + FRONT_MARK_HEIGHT }]}>
			{hasSketch && (
				<View aria-hidden style={[StyleSheet.absoluteFill, styles.sketch]}>
					<Icon name="triangle" tone="action" size={16} />
					<SectionLabel allowFontScaling={false}>{t("sides.front")}</SectionLabel>
					<Drawing viewBox="0 0 110 310" width="23%" height={drawingHeight}>
						<VehicleTopShape vehicle={vehicle} raisedWheels={summary.guidedWheels} />
					</Drawing>
				</View>
			)}
			{axles.map((wheels) => (
				<View key={wheels[0]} style={styles.axle}>
					{wheels.map(renderCard)}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	plan: { flexGrow: 1, justifyContent: "space-evenly", gap: SPACING.md },
	axle: {
		flexDirection: "row",
		alignItems: "flex-start",
		justifyContent: "space-between",
	},
	sketch: { alignItems: "center", justifyContent: "center", gap: 2 },
});
