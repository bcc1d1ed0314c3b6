import {
	DARK_PALETTE,
	getToneColors,
	GUIDE_PALETTES,
	LIGHT_PALETTE,
} from "./palettes.js";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const TEXT_TONES = ["default", "subtle", "action", "success", "warning", "error"];
const SURFACE_TOKENS = ["backgroundPage", "backgroundPanel", "backgroundInset"];

/** Parses "#RRGGBB" or "#RRGGBBAA" to channels from 0 to 1. */
function parseColor(color) {
	return color.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

/** The WCAG relative luminance of `color` composited over `pageColor`. */
function getLuminance(color, pageColor) {
	const [red, green, blue, alpha = 1] = parseColor(color);
	const pageChannels = parseColor(pageColor);
	const [linearRed, linearGreen, linearBlue] = [red, green, blue]
		.map((channel, index) => alpha * channel + (1 - alpha) * pageChannels[index])
		.map((channel) =>
			channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
		);
	return 0.2126 * linearRed + 0.7152 * linearGreen + 0.0722 * linearBlue;
}

function getContrast(foreground, background, pageColor = background) {
	const luminances = [foreground, background].map((color) =>
		getLuminance(color, pageColor),
	);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(tones, backgroundTokens) {
	return tones.flatMap((tone) => backgroundTokens.map((token) => [tone, token]));
}

test("getContrast matches the WCAG reference values", () => {
	expect(getContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
	expect(getContrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

test("the light and dark palettes define the same tokens", () => {
	expect(Object.keys(DARK_PALETTE).sort()).toEqual(Object.keys(LIGHT_PALETTE).sort());
});

describe.each([
	["light", LIGHT_PALETTE],
	["dark", DARK_PALETTE],
])("%s palette", (_, palette) => {
	test.each([
		...createPairs(TEXT_TONES, SURFACE_TOKENS),
		// Banner actions and search highlights.
		...createPairs(
			["default"],
			["tintAction", "tintSuccess", "tintWarning", "tintError"],
		),
		// Labels over the forecast's night shading.
		["subtle", "tintAction"],
	])("%s text on %s has a contrast of 4.5", (tone, token) => {
		const { foreground } = getToneColors(palette, tone);

		expect(getContrast(foreground, palette[token])).toBeGreaterThanOrEqual(
			MIN_TEXT_CONTRAST,
		);
	});

	test.each([...TEXT_TONES, "onFill"])(
		"%s text on its own tint has a contrast of 4.5",
		(tone) => {
			const { foreground, tint } = getToneColors(palette, tone);

			expect(getContrast(foreground, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
		},
	);

	test.each(SURFACE_TOKENS)("a control's outline on %s has a contrast of 3", (token) => {
		expect(getContrast(palette.outlineControl, palette[token])).toBeGreaterThanOrEqual(
			MIN_CONTROL_CONTRAST,
		);
	});
});

describe.each(Object.entries(GUIDE_PALETTES))("%s guide palette", (_, palette) => {
	test.each([
		...createPairs(["default", "subtle", "warning"], SURFACE_TOKENS),
		["onFill", "fillAction"],
	])("%s text on %s has a contrast of 4.5", (tone, token) => {
		const { foreground } = getToneColors(palette, tone);

		expect(
			getContrast(foreground, palette[token], palette.backgroundPage),
		).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
	});
});
