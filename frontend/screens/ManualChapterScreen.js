import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../components/AppText.js";
import { ContentPanel } from "../components/ContentPanel.js";
import { SceneDrawing } from "../components/drawings/SceneDrawing.js";
import { IconButton } from "../components/IconButton.js";
import { CHAPTER_APPEARANCES } from "../components/manual/chapterAppearances.js";
import { ScreenHeader } from "../components/ScreenHeader.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { useManualChapters } from "../hooks/useManualChapters.js";
import { ROUTES } from "../navigation/routes.js";
import { SPACING } from "../theme/metrics.js";

export function ManualChapterScreen({ navigation, route }) {
	const { t } = useTranslation();
	const chapter = useManualChapters().find(({ id }) => id === route.params.chapterId);
	const { scene } = CHAPTER_APPEARANCES[chapter.id];

	return (
		<ScreenLayout
			header={
				<ScreenHeader title={chapter.title}>
					<IconButton
						icon="book-outline"
						label={t("manual.allChapters")}
						onPress={() => navigation.popTo(ROUTES.manual)}
					/>
				</ScreenHeader>
			}
		>
			{scene && <SceneDrawing name={scene} height={190} />}
			<AppText variant="lead" tone="subtle" align="center">
				{chapter.summary}
			</AppText>
			{chapter.sections.map(({ heading, text }) => (
				<ContentPanel key={heading} style={styles.section}>
					<AppText role="heading" variant="heading">
						{heading}
					</AppText>
					<AppText>{text}</AppText>
				</ContentPanel>
			))}
		</ScreenLayout>
	);
}

const styles = StyleSheet.create({
	section: { gap: SPACING.xs },
});
