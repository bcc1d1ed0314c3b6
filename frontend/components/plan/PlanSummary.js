import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { MAX_LIFT_MM } from "../../domain/blockPlan.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { ROUTES } from "../../navigation/routes.js";
import { ListGroup } from "../ListGroup.js";
import { ListRow } from "../ListRow.js";

const ANNOUNCEMENT_DELAY_MS = 1000;
/** "Within 0.0°" would promise more than the sensor can measure. */
const MIN_PROMISED_DEG = 0.1;
const SUCCESS = { icon: "checkmark-circle", tone: "success" };
const WARNING = { icon: "warning", tone: "warning" };

const OUTCOME_APPEARANCES = {
	level: SUCCESS,
	blocks: SUCCESS,
	air: SUCCESS,
	jockeyOnly: { icon: "swap-vertical", tone: "action" },
	blocksShort: WARNING,
	noBlocks: WARNING,
	airCapped: WARNING,
	tooSteep: { icon: "alert-circle", tone: "error" },
};

export function PlanSummary({ vehicle, summary }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatAngle, formatLength } = useFormatter();
	const { outcome, residualDeg } = summary;
	const levelsSidesOnly =
		vehicle.type === "caravan" && ["blocks", "air"].includes(outcome);
	const title = t(levelsSidesOnly ? "plan.sideLevel" : `plan.outcome.${outcome}.title`);
	useAnnouncement(title, ANNOUNCEMENT_DELAY_MS);

	return (
		<ListGroup>
			<ListRow
				{...OUTCOME_APPEARANCES[outcome]}
				title={title}
				subtitle={t(`plan.outcome.${outcome}.detail`, {
					angle: formatAngle(Math.max(residualDeg, MIN_PROMISED_DEG)),
					maxLift: formatLength(
						outcome === "tooSteep" ? MAX_LIFT_MM : vehicle.maxAirLiftMm,
					),
				})}
			/>
			{outcome === "noBlocks" && (
				<ListRow
					icon="add"
					title={t("blocks.add")}
					titleTone="action"
					onPress={() =>
						navigation.navigate(ROUTES.vehicleEditor, { vehicleId: vehicle.id })
					}
				/>
			)}
		</ListGroup>
	);
}
