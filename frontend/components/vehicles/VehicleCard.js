import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText.js";
import { SPACING } from "../../theme/metrics.js";
import { AppText } from "../AppText.js";
import { usePanelStyle } from "../ContentPanel.js";
import { VehicleDrawing } from "../drawings/VehicleDrawing.js";
import { IconButton } from "../IconButton.js";
import { InlineRow } from "../InlineRow.js";
import { StatusChip } from "../StatusChip.js";
import { TouchTarget } from "../TouchTarget.js";

export function VehicleCard({ vehicle, isActive, onActivate, onOpenMenu }) {
	const { t } = useTranslation();
	const isLargeText = useIsLargeText();
	const { name, type, axles, mode, blocks } = vehicle;
	const typeText = [
		t(`types.${type}`),
		type === "caravan" && t("vehicles.axleCount", { count: axles }),
	]
		.filter(Boolean)
		.join(" · ");
	const blockCount = blocks.reduce((sum, block) => sum + block.quantity, 0);
	const equipmentText =
		mode === "air" ? t("modes.air") : t("vehicles.blockCount", { count: blockCount });

	return (
		<InlineRow gap={0} style={[usePanelStyle(isActive), styles.card]}>
			<TouchTarget
				role="radio"
				aria-checked={isActive}
				label={[name, typeText, equipmentText].join(", ")}
				onPress={onActivate}
				onLongPress={onOpenMenu}
				style={styles.content}
			>
				{!isLargeText && (
					<VehicleDrawing type={type} axles={axles} width={108} height={60} />
				)}
				<View style={styles.text}>
					<AppText variant="heading">{name}</AppText>
					<AppText variant="caption" tone="subtle">
						{`${typeText}\n${equipmentText}`}
					</AppText>
					{isActive && (
						<StatusChip
							icon="checkmark-circle"
							tone="action"
							title={t("vehicles.active")}
						/>
					)}
				</View>
			</TouchTarget>
			<IconButton
				isPlain
				icon="ellipsis-horizontal"
				label={t("vehicles.menu", { name })}
				onPress={onOpenMenu}
			/>
		</InlineRow>
	);
}

const styles = StyleSheet.create({
	card: { paddingRight: SPACING.xs },
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingLeft: SPACING.md,
		paddingVertical: SPACING.lg,
	},
	text: { flex: 1, gap: SPACING.xs },
});
