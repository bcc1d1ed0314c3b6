import { useTranslation } from "react-i18next";
import { useWeatherStore } from "../../hooks/useStores.js";
import { ActionButton } from "../ActionButton.js";
import { SceneDrawing } from "../drawings/SceneDrawing.js";
import { StatePanel } from "../StatePanel.js";

/** Shown while no forecast is saved: an invitation, or why the search failed. */
export function WeatherEmptyState() {
	const { t } = useTranslation();
	const { searchFailure, searchPlace } = useWeatherStore();

	if (searchFailure === null) {
		return (
			<StatePanel
				drawing={<SceneDrawing name="weather" height={190} />}
				title={t("weather.empty.title")}
				message={t("weather.empty.message")}
			/>
		);
	}
	const { reason, request } = searchFailure;
	const isNotFound = reason === "notFound";
	return (
		<StatePanel
			icon={isNotFound ? "search" : "cloud-offline-outline"}
			tone="warning"
			title={t("weather.unavailable")}
			message={
				isNotFound
					? t("weather.notFound", { place: request.query })
					: t(`weather.failure.${reason}`)
			}
		>
			{!isNotFound && (
				<ActionButton title={t("common.retry")} onPress={() => searchPlace(request)} />
			)}
		</StatePanel>
	);
}
