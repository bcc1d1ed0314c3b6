import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter.js";
import { ROUTES } from "../../navigation/routes.js";
import { SPACING } from "../../theme/metrics.js";
import { AppText } from "../AppText.js";
import { HelpButton } from "../HelpButton.js";
import { Icon } from "../Icon.js";
import { IconButton } from "../IconButton.js";
import { InlineRow } from "../InlineRow.js";
import { TouchTarget } from "../TouchTarget.js";
import { SourceChip } from "./SourceChip.js";
import { WeatherChip } from "./WeatherChip.js";

export function LevelHeader({ vehicle }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatDecimalInput } = useFormatter();
	const name = vehicle.name || t("level.unnamedVehicle");

	return (
		<View style={styles.header}>
			<InlineRow>
				<TouchTarget
					label={t("level.changeVehicle", { name })}
					onPress={() => navigation.navigate(ROUTES.vehicles)}
					style={styles.vehicle}
				>
					<InlineRow gap={SPACING.xs}>
						<AppText variant="title" numberOfLines={1}>
							{name}
						</AppText>
						<Icon name="chevron-down" tone="subtle" size={18} />
					</InlineRow>
					<AppText variant="caption" tone="subtle" maxFontSizeMultiplier={1.3}>
						{t("level.tolerance", {
							angle: `${formatDecimalInput(vehicle.toleranceDeg)}°`,
						})}
					</AppText>
				</TouchTarget>
				<HelpButton chapterId="placement" />
				<IconButton
					icon="settings-outline"
					label={t("settings.title")}
					onPress={() => navigation.navigate(ROUTES.settings)}
				/>
			</InlineRow>
			<InlineRow gap={2} style={styles.chips}>
				<SourceChip />
				<WeatherChip />
			</InlineRow>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { gap: 2, marginBottom: -SPACING.xs },
	vehicle: { flex: 1 },
	chips: { justifyContent: "space-between", flexWrap: "wrap", rowGap: 0 },
});
