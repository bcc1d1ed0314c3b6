import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics.js";
import { AppText } from "./AppText.js";
import { IconButton } from "./IconButton.js";
import { InlineRow } from "./InlineRow.js";

/** The back button, the title and, as children, any buttons at the right. */
export function ScreenHeader({ title, subtitle, children }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<InlineRow>
			<IconButton
				icon="chevron-back"
				label={t("common.back")}
				onPress={() => navigation.goBack()}
			/>
			<View style={styles.text}>
				<AppText role="heading" variant="title">
					{title}
				</AppText>
				{Boolean(subtitle) && (
					<AppText variant="caption" tone="subtle" maxFontSizeMultiplier={1.3}>
						{subtitle}
					</AppText>
				)}
			</View>
			{children}
		</InlineRow>
	);
}

const styles = StyleSheet.create({
	text: { flex: 1, marginLeft: SPACING.xs },
});
