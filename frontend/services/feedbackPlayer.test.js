import { createFeedbackPlayer } from "./feedbackPlayer.js";

const ALL_ON = { soundOn: true, vibrationOn: true, volume: 0.8 };
const SAMPLE_INTERVAL_MS = 20;

function createMocks(names) {
	return Object.fromEntries(names.map((name) => [name, jest.fn()]));
}

function countCalls(service) {
	return Object.values(service).flatMap((method) => method.mock.calls).length;
}

function setUpPlayer(preferences) {
	const audio = createMocks([
		"playClip",
		"startLoop",
		"stopLoop",
		"setVolume",
		"release",
	]);
	const haptics = createMocks(["playPulse", "playLong", "playWarning", "cancel"]);
	const player = createFeedbackPlayer({ audio, haptics });
	const startedAtMs = Date.now();
	const pulseTimesMs = [];
	audio.playClip.mockImplementation(() => pulseTimesMs.push(Date.now() - startedAtMs));
	player.setPreferences({ ...ALL_ON, ...preferences });
	return { player, audio, haptics, pulseTimesMs };
}

function getIntervalsMs(timesMs) {
	return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

/** Delays each successive timeout by the next value of `latenciesMs`, cyclically. */
function addTimerLatency(latenciesMs) {
	const setExactTimeout = setTimeout;
	let callCount = 0;
	jest
		.spyOn(globalThis, "setTimeout")
		.mockImplementation((callback, delayMs) =>
			setExactTimeout(callback, delayMs + latenciesMs[callCount++ % latenciesMs.length]),
		);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
	jest.restoreAllMocks();
	jest.useRealTimers();
});

describe("pulses", () => {
	test("start at once and repeat at the interval, with a vibration each", () => {
		const { player, haptics, pulseTimesMs } = setUpPlayer();
		player.setCue({ type: "pulse", intervalMs: 400 });
		jest.advanceTimersByTime(1000);
		expect(pulseTimesMs).toEqual([0, 400, 800]);
		expect(haptics.playPulse).toHaveBeenCalledTimes(3);
	});

	test.each([
		[500, 500],
		[1200, 1200],
		[100, 300],
	])("measure a change to %i ms from the last pulse", (intervalMs, expectedTimeMs) => {
		const { player, pulseTimesMs } = setUpPlayer();
		player.setCue({ type: "pulse", intervalMs: 1000 });
		jest.advanceTimersByTime(300);
		player.setCue({ type: "pulse", intervalMs });
		jest.advanceTimersByTime(1000);
		expect(pulseTimesMs[1]).toBe(expectedTimeMs);
	});

	test("stay within 10% of an interval that changes at 50 Hz", () => {
		const { player, pulseTimesMs } = setUpPlayer();
		const getTargetMs = (timeMs) => 1000 - timeMs * 0.09;
		addTimerLatency([0, 7, 3, 9]);
		for (let timeMs = 0; timeMs < 10_000; timeMs += SAMPLE_INTERVAL_MS) {
			player.setCue({ type: "pulse", intervalMs: getTargetMs(timeMs) });
			jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);
		}
		const errors = getIntervalsMs(pulseTimesMs).map((intervalMs, index) =>
			Math.abs(intervalMs / getTargetMs(pulseTimesMs[index + 1]) - 1),
		);
		expect(errors.length).toBeGreaterThan(20);
		expect(Math.max(...errors)).toBeLessThanOrEqual(0.1);
	});

	test("hold a 100 ms cadence within 10% when timers fire up to 16 ms late", () => {
		const { player, pulseTimesMs } = setUpPlayer();
		addTimerLatency([8, 16, 12, 3, 0]);
		player.setCue({ type: "pulse", intervalMs: 100 });
		jest.advanceTimersByTime(5000);
		const intervalsMs = getIntervalsMs(pulseTimesMs);
		expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(90);
		expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(110);
	});

	test("do not burst after a blocked thread", () => {
		const { player, pulseTimesMs } = setUpPlayer();
		addTimerLatency([700, 0, 0, 0]);
		player.setCue({ type: "pulse", intervalMs: 100 });
		jest.advanceTimersByTime(1000);
		expect(Math.min(...getIntervalsMs(pulseTimesMs))).toBeGreaterThanOrEqual(90);
	});

	test("do not speed up when the cue alternates with silence", () => {
		const { player, pulseTimesMs } = setUpPlayer();
		for (let index = 0; index < 10; index++) {
			player.setCue({ type: "pulse", intervalMs: 1000 });
			jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);
			player.setCue({ type: "silent" });
		}
		expect(pulseTimesMs).toEqual([0]);
	});

	test.each([NaN, 0, undefined])("are silent for the interval %s", (intervalMs) => {
		const { player, pulseTimesMs } = setUpPlayer();
		player.setCue({ type: "pulse", intervalMs });
		jest.advanceTimersByTime(1000);
		expect(pulseTimesMs).toEqual([]);
	});

	test.each(["silent", "reached", "overshoot", "noSignal"])("end on %s", (type) => {
		const { player, pulseTimesMs } = setUpPlayer();
		player.setCue({ type: "pulse", intervalMs: 100 });
		player.setCue({ type });
		jest.advanceTimersByTime(1000);
		expect(pulseTimesMs).toEqual([0]);
	});
});

