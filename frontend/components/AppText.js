import { Text } from "react-native";
import { TEXT_VARIANTS } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { getToneColors } from "../theme/palettes.js";

export function AppText({ variant = "body", tone = "default", align, style, ...props }) {
	const color = getToneColors(usePalette(), tone).foreground;
	return (
		<Text
			maxFontSizeMultiplier={2}
			android_hyphenationFrequency="normal"
			{...props}
			style={[TEXT_VARIANTS[variant], { color, textAlign: align, flexShrink: 1 }, style]}
		/>
	);
}
