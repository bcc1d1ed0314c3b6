import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { VEHICLE_TYPES } from "../../domain/vehicle.js";
import { SPACING } from "../../theme/metrics.js";
import { ChoiceCard } from "../ChoiceCard.js";
import { VehicleDrawing } from "../drawings/VehicleDrawing.js";

export function TypePicker({ type, axles, onChange }) {
	const { t } = useTranslation();
	return (
		<View role="radiogroup" aria-label={t("editor.type")} style={styles.row}>
			{VEHICLE_TYPES.map((option) => (
				<ChoiceCard
					key={option}
					title={t(`types.${option}`)}
					isSelected={option === type}
					onSelect={() => onChange(option)}
				>
					<VehicleDrawing type={option} axles={axles} height={46} />
				</ChoiceCard>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm },
});
