const WHITE = "#FFFFFF";

const sharedColors = {
	fillAction: "#1660E8",
	foregroundOnFill: WHITE,
	scrim: "#070C1A99",
	transparent: "transparent",
};

export const LIGHT_PALETTE = {
	...sharedColors,
	isDark: false,
	backgroundPage: "#F2EFE9",
	backgroundPanel: WHITE,
	backgroundInset: "#F8F5F0",
	outlinePanel: "#E1DCD4",
	outlineControl: "#857B70",
	foregroundDefault: "#1C1A17",
	foregroundSubtle: "#6A6157",
	foregroundAction: "#1558D6",
	foregroundSuccess: "#0A704E",
	foregroundWarning: "#8A5300",
	foregroundError: "#B3261E",
	fillSuccess: "#12A06F",
	fillWarning: "#F0A01B",
	fillError: "#E5484D",
	tintSubtle: "#EAE6DE",
	tintAction: "#E4ECFC",
	tintSuccess: "#E1F1EA",
	tintWarning: "#FAEDD8",
	tintError: "#FBE7E5",
	vehicleBody: WHITE,
	vehicleWindow: "#C9D8EE",
	vehicleTire: "#2A2D34",
	sceneSky: "#E1E5EA",
	panelShadow: "0 3px 10px #5C4A3A12",
};

export const DARK_PALETTE = {
	...sharedColors,
	isDark: true,
	backgroundPage: "#070C1A",
	backgroundPanel: "#0F1728",
	backgroundInset: "#162036",
	outlinePanel: "#222D45",
	outlineControl: "#5F7395",
	foregroundDefault: "#F7F9FC",
	foregroundSubtle: "#93A2BC",
	foregroundAction: "#6AAAFB",
	foregroundSuccess: "#38D69E",
	foregroundWarning: "#F6A723",
	foregroundError: "#F87B7B",
	fillSuccess: "#38D69E",
	fillWarning: "#F6A723",
	fillError: "#F87B7B",
	tintSubtle: "#1B263D",
	tintAction: "#182A48",
	tintSuccess: "#133036",
	tintWarning: "#2C2620",
	tintError: "#30202F",
	vehicleBody: "#22314F",
	vehicleWindow: "#46618F",
	vehicleTire: "#93A2BC",
	sceneSky: "#111C33",
	panelShadow: "0 3px 10px #00000030",
};

/** A palette for white content on one full-screen status color. */
function createSolidPalette(backgroundColor) {
	return {
		...DARK_PALETTE,
		backgroundPage: backgroundColor,
		backgroundPanel: "#00000024",
		backgroundInset: "#00000024",
		outlinePanel: "#FFFFFF66",
		foregroundDefault: WHITE,
		foregroundSubtle: WHITE,
		foregroundWarning: WHITE,
		fillSuccess: WHITE,
		fillWarning: WHITE,
		fillAction: WHITE,
		foregroundOnFill: backgroundColor,
	};
}

/** By guide state, the same in both themes. "approaching" keeps the app's palette. */
export const GUIDE_PALETTES = {
	reached: createSolidPalette("#0A704E"),
	overshoot: createSolidPalette("#B3261E"),
	noSignal: createSolidPalette("#4A515E"),
};

/** The text, drawing and background colors of a tone. */
export function getToneColors(palette, tone) {
	const { foregroundDefault, foregroundSubtle, tintSubtle } = palette;
	const colorsByTone = {
		default: [foregroundDefault, foregroundDefault, tintSubtle],
		subtle: [foregroundSubtle, palette.outlineControl, tintSubtle],
		action: [palette.foregroundAction, palette.foregroundAction, palette.tintAction],
		success: [palette.foregroundSuccess, palette.fillSuccess, palette.tintSuccess],
		warning: [palette.foregroundWarning, palette.fillWarning, palette.tintWarning],
		error: [palette.foregroundError, palette.fillError, palette.tintError],
		onFill: [palette.foregroundOnFill, palette.foregroundOnFill, palette.fillAction],
	};
	const [foreground, fill, tint] = colorsByTone[tone];
	return { foreground, fill, tint };
}
