import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../theme/metrics.js";
import { Drawing } from "../drawings/Drawing.js";
import { VehicleTopShape } from "../drawings/VehicleShapes.js";
import { Icon } from "../Icon.js";
import { SectionLabel } from "../SectionLabel.js";
import { WheelCard } from "./WheelCard.js";

/** Above this text scale the cards need the sketch's width too. */
const MAX_SKETCH_FONT_SCALE = 1.3;

/** The vehicle from above, with each road wheel's card on its own side. */
export function PlanSketch({ measurement, summary, onOpenGuide }) {
	const { t } = useTranslation();
	const { vehicle, plan } = measurement;
	const hasSketch = useWindowDimensions().fontScale <= MAX_SKETCH_FONT_SCALE;

	const renderSide = (sideLetter) => (
		<View style={styles.side}>
			{plan.entries
				.filter((entry) => entry.wheel.endsWith(sideLetter))
				.map((entry) => (
					<WheelCard key={entry.wheel} {...{ vehicle, entry, summary, onOpenGuide }} />
				))}
		</View>
	);

	return (
		<View style={styles.row}>
			{renderSide("L")}
			{hasSketch && (
				<View aria-hidden style={styles.sketch}>
					<Icon name="triangle" tone="action" size={16} />
					<SectionLabel align="center" allowFontScaling={false}>
						{t("sides.front")}
					</SectionLabel>
					<Drawing viewBox="0 0 110 310" height={vehicle.axles === 1 ? 200 : 270}>
						<VehicleTopShape vehicle={vehicle} raisedWheels={summary.guidedWheels} />
					</Drawing>
				</View>
			)}
			{renderSide("R")}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexGrow: 1, flexDirection: "row", gap: SPACING.xs },
	side: { flex: 1, justifyContent: "space-evenly", gap: SPACING.md },
	sketch: { width: "24%", alignItems: "center", justifyContent: "center", gap: 2 },
});
