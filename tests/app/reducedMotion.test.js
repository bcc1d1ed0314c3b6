import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Modal, ScrollView } from "react-native";
import { ScreenStackItem } from "react-native-screens";
import { launchApp, press } from "../support/appDriver.js";
import { launchWithCaravan } from "../support/flows.js";

function getTransition() {
	return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.stackAnimation;
}

describe.each([
	{ isReduced: true, transition: "none", sheetAnimation: "none" },
	{ isReduced: false, transition: "default", sheetAnimation: "fade" },
])("with reduced motion $isReduced", ({ isReduced, transition, sheetAnimation }) => {
	beforeEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced));

	test(`the screen transition is ${transition}`, async () => {
		await launchWithCaravan();
		await press("Settings");

		expect(getTransition()).toBe(transition);
	});

	test(`the sheet animation is ${sheetAnimation}`, async () => {
		await launchWithCaravan();
		await press("Settings");
		await press("Units, Metric");

		expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(sheetAnimation);
	});

	test(`Quickstart scrolls with animated ${!isReduced}`, async () => {
		await launchApp();
		await press("Next");

		expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
			expect.objectContaining({ animated: !isReduced }),
		);
	});
});

test("a change of the system setting applies without a relaunch", async () => {
	AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
	await launchWithCaravan();
	const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
		([eventName]) => eventName === "reduceMotionChanged",
	);
	act(() => listener(true));

	expect(getTransition()).toBe("none");
});
