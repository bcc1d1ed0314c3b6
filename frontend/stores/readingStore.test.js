import { createEmptyCalibration } from "../domain/calibration.js";
import { createTilt } from "../domain/levellingFixtures.js";
import { createReadingStore } from "./readingStore.js";

const SAMPLE_INTERVAL_MS = 20;
const SLOPE_TILT = createTilt(1, -2);
let store;

function addSamples(tilt, durationMs) {
	for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
		jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);
		store.getState().addSample(tilt, createEmptyCalibration("front"));
	}
}

beforeEach(() => {
	jest.useFakeTimers();
	store = createReadingStore();
	store.getState().startReading();
	addSamples(SLOPE_TILT, 1100);
});
afterEach(() => jest.useRealTimers());

test.each([NaN, Infinity, null])(
	"a sample of %p leaves the reading unchanged",
	(angleDeg) => {
		addSamples(createTilt(angleDeg, angleDeg), 500);

		expect(store.getState()).toMatchObject({ signal: "live", tilt: SLOPE_TILT });
	},
);

test("samples of opposite implausible angles do not average to level", () => {
	addSamples(createTilt(0, 179), 240);
	addSamples(createTilt(0, -179), 240);

	expect(store.getState()).toMatchObject({ signal: "implausible", tilt: null });
});

test("a drift below 0.04° keeps the identity of steadyTilt", () => {
	const { steadyTilt } = store.getState();
	addSamples(createTilt(1.03, -2), 2000);

	expect(store.getState().steadyTilt).toBe(steadyTilt);
});

test("the start of a movement does not change steadyTilt", () => {
	for (let pitchDeg = 1; pitchDeg > -10; pitchDeg -= 0.1) {
		addSamples(createTilt(pitchDeg, -2), SAMPLE_INTERVAL_MS);
	}

	expect(store.getState().steadyTilt).toEqual(SLOPE_TILT);
});

test("stopReading leaves no timer", () => {
	jest.advanceTimersByTime(5000);
	store.getState().stopReading();

	expect(jest.getTimerCount()).toBe(0);
});

describe.each([
	[119_000, SLOPE_TILT],
	[121_000, null],
])("after %i ms without samples, steadyTilt is %j", (durationMs, expectedTilt) => {
	test("if sampling was stopped", () => {
		store.getState().stopReading();
		jest.advanceTimersByTime(durationMs);
		store.getState().startReading();

		expect(store.getState().steadyTilt).toEqual(expectedTilt);
	});

	test("if the source is silent", () => {
		jest.advanceTimersByTime(durationMs);

		expect(store.getState().steadyTilt).toEqual(expectedTilt);
	});
});

test("steadyTilt does not expire while the phone is held upright", () => {
	addSamples(createTilt(-50, 0), 121_000);

	expect(store.getState().steadyTilt).toEqual(SLOPE_TILT);
});

test("a single sample after a gap is not shown", () => {
	jest.advanceTimersByTime(1000);
	addSamples(createTilt(0, 0), SAMPLE_INTERVAL_MS);

	expect(store.getState()).toMatchObject({ signal: "stale", tilt: null });
});
