import { useTranslation } from "react-i18next";
import { getWeatherHints } from "../../domain/weatherHints.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { ListGroup } from "../ListGroup.js";
import { ListRow } from "../ListRow.js";

const HINT_APPEARANCES = {
	thunderstorm: { icon: "thunderstorm-outline", tone: "error" },
	retractAwning: { icon: "flag", tone: "warning" },
	watchAwning: { icon: "flag-outline", tone: "warning" },
	heavyRain: { icon: "rainy-outline", tone: "action" },
	frost: { icon: "snow-outline", tone: "action" },
};

export function WeatherHints({ hours, timeZone }) {
	const { t } = useTranslation();
	const { formatRain, formatSpeed, formatTemperature, formatTime } = useFormatter();
	const hints = getWeatherHints(hours);
	if (hints.length === 0) return null;

	const valueFormatters = {
		retractAwning: formatSpeed,
		watchAwning: formatSpeed,
		heavyRain: formatRain,
		frost: formatTemperature,
	};
	return (
		<ListGroup>
			{hints.map(({ type, ts, extremeValue }) => (
				<ListRow
					key={type}
					{...HINT_APPEARANCES[type]}
					title={t(`weather.hint.${type}.title`, { time: formatTime(ts, timeZone) })}
					subtitle={t(`weather.hint.${type}.detail`, {
						value: valueFormatters[type]?.(extremeValue),
					})}
				/>
			))}
		</ListGroup>
	);
}
