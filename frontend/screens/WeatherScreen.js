import { useTranslation } from "react-i18next";
import { HelpButton } from "../components/HelpButton.js";
import { IconButton } from "../components/IconButton.js";
import { ScreenHeader } from "../components/ScreenHeader.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { PlaceSearch } from "../components/weather/PlaceSearch.js";
import { WeatherEmptyState } from "../components/weather/WeatherEmptyState.js";
import { WeatherPlaceholder } from "../components/weather/WeatherPlaceholder.js";
import { WeatherReport } from "../components/weather/WeatherReport.js";
import { usePitchWeather } from "../hooks/usePitchWeather.js";
import { useWeatherStore } from "../hooks/useStores.js";

export function WeatherScreen() {
	const { t } = useTranslation();
	const { weather, isStale, nowMs } = usePitchWeather();
	const { pendingType, refreshWeather } = useWeatherStore();

	function renderContent() {
		if (pendingType === "search") return <WeatherPlaceholder />;
		if (weather === null) return <WeatherEmptyState />;
		return <WeatherReport weather={weather} isStale={isStale} nowMs={nowMs} />;
	}

	return (
		<ScreenLayout
			header={
				<ScreenHeader
					title={t("weather.title")}
					subtitle={pendingType === "refresh" && t("weather.loading")}
				>
					{weather && (
						<IconButton
							icon="refresh"
							label={t("weather.refresh")}
							disabled={pendingType !== null}
							onPress={refreshWeather}
						/>
					)}
					<HelpButton chapterId="weather" />
				</ScreenHeader>
			}
		>
			<PlaceSearch />
			{renderContent()}
		</ScreenLayout>
	);
}
