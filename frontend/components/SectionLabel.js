import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText.js";

/** A plain upper-case mapping keeps Greek accents and Irish prefixes, which is wrong. */
const MIXED_CASE_LANGUAGES = ["el", "ga"];

export function SectionLabel({ style, ...props }) {
	const { i18n } = useTranslation();
	const isUpperCase = !MIXED_CASE_LANGUAGES.includes(i18n.language);
	return (
		<AppText
			variant="small"
			tone="subtle"
			style={[isUpperCase && styles.upperCase, style]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	upperCase: { textTransform: "uppercase", letterSpacing: 0.5 },
});
