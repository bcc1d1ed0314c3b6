import { press } from "../support/appDriver.js";
import { createGuideTilt, launchAtLevel, openPlan } from "../support/levellingDriver.js";

/** Launches at Level and returns the set of active keep-awake tags. */
async function launchWithTagTracking() {
	const activeTags = new Set();
	await launchAtLevel({
		tilt: createGuideTilt(20),
		prepare({ keepAwake }) {
			keepAwake.activate.mockImplementation((tag) => activeTags.add(tag));
			keepAwake.deactivate.mockImplementation((tag) => activeTags.delete(tag));
		},
	});
	return activeTags;
}

test("the display stays on through Level, the plan and the guide", async () => {
	const activeTags = await launchWithTagTracking();
	expect(activeTags.size).toBe(1);
	await openPlan();
	expect(activeTags.size).toBe(1);
	await press("Start drive-up");
	expect(activeTags.size).toBe(1);
	await press("Done");
	expect(activeTags.size).toBe(1);
});

test("the display may sleep while another screen covers Level", async () => {
	const activeTags = await launchWithTagTracking();
	await press("Settings");
	expect(activeTags.size).toBe(0);
	await press("Back");
	expect(activeTags.size).toBe(1);
});
