import { useTranslation } from "react-i18next";
import { useWeatherStore } from "../../hooks/useStores.js";
import { NoticeBanner } from "../NoticeBanner.js";

/** Why a search or refresh failed, above the saved forecast that is still shown. */
export function WeatherBanner({ savedTime, isStale }) {
	const { t } = useTranslation();
	const { searchFailure, refreshFailure, searchPlace, refreshWeather } =
		useWeatherStore();
	const createRetryActions = (onPress) => [{ title: t("common.retry"), onPress }];

	return (
		<>
			{searchFailure?.reason === "notFound" && (
				<NoticeBanner
					icon="search"
					message={t("weather.notFound", { place: searchFailure.request.query })}
				/>
			)}
			{searchFailure && searchFailure.reason !== "notFound" && (
				<NoticeBanner
					icon="cloud-offline-outline"
					message={`${t(`weather.failure.${searchFailure.reason}`)} ${t("weather.searchFailed", { place: searchFailure.request.query })}`}
					actions={createRetryActions(() => searchPlace(searchFailure.request))}
				/>
			)}
			{(refreshFailure || isStale) && (
				<NoticeBanner
					icon={refreshFailure ? "cloud-offline-outline" : "time-outline"}
					message={[
						refreshFailure && t(`weather.failure.${refreshFailure.reason}`),
						t("weather.savedAt", { time: savedTime }),
					]
						.filter(Boolean)
						.join(" ")}
					actions={refreshFailure ? createRetryActions(refreshWeather) : []}
				/>
			)}
		</>
	);
}
