import { chromium } from "playwright-core";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const OFFLINE_FLAGS = [
	"--disable-gpu",
	"--disable-quic",
	"--no-first-run",
	"--disable-background-networking",
	"--disable-component-update",
	"--disable-sync",
];

function findExecutablePath() {
	const executablePath =
		process.env.CHROMIUM_PATH ||
		EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (executablePath) return executablePath;
	throw new Error(
		`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
	);
}

/** Launches headless Chromium with an empty profile and returns Playwright's Browser. */
export function launchChromium() {
	return chromium.launch({ executablePath: findExecutablePath(), args: OFFLINE_FLAGS });
}
