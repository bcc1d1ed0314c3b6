import { View } from "react-native";
import { RADII } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";

export function LoadingPlaceholder({ width = "100%", height }) {
	const backgroundColor = usePalette().tintSubtle;
	return <View style={{ width, height, backgroundColor, borderRadius: RADII.tile }} />;
}
