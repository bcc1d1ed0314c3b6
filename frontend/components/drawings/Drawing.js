import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/** A decorative SVG that scales its `viewBox` to fit `width` and `height`. */
export function Drawing({ viewBox, width = "100%", height, style, children }) {
	return (
		<View aria-hidden style={[{ width, height, pointerEvents: "none" }, style]}>
			<Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
				{children}
			</Svg>
		</View>
	);
}
