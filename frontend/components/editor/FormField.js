import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText.js";
import { SPACING } from "../../theme/metrics.js";
import { AppText } from "../AppText.js";
import { FieldError } from "../FieldError.js";
import { InlineRow } from "../InlineRow.js";
import { TextField } from "../TextField.js";

/**
 * A labelled input with its error. `limits` holds the formatted `min` and `max`, and
 * `deps` names the fields that are validated again when this one changes.
 */
export function FormField({
	control,
	name,
	deps,
	inputRef,
	label,
	hint,
	unit,
	limits,
	drawing,
	style,
	...props
}) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control, name, rules: { deps } });
	const { error } = fieldState;
	const isLargeText = useIsLargeText();

	return (
		<View style={[styles.field, style]}>
			<AppText variant="label">{label}</AppText>
			<InlineRow style={isLargeText && styles.stacked}>
				<View style={[styles.field, !isLargeText && styles.input]}>
					{hint && (
						<AppText variant="caption" tone="subtle">
							{hint}
						</AppText>
					)}
					<TextField
						ref={inputRef}
						label={label}
						accessibilityHint={unit}
						value={field.value}
						onChangeText={field.onChange}
						onBlur={field.onBlur}
						hasError={Boolean(error)}
						trailing={
							unit && (
								<AppText variant="caption" tone="subtle" style={styles.unit}>
									{unit}
								</AppText>
							)
						}
						{...props}
					/>
				</View>
				{drawing}
			</InlineRow>
			<FieldError message={error && t(`editor.error.${error.message}`, { ...limits })} />
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: SPACING.xs },
	input: { flex: 1 },
	stacked: { flexDirection: "column", alignItems: "stretch" },
	unit: { flexShrink: 0 },
});
