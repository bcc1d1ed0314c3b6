import { useTranslation } from "react-i18next";
import { AppText } from "../components/AppText.js";
import { ChoiceRow } from "../components/ChoiceRow.js";
import { ListGroup } from "../components/ListGroup.js";
import { ScreenHeader } from "../components/ScreenHeader.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { LANGUAGE_NAMES } from "../domain/settings.js";
import { useSettingsStore } from "../hooks/useStores.js";

export function LanguageScreen() {
	const { t } = useTranslation();
	const { language: selectedLanguage, updateSettings } = useSettingsStore();

	return (
		<ScreenLayout header={<ScreenHeader title={t("settings.language")} />}>
			<ListGroup>
				{Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
					<ChoiceRow
						key={language}
						title={name}
						accessibilityLanguage={language}
						isSelected={language === selectedLanguage}
						onPress={() => updateSettings({ language })}
					/>
				))}
			</ListGroup>
			<AppText variant="caption" tone="subtle" align="center">
				{t("settings.translationNote")}
			</AppText>
		</ScreenLayout>
	);
}
