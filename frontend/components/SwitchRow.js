import { StyleSheet, View } from "react-native";
import { RADII } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { ListRow } from "./ListRow.js";

/** The whole row is the switch, so that it is one large target and one accessible item. */
export function SwitchRow({ isOn, onChange, ...props }) {
	const palette = usePalette();
	const trackStyle = {
		alignItems: isOn ? "flex-end" : "flex-start",
		backgroundColor: isOn ? palette.fillAction : palette.outlineControl,
	};
	return (
		<ListRow
			role="switch"
			aria-checked={isOn}
			onPress={() => onChange(!isOn)}
			trailing={
				<View style={[styles.track, trackStyle]}>
					<View style={[styles.thumb, { backgroundColor: palette.foregroundOnFill }]} />
				</View>
			}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	track: { width: 50, padding: 3, borderRadius: RADII.pill },
	thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
