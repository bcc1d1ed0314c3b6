import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LIMITS, MAX_STEP_COUNT } from "../../domain/vehicle.js";
import { useIsLargeText } from "../../hooks/useIsLargeText.js";
import { SPACING } from "../../theme/metrics.js";
import { AppText } from "../AppText.js";
import { ListGroup } from "../ListGroup.js";
import { SwitchRow } from "../SwitchRow.js";
import { FormField } from "./FormField.js";
import { LengthField } from "./LengthField.js";

const STEP_FIELDS = Array.from(
	{ length: MAX_STEP_COUNT },
	(_, index) => `stepsMm.${index}`,
);

export const BLOCK_FIELD_ORDER = ["label", "quantity", ...STEP_FIELDS];

export function BlockFields({ control, getFieldProps }) {
	const { t } = useTranslation();
	const isLargeText = useIsLargeText();
	const { field: stackableField } = useController({ control, name: "isStackable" });

	return (
		<>
			<FormField
				{...getFieldProps("label")}
				label={t("blocks.label")}
				limits={LIMITS.labelLength}
			/>
			<FormField
				{...getFieldProps("quantity")}
				label={t("blocks.quantity")}
				keyboardType="number-pad"
				limits={LIMITS.quantity}
			/>
			<AppText variant="caption" tone="subtle">
				{t("blocks.stepsHint")}
			</AppText>
			<View style={styles.steps}>
				{STEP_FIELDS.map((name, index) => (
					<LengthField
						key={name}
						{...getFieldProps(name)}
						deps={STEP_FIELDS}
						label={t("blocks.step", { step: index + 1 })}
						limitsMm={LIMITS.stepMm}
						style={isLargeText ? styles.wideStep : styles.step}
					/>
				))}
			</View>
			<ListGroup>
				<SwitchRow
					title={t("blocks.stackable")}
					subtitle={t("blocks.stackableHint")}
					isOn={stackableField.value}
					onChange={stackableField.onChange}
				/>
			</ListGroup>
		</>
	);
}

const styles = StyleSheet.create({
	steps: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	step: { flexGrow: 1, flexBasis: "30%" },
	wideStep: { flexBasis: "100%" },
});
