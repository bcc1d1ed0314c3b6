import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/metrics.js";
import { ContentPanel } from "../ContentPanel.js";
import { LoadingPlaceholder } from "../LoadingPlaceholder.js";
import { SectionLabel } from "../SectionLabel.js";

export function WeatherPlaceholder() {
	const { t } = useTranslation();
	return (
		<View
			accessible
			aria-busy
			aria-label={t("weather.loading")}
			style={styles.placeholder}
		>
			<ContentPanel>
				<LoadingPlaceholder width="45%" height={22} />
				<LoadingPlaceholder width="65%" height={14} />
				<LoadingPlaceholder height={64} />
			</ContentPanel>
			<ContentPanel>
				<SectionLabel>{t("weather.loading")}</SectionLabel>
				<LoadingPlaceholder height={220} />
			</ContentPanel>
		</View>
	);
}

const styles = StyleSheet.create({
	placeholder: { gap: SPACING.md },
});
