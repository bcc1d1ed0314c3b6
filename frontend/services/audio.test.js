import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createAudioService } from "./audio.js";

jest.mock("expo-audio", () => ({
	createAudioPlayer: jest.fn(),
	setAudioModeAsync: jest.fn(),
}));
jest.mock("../assets/soundFiles.js", () => ({
	CLIP_FILES: { pulse: "pulse", confirmation: "confirmation" },
	LOOP_FILES: { reached: "reached", overshoot: "overshoot", noSignal: "noSignal" },
}));

const SEEK_DURATION_MS = 60;
let players;
let startedSounds;

/** As on both platforms, `play` does not rewind and `seekTo` is asynchronous. */
function createFakePlayer(file) {
	let isRewound = true;
	const player = {
		file,
		volume: 1,
		playing: false,
		play: jest.fn(() => {
			if (isRewound) startedSounds.push(file);
			isRewound = false;
			player.playing = true;
		}),
		pause: () => (player.playing = false),
		async seekTo() {
			await new Promise((resolve) => setTimeout(resolve, SEEK_DURATION_MS));
			isRewound = true;
		},
		remove: jest.fn(),
		release: jest.fn(),
	};
	players.push(player);
	return player;
}

function findPlayer(file) {
	return players.find((player) => player.file === file);
}

function getAudibleFiles() {
	return players
		.filter(({ playing, volume }) => playing && volume > 0)
		.map(({ file }) => file);
}

function throwNativeError() {
	throw new Error("Audio session activation failed");
}

async function createLoopingService(name) {
	const audio = createAudioService();
	audio.startLoop(name);
	await jest.advanceTimersByTimeAsync(0);
	return audio;
}

beforeEach(() => {
	jest.useFakeTimers();
	players = [];
	startedSounds = [];
	createAudioPlayer.mockReset().mockImplementation(createFakePlayer);
	setAudioModeAsync.mockReset().mockResolvedValue();
});
afterEach(() => jest.useRealTimers());

describe("audio mode", () => {
	test("overrides the silent switch and mixes with music", async () => {
		await createLoopingService("reached");
		expect(setAudioModeAsync).toHaveBeenCalledWith(
			expect.objectContaining({
				playsInSilentMode: true,
				interruptionMode: "mixWithOthers",
			}),
		);
	});

	test("is set before anything plays", async () => {
		setAudioModeAsync.mockReturnValue(new Promise(() => {}));
		await createLoopingService("reached");
		expect(startedSounds).toEqual([]);
	});

	test.each(["stopLoop", "release"])(
		"%s cancels a loop that waits for it",
		async (method) => {
			const audio = createAudioService();
			audio.startLoop("reached");
			audio[method]();
			await jest.advanceTimersByTimeAsync(1000);
			expect(startedSounds).toEqual([]);
		},
	);
});

test.each(["pulse", "confirmation"])(
	"every %s plays at a 100 ms cadence",
	async (name) => {
		const audio = createAudioService();
		for (let index = 0; index < 20; index++) {
			audio.playClip(name);
			await jest.advanceTimersByTimeAsync(100);
		}
		expect(startedSounds).toEqual(Array(20).fill(name));
	},
);

describe("loops", () => {
	test("a new loop replaces the current one", async () => {
		const audio = await createLoopingService("reached");
		audio.startLoop("overshoot");
		await jest.advanceTimersByTimeAsync(2000);
		expect(getAudibleFiles()).toEqual(["overshoot"]);
		expect(findPlayer("overshoot").loop).toBe(true);
	});

	test("a stopped loop stays inaudible when the OS resumes its player", async () => {
		const audio = await createLoopingService("reached");
		audio.stopLoop();
		audio.setVolume(0.5);
		findPlayer("reached").play();
		await jest.advanceTimersByTimeAsync(2000);
		expect(getAudibleFiles()).toEqual([]);
	});

	test("a stopped loop can start again", async () => {
		const audio = await createLoopingService("reached");
		audio.stopLoop();
		audio.startLoop("reached");
		expect(getAudibleFiles()).toEqual(["reached"]);
	});

	test("a loop restarts after the OS pauses it on a route change", async () => {
		await createLoopingService("noSignal");
		findPlayer("noSignal").pause();
		await jest.advanceTimersByTimeAsync(500);
		expect(getAudibleFiles()).toEqual(["noSignal"]);
	});
});

describe("volume", () => {
	test("applies to players that are created later", async () => {
		const audio = createAudioService();
		audio.setVolume(0.3);
		audio.playClip("pulse");
		await jest.advanceTimersByTimeAsync(0);
		expect(findPlayer("pulse").volume).toBe(0.3);
	});

	test("applies at once to existing players", async () => {
		const audio = await createLoopingService("reached");
		audio.setVolume(0.3);
		expect([findPlayer("reached").volume, findPlayer("pulse").volume]).toEqual([
			0.3, 0.3,
		]);
	});
});

describe("release", () => {
	test("stops, unregisters and frees every player", async () => {
		(await createLoopingService("reached")).release();
		await jest.advanceTimersByTimeAsync(2000);
		expect(getAudibleFiles()).toEqual([]);
		for (const player of players) {
			expect(player.remove).toHaveBeenCalledTimes(1);
			expect(player.release).toHaveBeenCalledTimes(1);
		}
	});

	test("allows playback on new players, without the old loop", async () => {
		const audio = await createLoopingService("reached");
		audio.release();
		players = [];
		audio.playClip("pulse");
		await jest.advanceTimersByTimeAsync(0);
		expect(getAudibleFiles()).toEqual(["pulse"]);
	});
});

describe("native failures", () => {
	test("a rejected audio mode does not prevent playback", async () => {
		setAudioModeAsync.mockRejectedValue(new Error("Category refused"));
		await createLoopingService("reached");
		expect(getAudibleFiles()).toEqual(["reached"]);
	});

	test("a player that could not be created is retried", async () => {
		createAudioPlayer.mockImplementation(throwNativeError);
		await createLoopingService("reached");
		createAudioPlayer.mockImplementation(createFakePlayer);
		await jest.advanceTimersByTimeAsync(500);
		expect(getAudibleFiles()).toEqual(["reached"]);
	});

	test("do not reach the caller", async () => {
		const audio = await createLoopingService("reached");
		for (const player of players) {
			Object.assign(player, { play: throwNativeError, pause: throwNativeError });
		}
		expect(() => {
			audio.playClip("pulse");
			audio.startLoop("overshoot");
			audio.stopLoop();
			audio.release();
		}).not.toThrow();
	});
});
