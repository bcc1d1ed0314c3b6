import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { KeyboardScrollView } from "./KeyboardScrollView.js";
import { StorageBanner } from "./StorageBanner.js";

/** A fixed header and a sticky footer, clear of the system bars and the keyboard. */
export function ScreenFrame({ header, footer, hasStorageBanner = true, children }) {
	const insets = useSafeAreaInsets();
	const backgroundColor = usePalette().backgroundPage;
	const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom };

	return (
		<KeyboardAvoidingView
			testID="screen"
			behavior="padding"
			style={[styles.fill, { backgroundColor }]}
		>
			<View style={[styles.fill, insetStyle]}>
				<View style={styles.header}>
					{header}
					{hasStorageBanner && <StorageBanner />}
				</View>
				{children}
				{footer && <View style={styles.footer}>{footer}</View>}
			</View>
		</KeyboardAvoidingView>
	);
}

/** A ScreenFrame whose content scrolls when it overflows. */
export function ScreenLayout({ scrollRef, contentStyle, children, ...props }) {
	return (
		<ScreenFrame {...props}>
			<KeyboardScrollView ref={scrollRef} contentStyle={contentStyle}>
				{children}
			</KeyboardScrollView>
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
	footer: {
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingTop: SPACING.sm,
		paddingBottom: SPACING.md,
	},
});
