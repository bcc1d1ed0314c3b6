import fc from "fast-check";
import { createBlockPlan } from "./blockPlan.js";
import { listStacks } from "./blockStacks.js";
import {
	PROPERTY_OPTIONS,
	createMotorhome,
	createTilt,
	createVehicleArbitrary,
	tiltArbitrary,
	vehicleArbitrary,
} from "./levellingFixtures.js";
import { searchStacks } from "./stackSearch.js";
import { getLargestAngleDeg, isWithinTolerance } from "./tilt.js";

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const getBlock = (vehicle, { blockId }) =>
	vehicle.blocks.find(({ id }) => id === blockId);
const getResidualDeg = (vehicle, tilt) =>
	getLargestAngleDeg(createBlockPlan(vehicle, tilt).residualTilt);
const calculateTwistMm = ([FL, FR, RL, RR]) => Math.abs(FL - FR - RL + RR);

function calculateHeightMm(vehicle, stack) {
	return sumValues(
		stack.map((layer) => getBlock(vehicle, layer).stepsMm[layer.stepIndex]),
	);
}

function isWithinQuantities(vehicle, stacks) {
	const layers = stacks.flat();
	return vehicle.blocks.every(
		({ id, quantity }) =>
			layers.filter(({ blockId }) => blockId === id).length <= quantity,
	);
}

function assertForPlans(arbitrary, assertPlan) {
	fc.assert(
		fc.property(arbitrary, tiltArbitrary, (vehicle, tilt) => {
			assertPlan({ vehicle, tilt, plan: createBlockPlan(vehicle, tilt) });
		}),
		PROPERTY_OPTIONS,
	);
}

function assertForEntries(assertEntry) {
	assertForPlans(vehicleArbitrary, ({ vehicle, plan }) => {
		for (const entry of plan.entries)
			if (entry.wheel !== "jockey") assertEntry(entry, vehicle);
	});
}

describe("every plan", () => {
	test("has at most two blocks per wheel, and none where the lift is 0", () => {
		assertForEntries(({ stack, liftMm }) => {
			expect(stack.length).toBeLessThanOrEqual(liftMm === 0 ? 0 : 2);
		});
	});

	test("exceeds no lift by more than 10 mm", () => {
		assertForEntries(({ stack, liftMm }, vehicle) => {
			expect(calculateHeightMm(vehicle, stack)).toBeLessThanOrEqual(liftMm + 10);
		});
	});

	test("reports lift minus stack height as unresolvedMm", () => {
		assertForEntries(({ stack, liftMm, unresolvedMm }, vehicle) => {
			expect(unresolvedMm).toBe(liftMm - calculateHeightMm(vehicle, stack));
		});
	});

	test("has only stackable lower blocks", () => {
		assertForEntries(({ stack }, vehicle) => {
			expect(stack.slice(1).every((layer) => getBlock(vehicle, layer).isStackable)).toBe(
				true,
			);
		});
	});

	test("stays within the quantities", () => {
		assertForPlans(vehicleArbitrary, ({ vehicle, plan }) => {
			const stacks = plan.entries.map(({ stack }) => stack);
			expect(isWithinQuantities(vehicle, stacks)).toBe(true);
		});
	});

	test("twists a motorhome by at most 100 mm", () => {
		assertForPlans(createVehicleArbitrary([createMotorhome]), ({ vehicle, plan }) => {
			const heightsMm = plan.entries.map(({ stack }) =>
				calculateHeightMm(vehicle, stack),
			);
			expect(calculateTwistMm(heightsMm)).toBeLessThanOrEqual(100);
		});
	});

	test("ends as level as the plan for the slope mirrored left to right", () => {
		assertForPlans(vehicleArbitrary, ({ vehicle, tilt, plan }) => {
			const mirroredTilt = createTilt(tilt.pitchDeg, -tilt.rollDeg);
			expect(getResidualDeg(vehicle, mirroredTilt)).toBe(
				getLargestAngleDeg(plan.residualTilt),
			);
		});
	});

	test("ends no less level than no blocks", () => {
		assertForPlans(vehicleArbitrary, ({ vehicle, tilt, plan }) => {
			expect(getLargestAngleDeg(plan.residualTilt)).toBeLessThanOrEqual(
				getResidualDeg({ ...vehicle, blocks: [] }, tilt),
			);
		});
	});
});

