/** Writes frontend/assets/sounds/*.wav. Usage: node scripts/generateSounds.js */
import { mkdirSync, writeFileSync } from "node:fs";

const OUTPUT_DIRECTORY = new URL("../frontend/assets/sounds/", import.meta.url);
const SAMPLE_RATE_HZ = 24_000;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const PEAK_AMPLITUDE = 0.9;
const FADE_MS = 5;

/** Relative amplitudes of the harmonics, starting with the fundamental. */
const CLEAR_HARMONICS = [1, 0.15];
/** Phone speakers roll off below about 500 Hz, so the upper harmonics carry the energy. */
const BUZZER_HARMONICS = [0.5, 0.7, 1, 0.9, 0.8, 0.6, 0.4, 0.3];

function createSamples(durationMs, getAmplitude) {
	const length = Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
	return Array.from({ length }, (_, index) => getAmplitude(index / SAMPLE_RATE_HZ));
}

function createSilence(durationMs) {
	return createSamples(durationMs, () => 0);
}

/** A linear sweep from `startHz` to `endHz`; a constant tone when `endHz` is omitted. */
function createTone({
	durationMs,
	startHz,
	endHz = startHz,
	harmonics = CLEAR_HARMONICS,
}) {
	const slopeHzPerSecond = (endHz - startHz) / (durationMs / 1000);
	return createSamples(durationMs, (timeSeconds) => {
		const cycleCount = (startHz + (slopeHzPerSecond * timeSeconds) / 2) * timeSeconds;
		return harmonics.reduce(
			(sum, amplitude, index) =>
				sum + amplitude * Math.sin(2 * Math.PI * (index + 1) * cycleCount),
			0,
		);
	});
}

/** A tone that fades in and out, so that its edges do not click. */
function createNote(options) {
	const samples = createTone(options);
	const fadeLength = (FADE_MS * SAMPLE_RATE_HZ) / 1000;
	return samples.map(
		(sample, index) =>
			sample * Math.min(1, index / fadeLength, (samples.length - 1 - index) / fadeLength),
	);
}

function repeatSamples(samples, repeatCount) {
	return Array.from({ length: repeatCount }, () => samples).flat();
}

/** Encodes `samples` as mono 16-bit PCM, normalized to PEAK_AMPLITUDE. */
function encodeWav(samples) {
	const peak = samples.reduce(
		(maximum, sample) => Math.max(maximum, Math.abs(sample)),
		0,
	);
	const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
	samples.forEach((sample, index) => {
		const value = Math.round((sample / peak) * PEAK_AMPLITUDE * MAX_SAMPLE_VALUE);
		data.writeInt16LE(value, index * BYTES_PER_SAMPLE);
	});

	const header = Buffer.alloc(44);
	header.write("RIFF", 0);
	header.writeUInt32LE(header.length - 8 + data.length, 4);
	header.write("WAVEfmt ", 8);
	header.writeUInt32LE(16, 16); // Format chunk size
	header.writeUInt16LE(1, 20); // PCM
	header.writeUInt16LE(1, 22); // Channel count
	header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
	header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
	header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
	header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
	header.write("data", 36);
	header.writeUInt32LE(data.length, 40);
	return Buffer.concat([header, data]);
}

// Clips are padded to 1 s because ExoPlayer has been reported to skip shorter files.
const SOUNDS = {
	// 45 ms leaves an audible gap at the 100 ms cadence.
	pulse: [...createNote({ durationMs: 45, startHz: 1400 }), ...createSilence(955)],
	confirmation: [
		...createNote({ durationMs: 90, startHz: 1400 }),
		...createNote({ durationMs: 210, startHz: 2100 }),
		...createSilence(700),
	],
	// A whole number of cycles and no fade, so that the loop point is continuous.
	reached: createTone({ durationMs: 4000, startHz: 1400 }),
	overshoot: repeatSamples(
		[
			...createNote({ durationMs: 400, startHz: 220, harmonics: BUZZER_HARMONICS }),
			...createSilence(100),
		],
		4,
	),
	// A falling sweep: the only sound whose frequency glides.
	noSignal: repeatSamples(
		[
			...createNote({ durationMs: 600, startHz: 1100, endHz: 500 }),
			...createSilence(150),
		],
		2,
	),
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, samples] of Object.entries(SOUNDS)) {
	writeFileSync(new URL(`${name}.wav`, OUTPUT_DIRECTORY), encodeWav(samples));
}
