const SILENT_CUE = { type: "silent" };
const WARNING_CUE_TYPES = ["overshoot", "noSignal"];
const LOOP_CUE_TYPES = ["reached", ...WARNING_CUE_TYPES];
const WARNING_INTERVAL_MS = 1500;
/** The largest fraction by which an interval is shortened after a late timer. */
const MAX_DRIFT_CORRECTION = 0.08;

/** Calls `onPulse` at an interval that can change between pulses. */
function createPulseTimer(onPulse) {
	let intervalMs = null;
	let lastPulseAtMs = -Infinity;
	let timeoutId = null;

	function emitPulse(dueAtMs) {
		// Measuring from the due time keeps timer latency from slowing the cadence.
		const earliestMs = performance.now() - intervalMs * MAX_DRIFT_CORRECTION;
		lastPulseAtMs = Math.max(dueAtMs, earliestMs);
		schedulePulse();
		onPulse();
	}

	function schedulePulse() {
		const nowMs = performance.now();
		const dueAtMs = lastPulseAtMs + intervalMs;
		if (dueAtMs <= nowMs) emitPulse(nowMs);
		else timeoutId = setTimeout(() => emitPulse(dueAtMs), dueAtMs - nowMs);
	}

	return {
		/** Measures `nextIntervalMs` from the last pulse; null suspends the pulses. */
		setIntervalMs(nextIntervalMs) {
			if (nextIntervalMs === intervalMs) return;
			intervalMs = nextIntervalMs;
			clearTimeout(timeoutId);
			if (intervalMs !== null) schedulePulse();
		},
	};
}

/**
 * Turns a cue, `{ type, intervalMs? }`, into sound and vibration. Both outputs are off
 * until `setPreferences` enables them.
 */
export function createFeedbackPlayer({ audio, haptics }) {
	let preferences = { soundOn: false, vibrationOn: false, volume: 1 };
	let cue = SILENT_CUE;
	/** The volume last passed to `audio`; null while it holds no players. */
	let appliedVolume = null;
	let activeLoopName = null;
	let activeVibrationType = null;
	let warningIntervalId = null;
	const pulseTimer = createPulseTimer(() => playClipAndVibrate("pulse"));

	function applyVolume() {
		if (appliedVolume === preferences.volume) return;
		appliedVolume = preferences.volume;
		audio.setVolume(appliedVolume);
	}

	function releaseAudio() {
		if (appliedVolume === null) return;
		appliedVolume = null;
		audio.release();
	}

	function playClip(name) {
		if (!preferences.soundOn) return;
		applyVolume();
		audio.playClip(name);
	}

	function playClipAndVibrate(name) {
		playClip(name);
		if (preferences.vibrationOn) haptics.playPulse();
	}

	function setLoop(name) {
		if (name === activeLoopName) return;
		if (activeLoopName !== null) audio.stopLoop();
		activeLoopName = name;
		if (name === null) return;
		applyVolume();
		audio.startLoop(name);
	}

	function setVibration(type) {
		if (type === activeVibrationType) return;
		clearInterval(warningIntervalId);
		if (activeVibrationType !== null) haptics.cancel();
		activeVibrationType = type;
		if (type === "reached") haptics.playLong();
		if (WARNING_CUE_TYPES.includes(type)) {
			haptics.playWarning();
			warningIntervalId = setInterval(() => haptics.playWarning(), WARNING_INTERVAL_MS);
		}
	}

	function updateOutputs() {
		const loopType = LOOP_CUE_TYPES.includes(cue.type) ? cue.type : null;
		// A NaN or zero interval would pulse at the timer's maximum rate.
		const isPulsing = cue.type === "pulse" && cue.intervalMs > 0;
		setLoop(preferences.soundOn ? loopType : null);
		setVibration(preferences.vibrationOn ? loopType : null);
		pulseTimer.setIntervalMs(isPulsing ? cue.intervalMs : null);
	}

	function setCue(nextCue) {
		cue = nextCue;
		updateOutputs();
	}

	return {
		setCue,
		setPreferences({ soundOn, vibrationOn, volume }) {
			preferences = { soundOn, vibrationOn, volume };
			updateOutputs();
			if (!soundOn) releaseAudio();
			else if (appliedVolume !== null) applyVolume();
		},
		playConfirmation: () => playClipAndVibrate("confirmation"),
		playTestBeep: () => playClip("pulse"),
		/** Also releases the players, which the OS would otherwise resume in the foreground. */
		stop() {
			setCue(SILENT_CUE);
			releaseAudio();
		},
	};
}
