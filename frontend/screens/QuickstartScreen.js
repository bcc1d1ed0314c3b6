import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import appConfig from "../app.json";
import { ActionButton } from "../components/ActionButton.js";
import { AppText } from "../components/AppText.js";
import { ButtonRow } from "../components/ButtonRow.js";
import { BrandMark } from "../components/drawings/BrandMark.js";
import { InlineRow } from "../components/InlineRow.js";
import { QuickstartPage } from "../components/quickstart/QuickstartPage.js";
import { StepDots } from "../components/quickstart/StepDots.js";
import { ScreenFrame } from "../components/ScreenLayout.js";
import { CreateVehicleButton } from "../components/vehicles/CreateVehicleButton.js";
import { useReducedMotion } from "../hooks/useReducedMotion.js";
import { useSettingsStore } from "../hooks/useStores.js";
import { createStackState, ROUTES } from "../navigation/routes.js";

const PAGE_NAMES = ["placement", "calibration", "blocks", "driveUp"];

export function QuickstartScreen({ navigation }) {
	const { t } = useTranslation();
	const { width } = useSafeAreaFrame();
	const isMotionReduced = useReducedMotion();
	const updateSettings = useSettingsStore((state) => state.updateSettings);
	const pagerRef = useRef(null);
	const [pageIndex, setPageIndex] = useState(0);

	function handleSkip() {
		updateSettings({ onboardingDone: true });
		if (navigation.canGoBack()) navigation.goBack();
		else navigation.reset(createStackState(ROUTES.level));
	}

	function handleNext() {
		pagerRef.current.scrollTo({ x: (pageIndex + 1) * width, animated: !isMotionReduced });
	}

	function handleScroll({ nativeEvent }) {
		setPageIndex(Math.round(nativeEvent.contentOffset.x / width));
	}

	return (
		<ScreenFrame
			header={
				<InlineRow>
					<BrandMark size={32} />
					<AppText variant="title" style={styles.name}>
						{appConfig.expo.name}
					</AppText>
					<ActionButton
						isCompact
						variant="plain"
						title={t("quickstart.skip")}
						onPress={handleSkip}
					/>
				</InlineRow>
			}
			footer={
				<>
					<StepDots pageIndex={pageIndex} pageCount={PAGE_NAMES.length} />
					<ButtonRow>
						{pageIndex < PAGE_NAMES.length - 1 && (
							<ActionButton
								variant="secondary"
								title={t("quickstart.next")}
								onPress={handleNext}
							/>
						)}
						<CreateVehicleButton origin="quickstart" />
					</ButtonRow>
				</>
			}
		>
			<ScrollView
				ref={pagerRef}
				testID="quickstart-pager"
				horizontal
				pagingEnabled
				showsHorizontalScrollIndicator={false}
				scrollEventThrottle={16}
				onScroll={handleScroll}
			>
				{PAGE_NAMES.map((name, index) => (
					<QuickstartPage
						key={name}
						name={name}
						width={width}
						isCurrent={index === pageIndex}
					/>
				))}
			</ScrollView>
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	name: { flex: 1 },
});
