import { getGuidedWheels } from "./driveUp.js";
import { getLargestAngleDeg, isWithinTolerance, roundAngleDeg } from "./tilt.js";
import { JOCKEY_WHEEL } from "./wheelGeometry.js";

function getOutcome({ vehicle, plan, baselineTilt }, guidedWheels) {
	if (isWithinTolerance(baselineTilt, vehicle.toleranceDeg)) return "level";
	if (plan.isTooSteep) return "tooSteep";
	if (guidedWheels.every((wheel) => wheel === JOCKEY_WHEEL)) return "jockeyOnly";
	if (vehicle.mode === "air") {
		return plan.entries.some((entry) => entry.unresolvedMm > 0) ? "airCapped" : "air";
	}
	if (plan.entries.every((entry) => entry.stack.length === 0)) return "noBlocks";
	return isWithinTolerance(plan.residualTilt, vehicle.toleranceDeg)
		? "blocks"
		: "blocksShort";
}

/** What a measurement means for the camper, and how level the vehicle will end. */
export function createPlanSummary(measurement) {
	const guidedWheels = getGuidedWheels(measurement);
	const outcome = getOutcome(measurement, guidedWheels);
	return {
		outcome,
		guidedWheels,
		raisesRoadWheels: !["tooSteep", "level", "jockeyOnly"].includes(outcome),
		residualDeg: roundAngleDeg(getLargestAngleDeg(measurement.plan.residualTilt)),
	};
}

/** A stack's blocks with their steps, top block first. */
export function getStackLayers(vehicle, stack) {
	return stack.map(({ blockId, stepIndex }) => ({
		block: vehicle.blocks.find((block) => block.id === blockId),
		stepIndex,
	}));
}
