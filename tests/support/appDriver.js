import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../frontend/App.js";
import { createTestPhone } from "./createTestPhone.js";

/** The 0.5 s moving average plus the 1 s steadiness window, with a margin. */
export const STEADY_DURATION_MS = 1700;
export const START_TIME = new Date("2026-06-10T09:20:00Z");
const RENDER_INTERVAL_MS = 100;
/** The slower source's first sample plus the filter's warm-up. */
export const FIRST_READING_MS = 400;

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.clearAllTimers());

/** Advances the fake clock in slices, so that effects run between them. */
export async function advanceTime(durationMs) {
	for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += RENDER_INTERVAL_MS) {
		const sliceMs = Math.min(RENDER_INTERVAL_MS, durationMs - elapsedMs);
		await act(() => jest.advanceTimersByTimeAsync(sliceMs));
	}
}

/** Starts the app on `phone`. `prepare` runs before the first render. */
async function startApp(phone, prepare = () => {}) {
	const services = phone.createServices();
	prepare(phone);
	render(<App services={services} />);
	await advanceTime(FIRST_READING_MS);
}

/** Starts the app on a new phone; the options are createTestPhone's, plus `prepare`. */
export async function launchApp({ prepare, ...options } = {}) {
	const phone = createTestPhone(options);
	await startApp(phone, prepare);
	return phone;
}

/** Kills the app, pending timers included, and starts it again. */
export async function relaunchApp(phone, prepare) {
	const nowMs = Date.now();
	screen.unmount();
	// Clearing the timers also rewinds the fake clock.
	jest.clearAllTimers();
	jest.setSystemTime(nowMs);
	await startApp(phone, prepare);
}

/** Presses the visible control with this accessible name; the last one if a sheet repeats it. */
export async function press(name) {
	fireEvent.press(screen.getAllByRole(/button|radio|switch|link/, { name }).at(-1));
	await advanceTime(RENDER_INTERVAL_MS);
}

export async function typeText(label, text) {
	fireEvent.changeText(screen.getByLabelText(label), text);
	await advanceTime(1);
}

/** Tilts the phone and waits until the reading is steady. */
export async function setTilt(phone, pitchDeg, rollDeg) {
	phone.tilt = { pitchDeg, rollDeg };
	await advanceTime(STEADY_DURATION_MS);
}

export async function setForeground(phone, isForeground) {
	await act(async () => phone.setForeground(isForeground));
}

/** Launches with `options` and opens the plan once the reading is steady. */
export async function launchAtPlan(options) {
	const phone = await launchApp(options);
	await press(/^(Blocks|Air cushion)$/);
	await advanceTime(STEADY_DURATION_MS);
	return phone;
}
