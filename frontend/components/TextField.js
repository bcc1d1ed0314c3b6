import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { FONT_FAMILIES, RADII, SPACING } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { InlineRow } from "./InlineRow.js";

/** A framed input. `label` is its accessible name; the caller shows any visible one. */
export function TextField({ label, hasError, leading, trailing, onBlur, ...props }) {
	const palette = usePalette();
	const [isFocused, setIsFocused] = useState(false);
	const idleColor = isFocused ? palette.foregroundAction : palette.outlineControl;
	const frameStyle = {
		backgroundColor: palette.backgroundPanel,
		borderColor: hasError ? palette.foregroundError : idleColor,
	};

	function handleBlur() {
		setIsFocused(false);
		onBlur?.();
	}

	return (
		<InlineRow style={[styles.frame, frameStyle]}>
			{leading}
			<TextInput
				aria-label={label}
				autoCorrect={false}
				maxFontSizeMultiplier={2}
				placeholderTextColor={palette.foregroundSubtle}
				returnKeyType="done"
				onFocus={() => setIsFocused(true)}
				onBlur={handleBlur}
				style={[styles.input, { color: palette.foregroundDefault }]}
				{...props}
			/>
			{trailing}
		</InlineRow>
	);
}

const styles = StyleSheet.create({
	frame: { borderWidth: 1, borderRadius: RADII.input, paddingHorizontal: SPACING.md },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 48,
		fontFamily: FONT_FAMILIES.regular,
		fontSize: 17,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
});
