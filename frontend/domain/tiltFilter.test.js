import { createTilt } from "./levellingFixtures.js";
import { createTiltFilter } from "./tiltFilter.js";

/** Feeds `getRollDeg(timeMs)` from 0 to `durationMs` and returns the last reading. */
function filterRoll(getRollDeg, durationMs, intervalMs = 20) {
	const filter = createTiltFilter();
	let reading;
	for (let timeMs = 0; timeMs <= durationMs; timeMs += intervalMs) {
		reading = filter.addSample(createTilt(0, getRollDeg(timeMs)), timeMs);
	}
	return reading;
}

const getStepRollDeg = (timeMs) => (timeMs > 1000 ? 1 : 0);

describe.each([20, 100])("with a sample every %i ms", (intervalMs) => {
	test("follows 40% of a step after 0.2 s", () => {
		expect(filterRoll(getStepRollDeg, 1200, intervalMs).tilt.rollDeg).toBeCloseTo(0.4);
	});

	test("follows the whole step after 0.5 s", () => {
		expect(filterRoll(getStepRollDeg, 1500, intervalMs).tilt.rollDeg).toBe(1);
	});

	test("keeps a step out of delayedTilt for 0.4 s", () => {
		expect(filterRoll(getStepRollDeg, 1400, intervalMs).delayedTilt.rollDeg).toBe(0);
	});

	test("averages meanTilt over 1 s", () => {
		expect(filterRoll(getStepRollDeg, 1500, intervalMs).meanTilt.rollDeg).toBeCloseTo(
			0.5,
		);
	});
});

test.each([
	["unknown", "a constant angle before 1 s", () => 1, 980],
	["steady", "a constant angle after 1 s", () => 1, 1000],
	["steady", "vibration of ±0.5°", (timeMs) => (timeMs % 40 === 0 ? 0.5 : -0.5), 2000],
	["steady", "a drift of 0.1°/s", (timeMs) => timeMs * 0.0001, 2000],
	["moving", "a drift of 0.2°/s", (timeMs) => timeMs * 0.0002, 2000],
	["moving", "a step 1 s ago", getStepRollDeg, 2000],
	["steady", "a step 1.5 s ago", getStepRollDeg, 2500],
])("reports %s for %s", (expectedMotion, _name, getRollDeg, durationMs) => {
	expect(filterRoll(getRollDeg, durationMs).motion).toBe(expectedMotion);
});
