import { StyleSheet } from "react-native";
import { RADII } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { Icon } from "./Icon.js";
import { TouchTarget } from "./TouchTarget.js";

export function IconButton({ icon, isPlain = false, ...props }) {
	const { backgroundPanel, outlinePanel } = usePalette();
	const frameStyle = {
		backgroundColor: backgroundPanel,
		borderColor: outlinePanel,
		borderWidth: 1,
	};
	return (
		<TouchTarget style={[styles.button, !isPlain && frameStyle]} {...props}>
			<Icon name={icon} size={22} tone={isPlain ? "subtle" : "default"} />
		</TouchTarget>
	);
}

const styles = StyleSheet.create({
	button: { alignItems: "center", justifyContent: "center", borderRadius: RADII.input },
});