describe("compared with a brute-force search", () => {
	const smallVehicleArbitrary = createVehicleArbitrary([createMotorhome], {
		maxTypeCount: 3,
		maxStepCount: 3,
	});

	function listAllowedStacks(vehicle, liftMm) {
		if (liftMm === 0) return [[]];
		const layers = vehicle.blocks.flatMap(({ id, stepsMm }) =>
			stepsMm.map((_, stepIndex) => ({ blockId: id, stepIndex })),
		);
		const bases = layers.filter((layer) => getBlock(vehicle, layer).isStackable);
		return [
			[],
			...layers.flatMap((top) => [[top], ...bases.map((base) => [top, base])]),
		].filter((stack) => calculateHeightMm(vehicle, stack) <= liftMm + 10);
	}

	/** `liftsMm` and `stacks` are in the order FL, FR, RL, RR. */
	function calculateScore(vehicle, liftsMm, stacks) {
		const heightsMm = stacks.map((stack) => calculateHeightMm(vehicle, stack));
		const [FL, FR, RL, RR] = liftsMm.map((liftMm, index) => liftMm - heightsMm[index]);
		const slope = Math.max(
			Math.abs(FL + FR - RL - RR) / 2 / vehicle.wheelbaseMm,
			Math.abs(FR + RR - FL - RL) / 2 / vehicle.trackWidthMm,
		);
		return {
			slope,
			blockCount: stacks.flat().length,
			twistMm: calculateTwistMm(heightsMm),
		};
	}

	function findBestScore(vehicle, liftsMm) {
		let assignments = [[]];
		for (const liftMm of liftsMm) {
			const allowedStacks = listAllowedStacks(vehicle, liftMm);
			assignments = assignments
				.flatMap((stacks) => allowedStacks.map((stack) => [...stacks, stack]))
				.filter((stacks) => isWithinQuantities(vehicle, stacks));
		}
		return assignments
			.map((stacks) => calculateScore(vehicle, liftsMm, stacks))
			.filter(({ twistMm }) => twistMm <= 100)
			.sort(
				(first, second) =>
					first.slope - second.slope ||
					first.blockCount - second.blockCount ||
					first.twistMm - second.twistMm,
			)[0];
	}

	test("searchStacks finds the least tilt, then the fewest blocks, then the least twist", () => {
		assertForPlans(
			smallVehicleArbitrary,
			({ vehicle, plan: { entries, isTooSteep } }) => {
				fc.pre(!isTooSteep);
				const liftsMm = entries.map(({ liftMm }) => liftMm);
				const stacksByWheel = searchStacks({
					vehicle,
					stacks: listStacks(vehicle.blocks, Infinity),
					liftsMm: Object.fromEntries(
						entries.map(({ wheel, liftMm }) => [wheel, liftMm]),
					),
					lowestWheel: entries[liftsMm.indexOf(Math.max(...liftsMm))].wheel,
				});
				const stacks = entries.map(({ wheel }) =>
					stacksByWheel[wheel].layers.map(({ blockIndex, stepIndex }) => ({
						blockId: vehicle.blocks[blockIndex].id,
						stepIndex,
					})),
				);
				expect(calculateScore(vehicle, liftsMm, stacks)).toEqual(
					findBestScore(vehicle, liftsMm),
				);
			},
		);
	});

	test("a plan that ends outside tolerance has the least possible tilt", () => {
		assertForPlans(smallVehicleArbitrary, ({ vehicle, tilt, plan }) => {
			fc.pre(!plan.isTooSteep && !isWithinTolerance(tilt, vehicle.toleranceDeg));
			fc.pre(getLargestAngleDeg(plan.residualTilt) > vehicle.toleranceDeg);
			const liftsMm = plan.entries.map(({ liftMm }) => liftMm);
			const stacks = plan.entries.map(({ stack }) => stack);
			expect(calculateScore(vehicle, liftsMm, stacks).slope).toBe(
				findBestScore(vehicle, liftsMm).slope,
			);
		});
	});
});
