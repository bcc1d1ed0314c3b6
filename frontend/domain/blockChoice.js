import {
	EMPTY_STACK,
	canBuildStacks,
	findClosestStack,
	getMaxStackHeightMm,
	listStacks,
} from "./blockStacks.js";
import { MAX_TWIST_MM, searchStacks } from "./stackSearch.js";
import { getLargestAngleDeg } from "./tilt.js";
import { calculateResidualTilt, isCaravan } from "./wheelGeometry.js";

/** Every wheel of the low side gets the same stack, each from its own blocks. */
function chooseCaravanStacks({ vehicle, stacks, liftsMm, wheelsByLift }) {
	const lowWheels = wheelsByLift.filter((wheel) => liftsMm[wheel] > 0);
	const stack = findClosestStack(stacks, liftsMm[wheelsByLift[0]], (candidate) =>
		canBuildStacks(
			vehicle.blocks,
			lowWheels.map(() => candidate),
		),
	);
	return Object.fromEntries(
		wheelsByLift.map((wheel) => [wheel, lowWheels.includes(wheel) ? stack : EMPTY_STACK]),
	);
}

/** Each wheel in turn gets the closest stack that the remaining blocks allow. */
function choosePerWheelStacks({ vehicle, stacks, liftsMm, wheelsByLift }) {
	const stacksByWheel = {};
	for (const wheel of wheelsByLift) {
		const chosenStacks = Object.values(stacksByWheel);
		stacksByWheel[wheel] = findClosestStack(stacks, liftsMm[wheel], (candidate) =>
			canBuildStacks(vehicle.blocks, [...chosenStacks, candidate]),
		);
	}
	return stacksByWheel;
}

function calculateTwistMm({ FL, FR, RL, RR }) {
	return Math.abs(FL.heightMm - FR.heightMm - RL.heightMm + RR.heightMm);
}

/**
 * Keeps the per-wheel choice if it is good enough. It can put both ramps under one wheel
 * and leave the vehicle less level than it was, so the whole vehicle is searched otherwise.
 */
function chooseFourWheelStacks({ vehicle, stacks, liftsMm, wheelsByLift }) {
	const calculateResidualDeg = (stacksByWheel) =>
		getLargestAngleDeg(
			calculateResidualTilt(
				vehicle,
				(wheel) => liftsMm[wheel] - stacksByWheel[wheel].heightMm,
			),
		);
	const perWheelStacks = choosePerWheelStacks({ vehicle, stacks, liftsMm, wheelsByLift });
	const perWheelDeg =
		calculateTwistMm(perWheelStacks) <= MAX_TWIST_MM
			? calculateResidualDeg(perWheelStacks)
			: Infinity;
	if (perWheelDeg <= vehicle.toleranceDeg) return perWheelStacks;

	const searchedStacks = searchStacks({
		vehicle,
		stacks,
		liftsMm,
		lowestWheel: wheelsByLift[0],
	});
	return calculateResidualDeg(searchedStacks) < perWheelDeg
		? searchedStacks
		: perWheelStacks;
}

/**
 * Maps each road wheel to its stack. `liftsMm` maps each road wheel to its rounded lift,
 * and `wheelsByLift` lists those wheels in descending order of lift.
 */
export function chooseStacks({ vehicle, liftsMm, wheelsByLift }) {
	const stacks = listStacks(
		vehicle.blocks,
		getMaxStackHeightMm(liftsMm[wheelsByLift[0]]),
	);
	const problem = { vehicle, stacks, liftsMm, wheelsByLift };
	return isCaravan(vehicle)
		? chooseCaravanStacks(problem)
		: chooseFourWheelStacks(problem);
}
