import { intlFormat } from "date-fns/intlFormat";
import { isSameDay } from "date-fns/isSameDay";
import { roundAngleDeg } from "../domain/tilt.js";
import { MM_PER_INCH } from "../domain/units.js";

const KMH_PER_MS = 3.6;
const MPH_PER_MS = 2.236936;
const MINUS_SIGN = "−";

/** Formats numbers, units and times for one language, locale and unit system. */
export function createFormatter({ t, localeTag, units, uses24HourClock }) {
	const isMetric = units === "metric";
	const numberFormats = new Map();

	/** Rounds and signs here, because Hermes does both differently on each platform. */
	function formatNumber(value, maxDigits = 0, minDigits = 0, useGrouping = true) {
		const key = `${maxDigits}/${minDigits}/${useGrouping}`;
		if (!numberFormats.has(key)) {
			const options = {
				maximumFractionDigits: maxDigits,
				minimumFractionDigits: minDigits,
				numberingSystem: "latn",
				useGrouping,
			};
			numberFormats.set(key, new Intl.NumberFormat(localeTag, options));
		}
		const magnitude = Math.round(Math.abs(value) * 10 ** maxDigits) / 10 ** maxDigits;
		const sign = value < 0 && magnitude > 0 ? MINUS_SIGN : "";
		return sign + numberFormats.get(key).format(magnitude);
	}

	function formatQuantity(value, unit) {
		return `${value}\u00a0${unit}`;
	}

	const lengthUnit = t(isMetric ? "units.millimetres" : "units.inches");

	function formatLengthFigure(lengthMm) {
		return isMetric ? formatNumber(lengthMm) : formatNumber(lengthMm / MM_PER_INCH, 1, 1);
	}

	/** Two decimals of an inch are enough to parse back to the same millimetre. */
	function formatExactFigure(lengthMm, useGrouping) {
		const value = isMetric ? lengthMm : lengthMm / MM_PER_INCH;
		return formatNumber(value, isMetric ? 0 : 2, 0, useGrouping);
	}

	/** Rain below the last shown digit is rounded up, so that only a dry hour reads 0. */
	function formatRainFigure(rainMm) {
		const [amount, digits] = isMetric ? [rainMm, 1] : [rainMm / MM_PER_INCH, 2];
		return formatNumber(amount > 0 ? Math.max(amount, 10 ** -digits) : 0, digits);
	}

	function formatAngle(angleDeg) {
		return `${formatNumber(angleDeg, 1, 1)}°`;
	}

	function formatDegrees(tempC) {
		return formatNumber(isMetric ? tempC : tempC * 1.8 + 32);
	}

	function formatDate(timeMs, options) {
		const clockOptions = uses24HourClock === null ? {} : getClockOptions(uses24HourClock);
		const format = (timeZone) =>
			intlFormat(
				timeMs,
				{ ...clockOptions, ...options, timeZone },
				{ locale: localeTag },
			);
		try {
			return format(options.timeZone ?? undefined);
		} catch {
			// The phone's zone database can lack a renamed zone; its own zone is the nearest.
			return format(undefined);
		}
	}

	const TIME_OPTIONS = {
		hour: uses24HourClock === false ? "numeric" : "2-digit",
		minute: "2-digit",
	};

	return {
		units,
		lengthUnit,
		formatNumber,
		formatAngle,
		formatLengthFigure,
		formatSignedAngle: (angleDeg) =>
			(roundAngleDeg(angleDeg) > 0 ? "+" : "") + formatAngle(angleDeg),
		formatLength: (lengthMm) => formatQuantity(formatLengthFigure(lengthMm), lengthUnit),
		formatExactLengths: (lengthsMm) =>
			formatQuantity(
				lengthsMm.map((lengthMm) => formatExactFigure(lengthMm, true)).join(" · "),
				lengthUnit,
			),
		formatLengthInput: (lengthMm) => formatExactFigure(lengthMm, false),
		formatDecimalInput: (value) => formatNumber(value, 6, 0, false),
		formatPercent: (value) => t("units.percent", { value: formatNumber(value) }),
		formatShortTemperature: (tempC) => `${formatDegrees(tempC)}°`,
		formatTemperature: (tempC) =>
			formatQuantity(formatDegrees(tempC), isMetric ? "°C" : "°F"),
		formatSpeed: (speedMs) =>
			formatQuantity(
				formatNumber(speedMs * (isMetric ? KMH_PER_MS : MPH_PER_MS)),
				t(isMetric ? "units.kilometresPerHour" : "units.milesPerHour"),
			),
		formatRain: (rainMm) => formatQuantity(formatRainFigure(rainMm), lengthUnit),
		formatTime: (timeMs, timeZone) => formatDate(timeMs, { ...TIME_OPTIONS, timeZone }),

		/** The time of day in the phone's zone, with the date unless it is today. */
		formatTimestamp(timeMs, nowMs) {
			const dateOptions = isSameDay(timeMs, nowMs)
				? {}
				: { day: "numeric", month: "short", year: "numeric" };
			return formatDate(timeMs, { ...dateOptions, ...TIME_OPTIONS });
		},
	};
}

/** `hour12: true` would format 12:05 as 0:05 in a locale whose own clock has 24 hours. */
function getClockOptions(uses24HourClock) {
	return { hourCycle: uses24HourClock ? "h23" : "h12" };
}
