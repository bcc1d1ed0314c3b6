import { scaleLinear } from "d3-scale";

export const GROUND_Y = 156;
export const WHEEL_RADIUS = 40;
const START_X = 70;
const END_X = 330;
const MAX_HEIGHT = 70;
const MAX_SCALE = 0.6;

/**
 * The side profile of a stack, in drawing units. `layers` is top block first; with no
 * layer the profile is one wedge of `targetMm`.
 */
export function createRampProfile(layers, targetMm) {
	const [topLayer, baseLayer] = layers;
	const stepsMm = topLayer?.block.stepsMm ?? [targetMm];
	const targetIndex = topLayer?.stepIndex ?? 0;
	const baseMm = baseLayer?.block.stepsMm[baseLayer.stepIndex] ?? 0;
	const scale = Math.min(MAX_SCALE, MAX_HEIGHT / (baseMm + stepsMm.at(-1)));
	const baseY = GROUND_Y - baseMm * scale;
	const stepWidth = (END_X - START_X) / stepsMm.length;

	const steps = stepsMm.map((stepMm, index) => ({
		startX: START_X + (index + 0.45) * stepWidth,
		endX: START_X + (index + 1) * stepWidth,
		y: baseY - stepMm * scale,
	}));
	const surface = [
		[START_X, baseY],
		...steps.flatMap(({ startX, endX, y }) => [
			[startX, y],
			[endX, y],
		]),
	];
	const targetStep = steps[targetIndex];
	const wheelStartX = WHEEL_RADIUS + 2;
	const getX = scaleLinear(
		[0, 1, 1.3],
		[wheelStartX, (targetStep.startX + targetStep.endX) / 2, targetStep.endX + 12],
	).clamp(true);
	const track = [[wheelStartX, GROUND_Y], ...surface];
	const getY = scaleLinear(
		track.map(([x]) => x),
		track.map(([, y]) => y),
	).clamp(true);

	return {
		steps,
		targetStep,
		baseY,
		outlinePath: `M${surface.join("L")}V${baseY}z`,
		basePath: `M${START_X - 12} ${GROUND_Y}V${baseY + 1}H${END_X + 8}V${GROUND_Y}z`,
		getContactPoint: (progress) => ({ x: getX(progress), y: getY(getX(progress)) }),
	};
}
