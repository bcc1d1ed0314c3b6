import { AppText } from "./AppText.js";

/** Shown in place of an unknown figure. */
export const NO_VALUE = "–";

/** The advance of a tabular digit of Inter ExtraBold with the tracking below, in ems. */
const DIGIT_WIDTH_EM = 0.62;
const NARROW_WIDTH_EM = 0.36;
const TRACKING_EM = -0.035;

function getWidthEm(text) {
	const digitCount = text.replace(/[^\d+−]/g, "").length;
	return digitCount * DIGIT_WIDTH_EM + (text.length - digitCount) * NARROW_WIDTH_EM;
}

/** A large number on one line, at `size` or as large as fits in `maxWidth`. */
export function FigureText({ children, size, maxWidth = Infinity, ...props }) {
	const fontSize = Math.min(size, Math.floor(maxWidth / getWidthEm(children)));
	return (
		<AppText
			variant="figure"
			allowFontScaling={false}
			style={{
				fontSize,
				lineHeight: Math.round(size * 1.12),
				letterSpacing: fontSize * TRACKING_EM,
				flexShrink: 0,
			}}
			{...props}
		>
			{children}
		</AppText>
	);
}
