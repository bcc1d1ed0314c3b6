import { useTranslation } from "react-i18next";
import { useWeatherStore } from "../../hooks/useStores.js";
import { AppText } from "../AppText.js";
import { ListGroup } from "../ListGroup.js";
import { ListRow } from "../ListRow.js";
import { ModalSheet } from "../ModalSheet.js";

export function getPlaceDescription({ district, region, country }) {
	return [...new Set([district, region, country])].filter(Boolean).join(", ");
}

export function AlternativesSheet({ onClose }) {
	const { t } = useTranslation();
	const { pitch, searchPlace } = useWeatherStore();

	function handleSelect({ geonameId }) {
		onClose();
		searchPlace({ query: pitch.query, geonameId });
	}

	return (
		<ModalSheet title={t("weather.alternatives")} onClose={onClose}>
			<AppText tone="subtle">{t("weather.alternativesHint")}</AppText>
			<ListGroup>
				{pitch.weather.alternatives.map((place) => (
					<ListRow
						key={place.geonameId}
						icon="location-outline"
						title={place.placeName}
						subtitle={getPlaceDescription(place)}
						onPress={() => handleSelect(place)}
					/>
				))}
			</ListGroup>
		</ModalSheet>
	);
}
