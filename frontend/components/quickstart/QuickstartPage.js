import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "../../theme/metrics.js";
import { AppText } from "../AppText.js";
import { SceneDrawing } from "../drawings/SceneDrawing.js";

export function QuickstartPage({ name, width, isCurrent }) {
	const { t } = useTranslation();
	return (
		<ScrollView
			aria-hidden={!isCurrent}
			alwaysBounceVertical={false}
			style={{ width }}
			contentContainerStyle={styles.page}
		>
			<SceneDrawing
				name={name}

				style={styles.drawing}
			/>
			<AppText role="heading" variant="display" align="center">
				{t(`quickstart.page.${name}.title`)}
			</AppText>
			<AppText variant="lead" tone="subtle" align="center" style={styles.text}>
				{t(`quickstart.page.${name}.text`)}
			</AppText>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	page: {
		flexGrow: 1,
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xl,
	},
	drawing: { flexGrow: 1, minHeight: 120, maxHeight: 320, marginBottom: SPACING.lg },
	// Pages with shorter text keep their drawing at the same height.
	text: { minHeight: 100 },
});
