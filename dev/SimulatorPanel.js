import { useState } from "react";
import {
	Pressable,
	ScrollView,
	StyleSheet,
	useWindowDimensions,
	View,
} from "react-native";
import { useStore } from "zustand";
import { DARK_PALETTE } from "../frontend/theme/palettes.js";
import {
	ChoiceControl,
	NumberControl,
	PanelButton,
	PanelText,
} from "./SimulatorControls.js";

/** The same breakpoint as in public/index.html. */
const WIDE_WINDOW_WIDTH = 780;

const NUMBER_CONTROLS = {
	pitchDeg: { label: "Pitch", hint: "°, + is front low", min: -5, max: 5 },
	rollDeg: { label: "Roll", hint: "°, + is right low", min: -5, max: 5 },
	noiseDeg: { label: "Noise", hint: "± °", min: 0, max: 1 },
};

const CHOICE_CONTROLS = {
	motionMode: {
		label: "Phone motion",
		options: { normal: "working", silent: "stalled", unavailable: "unavailable" },
	},
	availability: {
		label: "Bluetooth",
		options: {
			ready: "on",
			poweredOff: "off",
			unauthorized: "denied",
			androidTooOld: "Android 11",
		},
	},
	sensorMode: {
		label: "External unit",
		options: {
			normal: "10 Hz",
			silent: "silent",
			refusing: "refuses",
			notSupported: "unsupported",
			absent: "absent",
		},
	},
	sensorBatteryPct: {
		label: "Unit charge",
		options: { 75: "high", 10: "low" },
		parseValue: Number,
	},
	network: {
		label: "Network",
		options: { online: "online", slow: "slow", timeout: "times out", offline: "offline" },
	},
};

function ControlList({ simulator }) {
	const values = useStore(simulator.controls);
	const renderControls = (Control, definitions) =>
		Object.entries(definitions).map(
			([name, { parseValue = (value) => value, ...props }]) => (
				<Control
					key={name}
					{...props}
					value={values[name]}
					onChange={(value) => simulator.setControls({ [name]: parseValue(value) })}
				/>
			),
		);

	return (
		<ScrollView contentContainerStyle={styles.controls}>
			{renderControls(NumberControl, NUMBER_CONTROLS)}
			<PanelButton
				title="Drive onto the planned blocks"
				onPress={simulator.driveOntoBlocks}
			/>
			{renderControls(ChoiceControl, CHOICE_CONTROLS)}
		</ScrollView>
	);
}

/** Beside the app on a wide window; otherwise a bar in place of the status bar. */
export function SimulatorPanel({ simulator }) {
	const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
	const [isOpen, setIsOpen] = useState(isWide);

	return (
		<View id="simulator" style={[styles.panel, isWide ? styles.beside : styles.above]}>
			<Pressable
				role="button"
				aria-label="Simulator"
				aria-expanded={isOpen}
				onPress={() => setIsOpen(!isOpen)}
				style={styles.bar}
			>
				<PanelText>{isOpen ? "Simulator ▴" : "Simulator ▾"}</PanelText>
			</Pressable>
			{isOpen && <ControlList simulator={simulator} />}
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { backgroundColor: DARK_PALETTE.backgroundInset },
	beside: {
		position: "absolute",
		left: "100%",
		width: 330,
		maxHeight: "100%",
		marginLeft: 20,
		borderRadius: 12,
	},
	above: { maxHeight: 240 },
	bar: { height: 24, alignItems: "center", justifyContent: "center" },
	controls: { gap: 10, padding: 12, paddingTop: 4 },
});
