import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics.js";
import { FieldError } from "./FieldError.js";
import { Icon } from "./Icon.js";
import { IconButton } from "./IconButton.js";
import { TextField } from "./TextField.js";

export function SearchField({ label, value, onChangeText, errorMessage, ...props }) {
	const { t } = useTranslation();
	const clearButton = (
		<View style={styles.clearButton}>
			<IconButton
				isPlain
				icon="close-circle"
				label={t("common.clear")}
				onPress={() => onChangeText("")}
			/>
		</View>
	);
	return (
		<View style={styles.field}>
			<TextField
				label={label}
				placeholder={label}
				value={value}
				onChangeText={onChangeText}
				hasError={Boolean(errorMessage)}
				returnKeyType="search"
				leading={<Icon name="search-outline" tone="subtle" />}
				trailing={value !== "" && clearButton}
				{...props}
			/>
			<FieldError message={errorMessage} />
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: SPACING.sm },
	clearButton: { marginRight: -SPACING.md },
});
