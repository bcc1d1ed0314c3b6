import { useCallback, useEffect, useImperativeHandle, useRef } from "react";
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from "react-native";
import { useReducedMotion } from "../hooks/useReducedMotion.js";
import { SPACING } from "../theme/metrics.js";

/** Leaves room for the label above a revealed field. */
const REVEAL_MARGIN = 72;

/** Scrolls the focused field clear of the keyboard. Its ref offers `revealField(input)`. */
export function KeyboardScrollView({ ref, contentStyle, children }) {
	const scrollViewRef = useRef(null);
	const contentRef = useRef(null);
	const isMotionReduced = useReducedMotion();

	const revealField = useCallback(
		(input) => {
			const scrollTo = (x, y) =>
				scrollViewRef.current?.scrollTo({
					y: Math.max(0, y - REVEAL_MARGIN),
					animated: !isMotionReduced,
				});
			// Measuring fails, and nothing scrolls, if `input` is in another scroll view.
			input?.measureLayout(contentRef.current, scrollTo, () => {});
		},
		[isMotionReduced],
	);

	useImperativeHandle(ref, () => ({ revealField }), [revealField]);

	useEffect(() => {
		const subscription = Keyboard.addListener("keyboardDidShow", () =>
			revealField(TextInput.State.currentlyFocusedInput()),
		);
		return () => subscription.remove();
	}, [revealField]);

	return (
		<ScrollView
			ref={scrollViewRef}
			alwaysBounceVertical={false}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.container}
		>
			<View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
				{children}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1 },
	content: {
		flexGrow: 1,
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingBottom: SPACING.lg,
	},
});
