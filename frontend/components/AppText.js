import { Text } from "react-native";
import { TEXT_VARIANTS } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { getToneColors } from "../theme/palettes.js";

/** Headings are large already; doubled, one word would not fit on a line. */
const MAX_SCALES = { display: 1.3, title: 1.3 };

export function AppText({ variant = "body", tone = "default", align, style, ...props }) {
	const color = getToneColors(usePalette(), tone).foreground;
	return (
		<Text
			maxFontSizeMultiplier={MAX_SCALES[variant] ?? 2}
			android_hyphenationFrequency="normal"
			{...props}
			style={[TEXT_VARIANTS[variant], { color, textAlign: align, flexShrink: 1 }, style]}
		/>
	);
}
