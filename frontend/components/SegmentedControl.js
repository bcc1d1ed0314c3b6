import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { AppText } from "./AppText.js";
import { TouchTarget } from "./TouchTarget.js";

/** `options` is a list of `{ value, title }`. Segments wrap when their text is large. */
export function SegmentedControl({ label, options, value, onChange }) {
	const palette = usePalette();
	const frameStyle = {
		backgroundColor: palette.backgroundInset,
		borderColor: palette.outlinePanel,
	};
	return (
		<View role="radiogroup" aria-label={label} style={[styles.control, frameStyle]}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<TouchTarget
						key={option.value}
						role="radio"
						label={option.title}
						aria-checked={isSelected}
						onPress={() => !isSelected && onChange(option.value)}
						style={[
							styles.segment,
							isSelected && { backgroundColor: palette.fillAction },
						]}
					>
						<AppText
							variant="label"
							tone={isSelected ? "onFill" : "subtle"}
							align="center"
						>
							{option.title}
						</AppText>
					</TouchTarget>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	control: {
		flexDirection: "row",
		flexWrap: "wrap",
		padding: 3,
		borderWidth: 1,
		borderRadius: RADII.input,
	},
	segment: {
		flexGrow: 1,
		maxWidth: "100%",
		justifyContent: "center",
		paddingHorizontal: SPACING.sm,
		borderRadius: RADII.tile,
	},
});
