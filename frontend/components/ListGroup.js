import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { usePanelStyle } from "./ContentPanel.js";
import { SectionLabel } from "./SectionLabel.js";

export function ListGroup({ title, children }) {
	const dividerStyle = { borderTopWidth: 1, borderColor: usePalette().outlinePanel };
	return (
		<View style={styles.group}>
			{title && (
				<SectionLabel role="heading" style={styles.title}>
					{title}
				</SectionLabel>
			)}
			<View style={usePanelStyle()}>
				{Children.toArray(children).map((row, index) => (
					<View key={row.key} style={index > 0 && dividerStyle}>
						{row}
					</View>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	group: { gap: SPACING.sm },
	title: { marginTop: SPACING.xs },
});
