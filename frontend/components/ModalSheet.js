import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReducedMotion } from "../hooks/useReducedMotion.js";
import { RADII, SPACING } from "../theme/metrics.js";
import { usePalette } from "../theme/PaletteContext.js";
import { AppText } from "./AppText.js";
import { IconButton } from "./IconButton.js";
import { InlineRow } from "./InlineRow.js";
import { KeyboardScrollView } from "./KeyboardScrollView.js";

/**
 * A bottom sheet, open while it is mounted. iOS cannot present a modal while another is
 * closing, so a flow with several steps changes the content of one sheet.
 */
export function ModalSheet({ title, onClose, scrollRef, footer, children }) {
	const { t } = useTranslation();
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const sheetStyle = {
		backgroundColor: palette.backgroundPage,
		borderColor: palette.outlinePanel,
		paddingBottom: insets.bottom,
	};

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType={useReducedMotion() ? "none" : "fade"}
			onRequestClose={onClose}
		>
			<KeyboardAvoidingView
				behavior="padding"
				style={[styles.scrim, { backgroundColor: palette.scrim }]}
			>
				<Pressable
					aria-hidden
					onPress={onClose}
					style={[styles.backdrop, { minHeight: insets.top + SPACING.lg }]}
				/>
				<View
					aria-modal
					onAccessibilityEscape={onClose}
					style={[styles.sheet, sheetStyle]}
				>
					<InlineRow style={styles.header}>
						<AppText role="heading" variant="title" style={styles.title}>
							{title}
						</AppText>
						<IconButton icon="close" label={t("common.close")} onPress={onClose} />
					</InlineRow>
					<KeyboardScrollView ref={scrollRef}>{children}</KeyboardScrollView>
					{footer && <View style={styles.footer}>{footer}</View>}
				</View>
			</KeyboardAvoidingView>
		</Modal>
	);
}

const styles = StyleSheet.create({
	scrim: { flex: 1 },
	backdrop: { flexGrow: 1 },
	sheet: {
		flexShrink: 1,
		borderTopWidth: 1,
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
	},
	header: { padding: SPACING.lg, paddingBottom: SPACING.md },
	title: { flex: 1 },
	footer: { padding: SPACING.lg, paddingTop: SPACING.sm },
});
