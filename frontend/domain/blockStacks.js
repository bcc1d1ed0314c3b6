/**
 * A stack is `{ heightMm, layers }`, with `layers` listed top block first. A layer is
 * `{ blockIndex, stepIndex }`, where `blockIndex` refers to the vehicle's `blocks`.
 */

export const EMPTY_STACK = { heightMm: 0, layers: [] };

const MAX_EXCESS_MM = 10;

/** The highest stack that may go under a wheel that needs `liftMm`. */
export function getMaxStackHeightMm(liftMm) {
	return liftMm > 0 ? liftMm + MAX_EXCESS_MM : 0;
}

function isStackable(block) {
	return block.isStackable !== false;
}

/** The number of blocks that can be the lower one of a stack. */
export function countStackableBlocks(blocks) {
	return blocks.filter(isStackable).reduce((count, block) => count + block.quantity, 0);
}

/**
 * Lists every step of `blocks`, best base first: stackable before non-stackable, then
 * flat pads before ramps, then higher before lower.
 */
function listSteps(blocks) {
	return blocks
		.flatMap((block, blockIndex) =>
			block.stepsMm.map((heightMm, stepIndex) => ({
				block,
				heightMm,
				layer: { blockIndex, stepIndex },
			})),
		)
		.sort(
			(first, second) =>
				Number(isStackable(second.block)) - Number(isStackable(first.block)) ||
				first.block.stepsMm.length - second.block.stepsMm.length ||
				second.heightMm - first.heightMm,
		);
}

/**
 * Lists the stacks up to `maxHeightMm` in ascending order of block count, starting with
 * the empty one. Quantities are not considered.
 */
export function listStacks(blocks, maxHeightMm) {
	const steps = listSteps(blocks).filter((step) => step.heightMm <= maxHeightMm);
	const stacks = [
		EMPTY_STACK,
		...steps.map(({ heightMm, layer }) => ({ heightMm, layers: [layer] })),
	];
	steps.forEach((base, baseIndex) => {
		if (!isStackable(base.block)) return;
		for (const top of steps.slice(baseIndex)) {
			const heightMm = base.heightMm + top.heightMm;
			if (heightMm <= maxHeightMm)
				stacks.push({ heightMm, layers: [top.layer, base.layer] });
		}
	});
	return stacks;
}

/** Whether the quantities of `blocks` suffice to build all of `stacks` at once. */
export function canBuildStacks(blocks, stacks) {
	const usedCounts = [];
	for (const { layers } of stacks) {
		for (const { blockIndex } of layers) {
			usedCounts[blockIndex] = (usedCounts[blockIndex] ?? 0) + 1;
			if (usedCounts[blockIndex] > blocks[blockIndex].quantity) return false;
		}
	}
	return true;
}

/**
 * Returns the stack closest to `liftMm` among those that `isAvailable` accepts. Ties go
 * to fewer blocks, then to the lower height.
 */
export function findClosestStack(stacks, liftMm, isAvailable) {
	const maxHeightMm = getMaxStackHeightMm(liftMm);
	let closest = EMPTY_STACK;
	for (const stack of stacks) {
		if (stack.heightMm > maxHeightMm) continue;
		const order =
			Math.abs(liftMm - stack.heightMm) - Math.abs(liftMm - closest.heightMm) ||
			stack.layers.length - closest.layers.length ||
			stack.heightMm - closest.heightMm;
		if (order < 0 && isAvailable(stack)) closest = stack;
	}
	return closest;
}
