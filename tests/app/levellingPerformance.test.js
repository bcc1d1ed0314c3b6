import { screen } from "@testing-library/react-native";
import { Animated } from "react-native";
import { AppText } from "../../frontend/components/AppText.js";
import { createBlockPlan } from "../../frontend/domain/blockPlan.js";
import { advanceTime, press, setTilt } from "../support/appDriver.js";
import {
	createGuideTilt,
	launchAtGuide,
	launchAtLevel,
	moveVehicle,
	openPlan,
} from "../support/levellingDriver.js";

jest.mock("../../frontend/components/AppText.js", () => ({
	AppText: jest.fn(jest.requireActual("../../frontend/components/AppText.js").AppText),
}));
jest.mock("../../frontend/domain/blockPlan.js", () => {
	const blockPlan = jest.requireActual("../../frontend/domain/blockPlan.js");
	return { ...blockPlan, createBlockPlan: jest.fn(blockPlan.createBlockPlan) };
});

const SAMPLE_INTERVAL_MS = 20;
const SLOPE_TILT = { pitchDeg: 0, rollDeg: -2 };
const startTiming = jest.spyOn(Animated, "timing");

/** The distinct texts that render during `action`, without those that hold a digit. */
async function recordRenderedLabels(action) {
	AppText.mockClear();
	await action();
	const texts = new Set(AppText.mock.calls.map(([props]) => props.children));
	return [...texts].filter((text) => !/^[−+]?[\d.]+°?$/.test(text));
}

test.each(["phone", "sensor"])(
	"levelling with the %s writes nothing to storage",
	async (source) => {
		const phone = await launchAtLevel({ source, tilt: createGuideTilt(20) });
		const setItem = jest.spyOn(phone.storage, "setItem");
		await press("Hold");
		await press("Resume");
		await openPlan();
		await press("Start drive-up");
		await setTilt(phone, 0, 0);
		await press("Done");

		expect(screen.getByTestId("level-instruction")).toHaveTextContent("Level");
		expect(setItem).not.toHaveBeenCalled();
	},
);

test("samples that do not change a figure render nothing", async () => {
	const phone = await launchAtLevel({ tilt: SLOPE_TILT });
	AppText.mockClear();
	await setTilt(phone, 0.03, -2.03);

	expect(AppText).not.toHaveBeenCalled();
});

test("a change of roll on Level renders only the roll readout", async () => {
	const phone = await launchAtLevel({ tilt: SLOPE_TILT });
	const labels = await recordRenderedLabels(() => setTilt(phone, 0, -3));

	expect(labels).toEqual(["Side to side", "Left low", "L", "R"]);
});

test("a change of height in the guide renders neither its header nor its buttons", async () => {
	const phone = await launchAtGuide();
	const labels = await recordRenderedLabels(() =>
		moveVehicle(phone, createGuideTilt(30)),
	);

	expect(labels).toContain("mm to go");
	expect(labels).not.toContain("Left wheel");
	expect(labels).not.toContain("Done");
});

test("every sample of a 50 Hz source reaches the readout", async () => {
	const phone = await launchAtLevel();
	await advanceTime(1000);
	phone.tilt = { pitchDeg: 0, rollDeg: 5 };
	const labels = new Set();
	for (let sampleIndex = 0; sampleIndex < 25; sampleIndex += 1) {
		await advanceTime(SAMPLE_INTERVAL_MS);
		labels.add(screen.getByTestId("readout-rollDeg").props["aria-label"]);
	}

	expect(labels.size).toBe(25);
});

test("the bubble moves on the native driver and completes each move in one frame", async () => {
	await launchAtLevel({ tilt: SLOPE_TILT });
	startTiming.mockClear();
	await advanceTime(SAMPLE_INTERVAL_MS);

	expect(startTiming).toHaveBeenCalledWith(
		expect.any(Animated.ValueXY),
		expect.objectContaining({ useNativeDriver: true, duration: 0 }),
	);
});

test("the bubble does not move while another screen covers Level", async () => {
	const phone = await launchAtGuide();
	startTiming.mockClear();
	await moveVehicle(phone, createGuideTilt(30));

	expect(startTiming).not.toHaveBeenCalled();
});

test("the plan is computed per steady reading, not per sample", async () => {
	const phone = await launchAtLevel({ tilt: SLOPE_TILT });
	await openPlan();
	createBlockPlan.mockClear();
	await setTilt(phone, 0, -3);

	expect(createBlockPlan).toHaveBeenCalledTimes(1);
});
