import { createFormatter } from "./createFormatter.js";
import { createI18n } from "./createI18n.js";

const { t } = createI18n("en");
const AFTERNOON_MS = Date.parse("2026-06-10T14:05:00Z");

function createTestFormatter(options) {
	const defaults = { t, localeTag: "en-GB", units: "metric", uses24HourClock: true };
	return createFormatter({ ...defaults, ...options });
}

/** ICU versions differ in which no-break space they use. */
function normalizeSpaces(text) {
	return text.replace(/\s/g, " ");
}

test.each([
	["formatLength", 1810, "1,810 mm", "71.3 in"],
	["formatLengthInput", 1810, "1810", "71.26"],
	["formatExactLengths", [44, 127], "44 · 127 mm", "1.73 · 5 in"],
	["formatTemperature", 14.2, "14 °C", "58 °F"],
	["formatTemperature", -0.4, "0 °C", "31 °F"],
	["formatShortTemperature", -20, "−20°", "−4°"],
	["formatSpeed", 10, "36 km/h", "22 mph"],
	["formatRain", 7.6, "7.6 mm", "0.3 in"],
	["formatRain", 0.1, "0.1 mm", "0.01 in"],
	["formatRain", 0, "0 mm", "0 in"],
	["formatPercent", 82, "82%", "82%"],
])("%s(%j) is %s or %s", (method, value, expectedMetric, expectedImperial) => {
	const formatIn = (units) =>
		normalizeSpaces(createTestFormatter({ units })[method](value));

	expect([formatIn("metric"), formatIn("imperial")]).toEqual([
		expectedMetric,
		expectedImperial,
	]);
});

test.each([
	[1, "+1.0°"],
	[0.25, "+0.3°"],
	[-0.25, "−0.3°"],
	[0.04, "0.0°"],
	[-0.04, "0.0°"],
])("formatSignedAngle(%d) is %s", (angleDeg, expectedText) => {
	expect(createTestFormatter().formatSignedAngle(angleDeg)).toBe(expectedText);
});

test("a quantity cannot break between its number and unit", () => {
	expect(createTestFormatter().formatLength(35)).toBe("35\u00a0mm");
});

test("separators follow the locale", () => {
	expect(createTestFormatter({ localeTag: "de-DE" }).formatNumber(1810.5, 1)).toBe(
		"1.810,5",
	);
});

describe("formatTime", () => {
	test.each([
		["en-US", true, "15:05"],
		["en-GB", false, "3:05 pm"],
		["en-GB", null, "15:05"],
		["en-US", null, "03:05 PM"],
	])(
		"in %s with uses24HourClock %s is %s",
		(localeTag, uses24HourClock, expectedText) => {
			const { formatTime } = createTestFormatter({ localeTag, uses24HourClock });

			expect(normalizeSpaces(formatTime(AFTERNOON_MS, "Europe/London"))).toBe(
				expectedText,
			);
		},
	);

	test.each([
		["en-US", true, "00:05"],
		["en-GB", false, "12:05 am"],
	])(
		"after midnight in %s with uses24HourClock %s is %s",
		(localeTag, uses24HourClock, expectedText) => {
			const { formatTime } = createTestFormatter({ localeTag, uses24HourClock });

			expect(normalizeSpaces(formatTime(AFTERNOON_MS, "Australia/Brisbane"))).toBe(
				expectedText,
			);
		},
	);

	test.each([null, "Europe/Atlantis"])(
		"uses the phone's zone for timeZone %s",
		(timeZone) => {
			const localTimeMs = new Date(2026, 5, 10, 9, 20).getTime();

			expect(createTestFormatter().formatTime(localTimeMs, timeZone)).toBe("09:20");
		},
	);
});

describe("formatTimestamp", () => {
	const timeMs = new Date(2026, 5, 10, 23, 50).getTime();
	const { formatTimestamp } = createTestFormatter();

	test("is only the time on the same local day", () => {
		expect(formatTimestamp(timeMs, timeMs + 9 * 60_000)).toBe("23:50");
	});

	test("includes the date after local midnight", () => {
		expect(formatTimestamp(timeMs, timeMs + 10 * 60_000)).toMatch(/^10 Jun 2026.+23:50$/);
	});
});
