import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "../components/ActionButton.js";
import { BubbleGauge } from "../components/level/BubbleGauge.js";
import { LevelHeader } from "../components/level/LevelHeader.js";
import { LevelInstruction } from "../components/level/LevelInstruction.js";
import { LevelNotice } from "../components/level/LevelNotice.js";
import { LevelToolbar } from "../components/level/LevelToolbar.js";
import { TiltReadouts } from "../components/level/TiltReadouts.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { useIsShortScreen } from "../hooks/useIsShortScreen.js";
import { useLevelFeedback } from "../hooks/useLevelFeedback.js";
import { useLiveReading } from "../hooks/useLiveReading.js";
import { useActiveVehicle } from "../hooks/useStores.js";
import { ROUTES } from "../navigation/routes.js";
import { selectShownTilt } from "../stores/readingStore.js";
import { SPACING } from "../theme/metrics.js";

export function LevelScreen({ navigation }) {
	const { t } = useTranslation();
	const vehicle = useActiveVehicle();
	const isShortScreen = useIsShortScreen();
	useLiveReading();
	useLevelFeedback(vehicle.toleranceDeg);

	function handleOpenPlan() {
		if (vehicle.id === null)
			navigation.navigate(ROUTES.vehicleEditor, { origin: "plan" });
		else navigation.navigate(ROUTES.blockPlan);
	}

	return (
		<ScreenLayout
			header={<LevelHeader vehicle={vehicle} />}
			contentStyle={styles.content}
			footer={
				<>
					<LevelToolbar />
					<ActionButton
						icon="layers-outline"
						title={t(`modes.${vehicle.mode}`)}
						onPress={handleOpenPlan}
					/>
				</>
			}
		>
			<LevelNotice vehicle={vehicle} />
			<BubbleGauge toleranceDeg={vehicle.toleranceDeg} />
			<LevelInstruction vehicle={vehicle} />
			<TiltReadouts
				vehicle={vehicle}
				selectTilt={selectShownTilt}
				isCompact={isShortScreen}
			/>
		</ScreenLayout>
	);
}

const styles = StyleSheet.create({
	content: { gap: 6, paddingBottom: SPACING.xs },
});
