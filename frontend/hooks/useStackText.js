import { useTranslation } from "react-i18next";
import { getStackLayers } from "../domain/planSummary.js";
import { useFormatter } from "./useFormatter.js";

/** Names what goes under the wheel of a plan `entry`, such as "Ramp step 2 + Pad". */
export function useStackText(vehicle, entry) {
	const { t } = useTranslation();
	const { formatLength } = useFormatter();

	if (entry.airMm > 0) return t("plan.inflateBy", { length: formatLength(entry.airMm) });
	if (entry.airMm === 0) return t("plan.noAir");
	if (entry.stack.length === 0) return t("plan.noBlock");
	return getStackLayers(vehicle, entry.stack)
		.map(({ block, stepIndex }) =>
			block.stepsMm.length === 1
				? block.label
				: t("plan.blockStep", { step: stepIndex + 1, label: block.label }),
		)
		.join(" +\u00a0");
}
