import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../hooks/useFormatter.js";
import { usePitchWeather } from "../../hooks/usePitchWeather.js";
import { ROUTES } from "../../navigation/routes.js";
import { getConditionIcon } from "../weather/conditionIcons.js";
import { ChipItem, HeaderChip } from "./HeaderChip.js";

export function WeatherChip() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatTemperature } = useFormatter();
	const { weather, isStale } = usePitchWeather();
	const handlePress = () => navigation.navigate(ROUTES.weather);

	if (weather === null) {
		return (
			<HeaderChip label={t("weather.chip.invitation")} onPress={handlePress}>
				<ChipItem icon="add-circle-outline" iconTone="action" tone="action">
					{t("weather.title")}
				</ChipItem>
			</HeaderChip>
		);
	}

	const { current, placeName } = weather;
	const temperature = current.tempC !== null && formatTemperature(current.tempC);
	const label = [
		t("weather.title"),
		placeName,
		temperature,
		isStale && t("weather.chip.stale"),
	];
	return (
		<HeaderChip label={label.filter(Boolean).join(", ")} onPress={handlePress}>
			<ChipItem
				icon={isStale ? "time-outline" : `${getConditionIcon(current)}-outline`}
				iconTone={isStale ? "subtle" : "warning"}
				tone={isStale ? "subtle" : "default"}
			>
				{temperature || t("weather.title")}
			</ChipItem>
		</HeaderChip>
	);
}
