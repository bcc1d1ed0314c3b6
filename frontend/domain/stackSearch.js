/**
 * Exact branch-and-bound search for the stacks that leave a four-wheel vehicle most
 * level. The highest wheel gets nothing, which leaves three: the lowest wheel (`corner`)
 * and its neighbours on the same axle (`axle`) and on the same side (`side`). With their
 * unresolved heights c, a and s, the residual slopes are |c + a − s| / 2 / wheelbase and
 * |c − a + s| / 2 / track.
 */

import {
	EMPTY_STACK,
	canBuildStacks,
	countStackableBlocks,
	getMaxStackHeightMm,
} from "./blockStacks.js";
import { getOppositeWheel, getSameAxleWheel, getSameSideWheel } from "./wheelGeometry.js";

/** An assumed limit for the chassis: one wheel on the top step of a common ramp. */
export const MAX_TWIST_MM = 100;

/** Groups `stacks` by height, keeping their order within each group. */
function groupStacksByHeight(stacks) {
	const stacksByHeight = new Map();
	for (const stack of stacks) {
		if (!stacksByHeight.has(stack.heightMm)) stacksByHeight.set(stack.heightMm, []);
		stacksByHeight.get(stack.heightMm).push(stack);
	}
	return [...stacksByHeight].map(([heightMm, group]) => ({ heightMm, stacks: group }));
}

/** The heights allowed under a wheel that needs `liftMm`, closest first. */
function listCandidates(groups, liftMm) {
	return groups
		.filter(({ heightMm }) => heightMm <= getMaxStackHeightMm(liftMm))
		.map(({ heightMm, stacks }) => ({
			heightMm,
			stacks,
			minBaseCount: stacks[0].layers.length > 1 ? 1 : 0,
			unresolvedMm: liftMm - heightMm,
		}))
		.sort(
			(first, second) => Math.abs(first.unresolvedMm) - Math.abs(second.unresolvedMm),
		);
}

function countBlocks(stacks) {
	return stacks.reduce((count, stack) => count + stack.layers.length, 0);
}

/**
 * Extends `chosenStacks` by one stack for each remaining candidate, with the fewest
 * blocks. Returns null if that exceeds the quantities or `maxBlockCount`.
 */
function allocateStacks(blocks, candidates, maxBlockCount, chosenStacks = []) {
	if (candidates.length === 0) return chosenStacks;
	const [candidate, ...laterCandidates] = candidates;
	const minOtherCount =
		countBlocks(chosenStacks) +
		countBlocks(laterCandidates.map(({ stacks }) => stacks[0]));
	let bestStacks = null;
	let blockLimit = maxBlockCount;
	for (const stack of candidate.stacks) {
		if (minOtherCount + stack.layers.length > blockLimit) break;
		const extendedStacks = [...chosenStacks, stack];
		if (!canBuildStacks(blocks, extendedStacks)) continue;
		const stacks = allocateStacks(blocks, laterCandidates, blockLimit, extendedStacks);
		if (stacks) {
			bestStacks = stacks;
			blockLimit = countBlocks(stacks) - 1;
		}
	}
	return bestStacks;
}

/** The most blocks with which an assignment of `cost` ≤ `best.cost` replaces `best`. */
function getMaxBlockCount(best, cost, twistMm) {
	if (cost < best.cost) return Infinity;
	return countBlocks(best.stacks) - (twistMm < best.twistMm ? 0 : 1);
}

/**
 * Returns the stack of each wheel that gives the least residual tilt within
 * MAX_TWIST_MM. Ties go to fewer blocks, then to less twist. `stacks` is the result of
 * `listStacks`; `liftsMm` maps each wheel to its lift.
 */
export function searchStacks({ vehicle, stacks, liftsMm, lowestWheel }) {
	const { blocks, trackWidthMm, wheelbaseMm } = vehicle;
	const wheels = [
		lowestWheel,
		getSameAxleWheel(lowestWheel),
		getSameSideWheel(lowestWheel),
	];
	const stackableCount = countStackableBlocks(blocks);
	const groups = groupStacksByHeight(stacks);
	const [cornerCandidates, axleCandidates, sideCandidates] = wheels.map((wheel) =>
		listCandidates(groups, liftsMm[wheel]),
	);

	// A cost is the larger slope × 2 × wheelbase × track: an integer, so ties are exact.
	let best = { cost: Infinity };
	for (const corner of cornerCandidates) {
		// The bound is reached when a − s balances both slopes; it grows with |c|.
		const minCost =
			(2 * Math.abs(corner.unresolvedMm) * wheelbaseMm * trackWidthMm) /
			(wheelbaseMm + trackWidthMm);
		if (minCost > best.cost) break;
		for (const axle of axleCandidates) {
			for (const side of sideCandidates) {
				const differenceMm = axle.unresolvedMm - side.unresolvedMm;
				const pitchCost = Math.abs(corner.unresolvedMm + differenceMm) * trackWidthMm;
				if (pitchCost > best.cost) continue;
				const rollCost = Math.abs(corner.unresolvedMm - differenceMm) * wheelbaseMm;
				if (rollCost > best.cost) continue;
				const twistMm = Math.abs(corner.heightMm - axle.heightMm - side.heightMm);
				if (twistMm > MAX_TWIST_MM) continue;
				// Rejects most unbuildable heights before allocateStacks tries every pairing.
				const minBaseCount = corner.minBaseCount + axle.minBaseCount + side.minBaseCount;
				if (minBaseCount > stackableCount) continue;

				const cost = Math.max(pitchCost, rollCost);
				const maxBlockCount = getMaxBlockCount(best, cost, twistMm);
				const chosenStacks = allocateStacks(blocks, [corner, axle, side], maxBlockCount);
				if (chosenStacks) best = { cost, twistMm, stacks: chosenStacks };
			}
		}
	}

	return {
		[getOppositeWheel(lowestWheel)]: EMPTY_STACK,
		...Object.fromEntries(wheels.map((wheel, index) => [wheel, best.stacks[index]])),
	};
}
