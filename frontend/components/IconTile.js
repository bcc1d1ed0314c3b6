import { StyleSheet, View } from "react-native";
import { RADII } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { getToneColors } from "../theme/palettes.js";
import { Icon } from "./Icon.js";

export function IconTile({ name, tone = "action", size = 36 }) {
	const backgroundColor = getToneColors(usePalette(), tone).tint;
	const borderRadius = Math.max(RADII.tile, size * 0.28);
	return (
		<View
			style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
		>
			<Icon name={name} tone={tone} size={Math.round(size * 0.54)} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center" },
});
