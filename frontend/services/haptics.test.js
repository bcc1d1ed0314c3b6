import { impactAsync } from "expo-haptics";
import { Platform, Vibration } from "react-native";
import { createHapticsService } from "./haptics.js";

jest.mock("expo-haptics", () => ({
	ImpactFeedbackStyle: { Heavy: "heavy" },
	impactAsync: jest.fn(),
}));

const haptics = createHapticsService();

beforeEach(() => {
	impactAsync.mockReset().mockResolvedValue();
	jest.spyOn(Vibration, "vibrate").mockReset();
	jest.spyOn(Vibration, "cancel").mockReset();
});

test("a pulse uses the strongest signal that fits a 100 ms interval", () => {
	haptics.playPulse();
	expect({
		impacts: impactAsync.mock.calls,
		vibrations: Vibration.vibrate.mock.calls,
	}).toEqual(
		Platform.select({
			ios: { impacts: [["heavy"]], vibrations: [] },
			android: { impacts: [], vibrations: [[45]] },
		}),
	);
});

test("the long signal is one vibration", () => {
	haptics.playLong();
	expect(Vibration.vibrate.mock.calls).toEqual([[800]]);
});

test("the warning is two vibrations in the platform's pattern format", () => {
	haptics.playWarning();
	expect(Vibration.vibrate).toHaveBeenCalledWith(
		Platform.select({ ios: [0, 600], android: [0, 300, 200, 300] }),
	);
});

test("cancel ends a running vibration", () => {
	haptics.cancel();
	expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});
