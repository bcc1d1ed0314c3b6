/* global AudioContext */
import { Asset } from "expo-asset";
import { CLIP_FILES, LOOP_FILES } from "../frontend/assets/soundFiles.js";

/** The audio service's interface on the Web Audio API, for the browser preview. */
export function createWebAudio() {
	let output = null;
	let volume = 1;
	let loopPlayback = null;
	/** Playbacks that are loading or audible; removing one cancels its start. */
	const playbacks = new Set();

	function createOutput() {
		const context = new AudioContext();
		const gainNode = context.createGain();
		gainNode.gain.value = volume;
		gainNode.connect(context.destination);
		return { context, gainNode, bufferPromises: new Map() };
	}

	async function decodeFile(file) {
		const response = await fetch(Asset.fromModule(file).uri);
		return output.context.decodeAudioData(await response.arrayBuffer());
	}

	async function startPlayback(playback) {
		output ??= createOutput();
		const { context, gainNode, bufferPromises } = output;
		const { file, isLooping } = playback;
		// The autoplay policy suspends the context until the first user gesture.
		if (context.state === "suspended") context.resume();
		if (!bufferPromises.has(file)) bufferPromises.set(file, decodeFile(file));
		const buffer = await bufferPromises.get(file);

		// Clips started on a suspended context would all play at once when it resumes.
		if (!isLooping && context.state !== "running") playbacks.delete(playback);
		if (!playbacks.has(playback)) return;
		playback.sourceNode = Object.assign(context.createBufferSource(), {
			buffer,
			loop: isLooping,
			onended: () => playbacks.delete(playback),
		});
		playback.sourceNode.connect(gainNode);
		playback.sourceNode.start();
	}

	function playFile(file, isLooping) {
		const playback = { file, isLooping, sourceNode: null };
		playbacks.add(playback);
		startPlayback(playback).catch((error) => {
			playbacks.delete(playback);
			console.warn("Web Audio playback failed:", error);
		});
		return playback;
	}

	function stopPlayback(playback) {
		if (playbacks.delete(playback)) playback.sourceNode?.stop();
	}

	return {
		playClip(name) {
			playFile(CLIP_FILES[name], false);
		},
		startLoop(name) {
			stopPlayback(loopPlayback);
			loopPlayback = playFile(LOOP_FILES[name], true);
		},
		stopLoop: () => stopPlayback(loopPlayback),
		setVolume(nextVolume) {
			volume = nextVolume;
			if (output) output.gainNode.gain.value = volume;
		},
		release: () => playbacks.forEach(stopPlayback),
	};
}
