import Slider from "@react-native-community/slider";
import { useState } from "react";
import { Pressable, StyleSheet, Text, TextInput, View } from "react-native";
import { parseDecimal } from "../frontend/domain/units.js";
import { DARK_PALETTE } from "../frontend/theme/palettes.js";

export function PanelText({ style, ...props }) {
	return <Text style={[styles.text, style]} {...props} />;
}

export function PanelButton({ title, label = title, isActive = true, ...props }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			style={[styles.button, isActive && styles.active]}
			{...props}
		>
			<PanelText>{title}</PanelText>
		</Pressable>
	);
}

/** A slider with an exact entry beside it. */
export function NumberControl({ label, hint, value, min, max, onChange }) {
	const [draftText, setDraftText] = useState(null);

	function handleChangeText(text) {
		setDraftText(text);
		const number = parseDecimal(text);
		if (number !== null) onChange(number);
	}

	return (
		<View>
			<PanelText>{`${label} (${hint})`}</PanelText>
			<View style={styles.row}>
				<Slider
					accessibilityLabel={`${label} slider`}
					minimumValue={min}
					maximumValue={max}
					value={value}
					onValueChange={onChange}
					minimumTrackTintColor={DARK_PALETTE.foregroundAction}
					thumbTintColor={DARK_PALETTE.foregroundAction}
					style={styles.slider}
				/>
				<TextInput
					aria-label={`Simulated ${label.toLowerCase()}`}
					value={draftText ?? value.toFixed(2)}
					onChangeText={handleChangeText}
					onBlur={() => setDraftText(null)}
					style={[styles.text, styles.button, styles.input]}
				/>
			</View>
		</View>
	);
}

/** `options` maps each value to its title. */
export function ChoiceControl({ label, options, value, onChange }) {
	return (
		<View style={styles.row}>
			<PanelText style={styles.choiceLabel}>{label}</PanelText>
			{Object.entries(options).map(([option, title]) => (
				<PanelButton
					key={option}
					title={title}
					label={`${label}: ${title}`}
					isActive={String(value) === option}
					onPress={() => onChange(option)}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	text: { color: DARK_PALETTE.foregroundDefault, fontSize: 13 },
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
	button: {
		alignItems: "center",
		padding: 7,
		borderRadius: 8,
		backgroundColor: DARK_PALETTE.outlinePanel,
	},
	active: { backgroundColor: DARK_PALETTE.fillAction },
	slider: { flex: 1, height: 32 },
	input: { width: 64, textAlign: "right" },
	choiceLabel: { width: "100%" },
});
