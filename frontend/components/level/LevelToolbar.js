import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReadingStore, useSettingsStore } from "../../hooks/useStores.js";
import { ROUTES } from "../../navigation/routes.js";
import { SPACING } from "../../theme/metrics.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { TouchTarget } from "../TouchTarget.js";

/** A switch if `isOn` is given, otherwise a button. */
function ToolbarItem({ icon, title, isOn, ...props }) {
	const tone = isOn ? "action" : "subtle";
	return (
		<TouchTarget
			role={isOn === undefined ? "button" : "switch"}
			aria-checked={isOn}
			label={title}
			style={styles.item}
			{...props}
		>
			<Icon name={icon} tone={tone} size={22} />
			<AppText variant="small" tone={tone} align="center" maxFontSizeMultiplier={1.3}>
				{title}
			</AppText>
		</TouchTarget>
	);
}

export function LevelToolbar() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { soundOn, vibrationOn, updateSettings } = useSettingsStore();
	const isHeld = useReadingStore((state) => state.held !== null);
	const hasReading = useReadingStore((state) => state.signal === "live");
	const toggleHold = useReadingStore((state) => state.toggleHold);

	return (
		<View style={styles.toolbar}>
			<ToolbarItem
				icon="locate-outline"
				title={t("level.calibrate")}
				onPress={() => navigation.navigate(ROUTES.calibration)}
			/>
			<ToolbarItem
				icon={isHeld ? "pause-circle" : "pause-outline"}
				title={t("level.hold")}
				isOn={isHeld}
				disabled={!isHeld && !hasReading}
				onPress={toggleHold}
			/>
			<ToolbarItem
				icon={soundOn ? "volume-high" : "volume-mute-outline"}
				title={t("settings.sound")}
				isOn={soundOn}
				onPress={() => updateSettings({ soundOn: !soundOn })}
			/>
			<ToolbarItem
				icon={vibrationOn ? "pulse" : "remove-outline"}
				title={t("settings.vibration")}
				isOn={vibrationOn}
				onPress={() => updateSettings({ vibrationOn: !vibrationOn })}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	toolbar: { flexDirection: "row", marginTop: -SPACING.xs },
	item: {
		flexGrow: 1,
		flexShrink: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
	},
});
