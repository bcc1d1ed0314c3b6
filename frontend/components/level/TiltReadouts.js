import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/metrics.js";
import { AxisReadout } from "./AxisReadout.js";

export function TiltReadouts(props) {
	return (
		<View style={styles.row}>
			<AxisReadout axis="pitchDeg" {...props} />
			<AxisReadout axis="rollDeg" {...props} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm },
});
