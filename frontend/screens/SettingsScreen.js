import { useTranslation } from "react-i18next";
import appConfig from "../app.json";
import { AppText } from "../components/AppText.js";
import { ListGroup } from "../components/ListGroup.js";
import { ListRow } from "../components/ListRow.js";
import { ScreenHeader } from "../components/ScreenHeader.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { DeleteDataRow } from "../components/settings/DeleteDataRow.js";
import { SettingChoiceRow } from "../components/settings/SettingChoiceRow.js";
import { VolumeRow } from "../components/settings/VolumeRow.js";
import { SwitchRow } from "../components/SwitchRow.js";
import { APPEARANCES, LANGUAGE_NAMES, UNIT_SYSTEMS } from "../domain/settings.js";
import { useSettingsStore } from "../hooks/useStores.js";
import { ROUTES } from "../navigation/routes.js";

const HELP_ROWS = [
	{ titleKey: "manual.title", icon: "book-outline", route: ROUTES.manual },
	{ titleKey: "quickstart.title", icon: "play-circle-outline", route: ROUTES.quickstart },
	{
		titleKey: "settings.privacy",
		icon: "shield-checkmark-outline",
		route: ROUTES.manualChapter,
		params: { chapterId: "privacy" },
	},
	{ titleKey: "licences.title", icon: "document-text-outline", route: ROUTES.licences },
];

export function SettingsScreen({ navigation }) {
	const { t } = useTranslation();
	const { language, soundOn, vibrationOn, updateSettings } = useSettingsStore();

	return (
		<ScreenLayout header={<ScreenHeader title={t("settings.title")} />}>
			<ListGroup title={t("settings.general")}>
				<ListRow
					icon="language-outline"
					title={t("settings.language")}
					value={LANGUAGE_NAMES[language]}
					onPress={() => navigation.navigate(ROUTES.language)}
				/>
				<SettingChoiceRow
					setting="units"
					icon="resize-outline"
					title={t("settings.units")}
					options={UNIT_SYSTEMS.map((value) => ({
						value,
						title: t(`settings.unitSystem.${value}.title`),
						subtitle: t(`settings.unitSystem.${value}.detail`),
					}))}
				/>
				<SettingChoiceRow
					setting="appearance"
					icon="contrast-outline"
					title={t("settings.appearance")}
					options={APPEARANCES.map((value) => ({
						value,
						title: t(`settings.theme.${value}`),
					}))}
				/>
			</ListGroup>
			<ListGroup title={t("settings.guidance")}>
				<SwitchRow
					icon="volume-high-outline"
					tone="warning"
					title={t("settings.sound")}
					isOn={soundOn}
					onChange={(isOn) => updateSettings({ soundOn: isOn })}
				/>
				{soundOn && <VolumeRow />}
				<SwitchRow
					icon="pulse-outline"
					tone="warning"
					title={t("settings.vibration")}
					isOn={vibrationOn}
					onChange={(isOn) => updateSettings({ vibrationOn: isOn })}
				/>
				<ListRow
					icon="bluetooth"
					tone="warning"
					title={t("sensors.title")}
					onPress={() => navigation.navigate(ROUTES.sensors)}
				/>
			</ListGroup>
			<ListGroup title={t("settings.helpAndPrivacy")}>
				{HELP_ROWS.map(({ titleKey, icon, route, params }) => (
					<ListRow
						key={titleKey}
						icon={icon}
						tone="success"
						title={t(titleKey)}
						onPress={() => navigation.navigate(route, params)}
					/>
				))}
				<DeleteDataRow />
			</ListGroup>
			<AppText variant="caption" tone="subtle" align="center">
				{t("settings.version", { version: appConfig.expo.version })}
			</AppText>
		</ScreenLayout>
	);
}
