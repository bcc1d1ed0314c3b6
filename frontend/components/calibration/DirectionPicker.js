import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { G } from "react-native-svg";
import { MOUNTING_DIRECTIONS } from "../../domain/calibration.js";
import { SPACING } from "../../theme/metrics.js";
import { ChoiceCard } from "../ChoiceCard.js";
import { DeviceShape } from "../drawings/DeviceShape.js";
import { Drawing } from "../drawings/Drawing.js";
import { VehicleTopShape } from "../drawings/VehicleShapes.js";

export function DirectionPicker({ label, vehicle, source, direction, onChange }) {
	const { t } = useTranslation();
	return (
		<View role="radiogroup" aria-label={label} style={styles.row}>
			{MOUNTING_DIRECTIONS.map((option, quarterTurnCount) => (
				<ChoiceCard
					key={option}
					title={t(`sides.${option}`)}
					isSelected={option === direction}
					onSelect={() => onChange(option)}
				>
					<Drawing viewBox="0 0 110 310" height={88}>
						<VehicleTopShape vehicle={vehicle} />
						<G
							transform={`translate(55 186) rotate(${90 * quarterTurnCount}) scale(1.45)`}
						>
							<DeviceShape source={source} />
						</G>
					</Drawing>
				</ChoiceCard>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
