import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isValidPlaceQuery, PLACE_LENGTH } from "../../domain/weather.js";
import { useWeatherStore } from "../../hooks/useStores.js";
import { SearchField } from "../SearchField.js";

export function PlaceSearch() {
	const { t } = useTranslation();
	const searchPlace = useWeatherStore((state) => state.searchPlace);
	const [text, setText] = useState("");
	const [isInvalid, setIsInvalid] = useState(false);

	function handleChangeText(nextText) {
		setText(nextText);
		setIsInvalid(false);
	}

	async function handleSubmit() {
		const query = text.trim();
		if (!isValidPlaceQuery(query)) {
			setIsInvalid(true);
			return;
		}
		const isFound = await searchPlace({ query });
		if (isFound) setText((currentText) => (currentText === text ? "" : currentText));
	}

	return (
		<SearchField
			label={t("weather.search")}
			value={text}
			autoCapitalize="words"
			errorMessage={isInvalid && t("weather.invalidPlace", { ...PLACE_LENGTH })}
			onChangeText={handleChangeText}
			onSubmitEditing={handleSubmit}
		/>
	);
}
