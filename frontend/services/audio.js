import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { CLIP_FILES, LOOP_FILES } from "../assets/soundFiles.js";

/** Complete, because each call resets the fields that it omits. */
const AUDIO_MODE = {
	playsInSilentMode: true,
	interruptionMode: "mixWithOthers",
	allowsRecording: false,
	allowsBackgroundRecording: false,
	shouldPlayInBackground: false,
	shouldRouteThroughEarpiece: false,
};
/** Without this, iOS deactivates the session between pulses. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };
/** A rewind is asynchronous, so each clip rotates through several players. */
const CLIP_PLAYER_COUNTS = { pulse: 4, confirmation: 2 };
const LOOP_CHECK_INTERVAL_MS = 500;

/** Returns undefined if `action` throws: the display and vibration must keep working. */
function runNativeCall(action) {
	try {
		return action();
	} catch {
		return undefined;
	}
}

/** Pauses first, because on Android a seek restarts a player that has ended. */
function rewindPlayer(player) {
	player.pause();
	player.seekTo(0, 0, 0).catch(() => {});
}

/** Holds the native players from the first sound until `release`. */
function createPlayerSet(initialVolume) {
	let volume = initialVolume;
	let loopPlayer = null;
	let loopIntervalId = null;
	const clipPlayers = new Map();
	const loopPlayers = new Map();
	const clipIndexes = new Map();

	// A player whose creation failed is created again on its next use.
	function getClipPlayer(name, index) {
		const key = `${name}:${index}`;
		if (!clipPlayers.has(key)) {
			clipPlayers.set(key, createAudioPlayer(CLIP_FILES[name], PLAYER_OPTIONS));
			clipPlayers.get(key).volume = volume;
		}
		return clipPlayers.get(key);
	}

	function getLoopPlayer(name) {
		if (!loopPlayers.has(name)) {
			loopPlayers.set(name, createAudioPlayer(LOOP_FILES[name], PLAYER_OPTIONS));
			loopPlayers.get(name).loop = true;
		}
		return loopPlayers.get(name);
	}

	function ensureLoopIsPlaying(name) {
		runNativeCall(() => {
			loopPlayer = getLoopPlayer(name);
			loopPlayer.volume = volume;
			if (!loopPlayer.playing) loopPlayer.play();
		});
	}

	function stopLoop() {
		clearInterval(loopIntervalId);
		const player = loopPlayer;
		loopPlayer = null;
		if (!player) return;
		// After an interruption iOS resumes a player even if it was paused meanwhile.
		runNativeCall(() => (player.volume = 0));
		runNativeCall(() => rewindPlayer(player));
	}

	// Preloading keeps the load time out of the moment at which the driver must stop.
	for (const [name, playerCount] of Object.entries(CLIP_PLAYER_COUNTS)) {
		for (let index = 0; index < playerCount; index++) {
			runNativeCall(() => getClipPlayer(name, index));
		}
	}
	for (const name of Object.keys(LOOP_FILES)) runNativeCall(() => getLoopPlayer(name));

	return {
		stopLoop,
		playClip(name) {
			const index = clipIndexes.get(name) ?? 0;
			const nextIndex = (index + 1) % CLIP_PLAYER_COUNTS[name];
			clipIndexes.set(name, nextIndex);
			runNativeCall(() => getClipPlayer(name, index).play());
			runNativeCall(() => rewindPlayer(getClipPlayer(name, nextIndex)));
		},
		startLoop(name) {
			stopLoop();
			ensureLoopIsPlaying(name);
			// iOS pauses every player when an output, such as a headset, disconnects.
			loopIntervalId = setInterval(
				() => ensureLoopIsPlaying(name),
				LOOP_CHECK_INTERVAL_MS,
			);
		},
		setVolume(nextVolume) {
			volume = nextVolume;
			for (const player of [...clipPlayers.values(), loopPlayer].filter(Boolean)) {
				runNativeCall(() => (player.volume = volume));
			}
		},
		release() {
			stopLoop();
			for (const player of [...clipPlayers.values(), ...loopPlayers.values()]) {
				// `remove` only unregisters a player; it neither stops nor frees it.
				runNativeCall(() => player.pause());
				runNativeCall(() => player.remove());
				runNativeCall(() => player.release());
			}
		},
	};
}

/**
 * Plays the clips and loops of assets/soundFiles.js. The audio session is never
 * deactivated: it mixes with other apps, and an asynchronous deactivation could pause the
 * players of the next screen.
 */
export function createAudioService() {
	let volume = 1;
	let playerSet = null;
	/** `{ clipName, loopName }`, requested while the audio mode is being set. */
	let pendingSounds = null;

	// Playing before the mode is set would stop other apps' music.
	async function preparePlayers(sounds) {
		// If this fails, guidance in the default mode is better than none.
		await setAudioModeAsync(AUDIO_MODE).catch(() => {});
		if (pendingSounds !== sounds) return;
		pendingSounds = null;
		playerSet = createPlayerSet(volume);
		if (sounds.clipName) playerSet.playClip(sounds.clipName);
		if (sounds.loopName) playerSet.startLoop(sounds.loopName);
	}

	function queueSound(sound) {
		if (!pendingSounds) {
			pendingSounds = { clipName: null, loopName: null };
			preparePlayers(pendingSounds);
		}
		Object.assign(pendingSounds, sound);
	}

	return {
		playClip(name) {
			if (playerSet) playerSet.playClip(name);
			else queueSound({ clipName: name });
		},
		startLoop(name) {
			if (playerSet) playerSet.startLoop(name);
			else queueSound({ clipName: null, loopName: name });
		},
		stopLoop() {
			if (pendingSounds) pendingSounds.loopName = null;
			playerSet?.stopLoop();
		},
		setVolume(nextVolume) {
			volume = nextVolume;
			playerSet?.setVolume(volume);
		},
		release() {
			playerSet?.release();
			playerSet = null;
			pendingSounds = null;
		},
	};
}
