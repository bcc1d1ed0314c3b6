import Slider from "@react-native-community/slider";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices, useSettingsStore } from "../../hooks/useStores.js";
import { SPACING, TOUCH_TARGET_SIZE } from "../../theme/metrics.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { ActionButton } from "../ActionButton.js";
import { Icon } from "../Icon.js";
import { InlineRow } from "../InlineRow.js";

/** Above zero, so that "Sound on" is never silent. */
const MIN_VOLUME = 0.1;
const VOLUME_STEP = 0.1;

export function VolumeRow() {
	const { t } = useTranslation();
	const palette = usePalette();
	const { feedback } = useServices();
	const { volume, updateSettings } = useSettingsStore();

	useFocusEffect(useCallback(() => feedback.stop, [feedback]));

	function handleChange(value) {
		updateSettings({ volume: Number(value.toFixed(1)) });
		feedback.playTestBeep();
	}

	return (
		<InlineRow style={styles.row}>
			<Icon name="volume-low-outline" tone="subtle" />
			<Slider
				accessibilityLabel={t("settings.volume")}
				minimumValue={MIN_VOLUME}
				maximumValue={1}
				step={VOLUME_STEP}
				value={volume}
				onValueChange={handleChange}
				minimumTrackTintColor={palette.fillAction}
				maximumTrackTintColor={palette.outlineControl}
				thumbTintColor={palette.foregroundAction}
				style={styles.slider}
			/>
			<ActionButton
				isCompact
				variant="plain"
				title={t("settings.testBeep")}
				onPress={feedback.playTestBeep}
			/>
		</InlineRow>
	);
}

const styles = StyleSheet.create({
	row: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
	slider: { flex: 1, height: TOUCH_TARGET_SIZE },
});
