import { useTranslation } from "react-i18next";
import { SceneDrawing } from "../components/drawings/SceneDrawing.js";
import { HelpButton } from "../components/HelpButton.js";
import { NoticeBanner } from "../components/NoticeBanner.js";
import { CaravanSteps } from "../components/plan/CaravanSteps.js";
import { PlanFooter } from "../components/plan/PlanFooter.js";
import { PlanSketch } from "../components/plan/PlanSketch.js";
import { PlanSummary } from "../components/plan/PlanSummary.js";
import { ScreenHeader } from "../components/ScreenHeader.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { SourceBanner } from "../components/SourceBanner.js";
import { StatePanel } from "../components/StatePanel.js";
import { createPlanSummary } from "../domain/planSummary.js";
import { useLiveReading } from "../hooks/useLiveReading.js";
import { useMeasurement } from "../hooks/useMeasurement.js";
import {
	useActiveSource,
	useActiveVehicle,
	useGuideStore,
	useReadingStore,
} from "../hooks/useStores.js";
import { ROUTES } from "../navigation/routes.js";

function getChapterId({ type, mode }) {
	if (mode === "air") return "air";
	return type === "caravan" ? "caravans" : "blocks";
}

function selectReadingKind({ held, motion, steadyTilt }) {
	if (held) return "held";
	if (steadyTilt === null) return "waiting";
	return motion === "steady" ? "current" : "lastSteady";
}

export function BlockPlanScreen({ navigation }) {
	const { t } = useTranslation();
	const vehicle = useActiveVehicle();
	const source = useActiveSource();
	const measurement = useMeasurement();
	const { frozenMeasurement, freezeMeasurement, endGuide } = useGuideStore();
	const readingKind = useReadingStore((reading) =>
		frozenMeasurement ? "frozen" : selectReadingKind(reading),
	);
	useLiveReading();

	const header = (
		<ScreenHeader
			title={t(`plan.title.${vehicle.mode}`)}
			subtitle={`${vehicle.name} · ${t(`plan.reading.${readingKind}`)}`}
		>
			<HelpButton chapterId={getChapterId(vehicle)} />
		</ScreenHeader>
	);

	if (measurement === null) {
		return (
			<ScreenLayout header={header}>
				<SourceBanner />
				<StatePanel
					drawing={<SceneDrawing name="placement" height={200} />}
					title={t("plan.waiting.title")}
					message={t(`plan.waiting.${source}`)}
				/>
			</ScreenLayout>
		);
	}

	function handleOpenGuide(wheel) {
		freezeMeasurement(measurement);
		navigation.navigate(ROUTES.driveUp, { wheel });
	}

	function handleDone() {
		endGuide();
		navigation.popTo(ROUTES.level);
	}

	const summary = createPlanSummary(measurement);
	const planProps = { vehicle, measurement, summary, onOpenGuide: handleOpenGuide };
	const hasCaravanSteps = vehicle.type === "caravan" && summary.outcome !== "tooSteep";
	const needsPhoneNotice =
		hasCaravanSteps &&
		source === "phone" &&
		vehicle.mode === "blocks" &&
		summary.raisesRoadWheels;

	return (
		<ScreenLayout
			header={header}
			footer={<PlanFooter {...planProps} onDone={handleDone} />}
		>
			<SourceBanner />
			{(readingKind === "frozen" || readingKind === "held") && (
				<NoticeBanner
					icon="lock-closed"
					tone="action"
					message={t("plan.frozenNotice")}
					actions={[{ title: t("plan.measureAgain"), onPress: endGuide }]}
				/>
			)}
			<PlanSummary {...planProps} />
			<PlanSketch {...planProps} />
			{needsPhoneNotice && (
				<NoticeBanner
					icon="phone-portrait-outline"
					tone="action"
					message={t("plan.phoneInCaravan")}
				/>
			)}
			{hasCaravanSteps && <CaravanSteps {...planProps} />}
		</ScreenLayout>
	);
}
