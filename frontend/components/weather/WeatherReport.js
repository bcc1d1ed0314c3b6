import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getUpcomingHours } from "../../domain/weather.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { useServices } from "../../hooks/useStores.js";
import { AppText } from "../AppText.js";
import { ListGroup } from "../ListGroup.js";
import { ListRow } from "../ListRow.js";
import { TouchTarget } from "../TouchTarget.js";
import { CurrentWeather } from "./CurrentWeather.js";
import { ForecastChart } from "./ForecastChart.js";
import { WeatherBanner } from "./WeatherBanner.js";
import { WeatherHints } from "./WeatherHints.js";

const DATA_SOURCE_URL = "https://open-meteo.com/";

export function WeatherReport({ weather, isStale, nowMs }) {
	const { t } = useTranslation();
	const { systemUi } = useServices();
	const savedTime = useFormatter().formatTimestamp(Date.parse(weather.fetchedAt), nowMs);
	const hours = useMemo(() => getUpcomingHours(weather, nowMs), [weather, nowMs]);

	return (
		<>
			<WeatherBanner savedTime={savedTime} isStale={isStale} />
			<CurrentWeather weather={weather} />
			{hours.length > 0 ? (
				<ForecastChart hours={hours} timeZone={weather.timeZone} />
			) : (
				<ListGroup>
					<ListRow
						icon="time-outline"
						tone="subtle"
						title={t("weather.expired.title")}
						subtitle={t("weather.expired.message")}
					/>
				</ListGroup>
			)}
			<WeatherHints hours={hours} timeZone={weather.timeZone} />
			<View>
				<AppText variant="caption" tone="subtle" align="center">
					{t("weather.updatedAt", { time: savedTime })}
				</AppText>
				<TouchTarget
					role="link"
					label={t("weather.credit")}
					onPress={() => systemUi.openUrl(DATA_SOURCE_URL)}
				>
					<AppText variant="caption" tone="subtle" align="center" style={styles.link}>
						{t("weather.credit")}
					</AppText>
				</TouchTarget>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	link: { textDecorationLine: "underline" },
});