describe("loops", () => {
	test("a repeated reached cue starts one loop and one long vibration", () => {
		const { player, audio, haptics } = setUpPlayer();
		player.setCue({ type: "reached" });
		jest.advanceTimersByTime(5000);
		player.setCue({ type: "reached" });
		expect(audio.startLoop.mock.calls).toEqual([["reached"]]);
		expect(haptics.playLong).toHaveBeenCalledTimes(1);
	});

	test.each(["overshoot", "noSignal"])("%s loops and repeats the warning", (type) => {
		const { player, audio, haptics } = setUpPlayer();
		player.setCue({ type });
		jest.advanceTimersByTime(3000);
		expect(audio.startLoop.mock.calls).toEqual([[type]]);
		expect(haptics.playWarning).toHaveBeenCalledTimes(3);
	});

	test("a pulse cue ends the loop and the warning", () => {
		const { player, audio, haptics } = setUpPlayer();
		player.setCue({ type: "overshoot" });
		player.setCue({ type: "pulse", intervalMs: 500 });
		jest.advanceTimersByTime(3000);
		expect(audio.stopLoop).toHaveBeenCalledTimes(1);
		expect(haptics.cancel).toHaveBeenCalledTimes(1);
		expect(haptics.playWarning).toHaveBeenCalledTimes(1);
	});
});

describe("preferences", () => {
	function playEverything(player) {
		for (const type of ["pulse", "reached", "overshoot", "noSignal"]) {
			player.setCue({ type, intervalMs: 100 });
			jest.advanceTimersByTime(500);
		}
		player.playConfirmation();
		player.playTestBeep();
		player.stop();
	}

	test("sound off makes no audio call", () => {
		const { player, audio, haptics } = setUpPlayer({ soundOn: false });
		playEverything(player);
		expect(countCalls(audio)).toBe(0);
		expect(haptics.playPulse).toHaveBeenCalled();
	});

	test("vibration off makes no haptics call", () => {
		const { player, haptics } = setUpPlayer({ vibrationOn: false });
		playEverything(player);
		expect(countCalls(haptics)).toBe(0);
	});

	test("turning sound off ends the loop, and turning it on restarts it", () => {
		const { player, audio } = setUpPlayer();
		player.setCue({ type: "reached" });
		player.setPreferences({ ...ALL_ON, soundOn: false });
		expect(audio.stopLoop).toHaveBeenCalledTimes(1);
		player.setPreferences(ALL_ON);
		expect(audio.startLoop).toHaveBeenCalledTimes(2);
	});

	test("turning vibration off ends the warning", () => {
		const { player, haptics } = setUpPlayer();
		player.setCue({ type: "noSignal" });
		player.setPreferences({ ...ALL_ON, vibrationOn: false });
		jest.advanceTimersByTime(5000);
		expect(haptics.playWarning).toHaveBeenCalledTimes(1);
	});

	test("a volume change applies without restarting the cue", () => {
		const { player, audio, haptics } = setUpPlayer();
		player.setCue({ type: "reached" });
		player.setPreferences({ ...ALL_ON, volume: 0.3 });
		expect(audio.setVolume.mock.calls).toEqual([[0.8], [0.3]]);
		expect(audio.startLoop).toHaveBeenCalledTimes(1);
		expect(haptics.playLong).toHaveBeenCalledTimes(1);
	});
});

describe("single sounds", () => {
	test("the confirmation plays its clip and vibrates", () => {
		const { player, audio, haptics } = setUpPlayer();
		player.playConfirmation();
		expect(audio.playClip.mock.calls).toEqual([["confirmation"]]);
		expect(haptics.playPulse).toHaveBeenCalledTimes(1);
	});

	test("the test beep plays at the set volume during a silent cue", () => {
		const { player, audio } = setUpPlayer({ volume: 0.4 });
		player.playTestBeep();
		expect(audio.setVolume.mock.calls).toEqual([[0.4]]);
		expect(audio.playClip.mock.calls).toEqual([["pulse"]]);
	});
});

describe("stop", () => {
	test.each(["pulse", "reached", "noSignal"])(
		"releases players and timers of %s",
		(type) => {
			const { player, audio } = setUpPlayer();
			player.setCue({ type, intervalMs: 100 });
			player.stop();
			expect(audio.release).toHaveBeenCalledTimes(1);
			expect(jest.getTimerCount()).toBe(0);
		},
	);

	test("discards the cue until it is set again", () => {
		const { player, audio } = setUpPlayer();
		player.setCue({ type: "reached" });
		player.stop();
		player.setPreferences(ALL_ON);
		expect(audio.startLoop).toHaveBeenCalledTimes(1);
		player.setCue({ type: "reached" });
		expect(audio.startLoop).toHaveBeenCalledTimes(2);
	});
});
