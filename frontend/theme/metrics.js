export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { tile: 10, input: 14, button: 16, panel: 20, sheet: 24, pill: 999 };
export const TOUCH_TARGET_SIZE = 44;

export const FONT_FAMILIES = {
	regular: "Inter_400Regular",
	semiBold: "Inter_600SemiBold",
	extraBold: "Inter_800ExtraBold",
};

const { regular, semiBold, extraBold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
	figure: { fontFamily: extraBold, fontVariant: ["tabular-nums"] },
	display: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
	title: { fontFamily: extraBold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
	heading: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
	lead: { fontFamily: regular, fontSize: 17, lineHeight: 25 },
	label: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
	body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
	captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 17 },
	caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
	small: { fontFamily: semiBold, fontSize: 12, lineHeight: 15 },
};
