import confirmation from "./sounds/confirmation.wav";
import noSignal from "./sounds/noSignal.wav";
import overshoot from "./sounds/overshoot.wav";
import pulse from "./sounds/pulse.wav";
import reached from "./sounds/reached.wav";

/** Asset modules by sound name. scripts/generateSounds.js writes the files. */
export const CLIP_FILES = { pulse, confirmation };
export const LOOP_FILES = { reached, overshoot, noSignal };
