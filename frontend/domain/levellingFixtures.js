/** Vehicles, blocks and fast-check arbitraries for the planning and guidance tests. */

import fc from "fast-check";

export const PROPERTY_OPTIONS = { seed: 20240610, numRuns: 500 };

export function createTilt(pitchDeg, rollDeg) {
	return { pitchDeg, rollDeg };
}

export function createBlock(id, quantity, stepsMm, isStackable = true) {
	return { id, label: id, quantity, stepsMm, isStackable };
}

export const RAMPS = createBlock("ramp", 2, [40, 70, 100], false);
export const PADS = createBlock("pad", 4, [25]);

export function createCaravan(blocks, overrides) {
	return {
		id: "vehicle-1",
		type: "caravan",
		axles: 1,
		trackWidthMm: 2000,
		wheelbaseMm: null,
		jockeyDistanceMm: 3500,
		mode: "blocks",
		maxAirLiftMm: 100,
		toleranceDeg: 0.3,
		blocks,
		...overrides,
	};
}

export function createTwinAxleCaravan(blocks, overrides) {
	return createCaravan(blocks, { axles: 2, wheelbaseMm: 800, ...overrides });
}

export function createMotorhome(blocks, overrides) {
	return createCaravan(blocks, {
		type: "motorhome",
		axles: 2,
		trackWidthMm: 1800,
		wheelbaseMm: 3450,
		jockeyDistanceMm: null,
		...overrides,
	});
}

export function createLongMotorhome(blocks) {
	return createMotorhome(blocks, { trackWidthMm: 1810, wheelbaseMm: 4035 });
}

/** A plan entry; each layer is "blockId:stepIndex", top block first. */
export function createEntry(wheel, liftMm, unresolvedMm, ...layers) {
	const stack = layers
		.map((layer) => layer.split(":"))
		.map(([blockId, stepIndex]) => ({ blockId, stepIndex: Number(stepIndex) }));
	return { wheel, liftMm, stack, airMm: null, unresolvedMm };
}

/** Steps on a 5 mm grid are included because they produce ties. */
const stepArbitrary = fc.oneof(
	fc.integer({ min: 10, max: 160 }),
	fc.integer({ min: 2, max: 16 }).map((multiple) => multiple * 5),
);

function createInventoryArbitrary(maxTypeCount, maxStepCount) {
	const blockValues = fc.tuple(
		fc.integer({ min: 1, max: 4 }),
		fc
			.uniqueArray(stepArbitrary, { minLength: 1, maxLength: maxStepCount })
			.map((stepsMm) => stepsMm.sort((first, second) => first - second)),
		fc.boolean(),
	);
	return fc
		.array(blockValues, { maxLength: maxTypeCount })
		.map((inventory) =>
			inventory.map((values, index) => createBlock(`block-${index}`, ...values)),
		);
}

/** `factories` are some of createCaravan, createTwinAxleCaravan and createMotorhome. */
export function createVehicleArbitrary(
	factories,
	{ maxTypeCount = 8, maxStepCount = 6 } = {},
) {
	return fc
		.tuple(
			fc.constantFrom(...factories),
			createInventoryArbitrary(maxTypeCount, maxStepCount),
			fc.record({
				trackWidthMm: fc.integer({ min: 1200, max: 2800 }),
				wheelbaseMm: fc.integer({ min: 1500, max: 6000 }),
				toleranceDeg: fc.constantFrom(0.1, 0.1, 0.2, 0.3, 0.5, 1),
			}),
		)
		.map(([createVehicle, blocks, overrides]) => createVehicle(blocks, overrides));
}

export const vehicleArbitrary = createVehicleArbitrary([
	createCaravan,
	createTwinAxleCaravan,
	createMotorhome,
	createMotorhome,
]);

export const tiltArbitrary = fc
	.noBias(
		fc.tuple(fc.integer({ min: -200, max: 200 }), fc.integer({ min: -300, max: 300 })),
	)
	.map(([pitch, roll]) => createTilt(pitch / 100, roll / 100));
