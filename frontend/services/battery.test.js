import { getBatteryLevelAsync } from "expo-battery";
import { createBatteryService } from "./battery.js";

jest.mock("expo-battery", () => ({ getBatteryLevelAsync: jest.fn() }));

async function collectValues(durationMs) {
	const values = [];
	createBatteryService().subscribe((batteryPct) => values.push(batteryPct));
	await jest.advanceTimersByTimeAsync(durationMs);
	return values;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
	[0.5699999928474426, 57],
	[0, 0],
	[-1, null],
])("reports the level %d as %s", async (level, expectedPct) => {
	getBatteryLevelAsync.mockResolvedValue(level);
	expect(await collectValues(0)).toEqual([expectedPct]);
});

test("reports a failed read as null and polls again after a minute", async () => {
	getBatteryLevelAsync
		.mockRejectedValueOnce(new Error("Context lost"))
		.mockResolvedValue(0.4);
	expect(await collectValues(60_000)).toEqual([null, 40]);
});

test("unsubscribing discards a pending read and ends the polling", async () => {
	getBatteryLevelAsync.mockReset().mockResolvedValue(0.4);
	const listener = jest.fn();
	createBatteryService().subscribe(listener)();
	await jest.advanceTimersByTimeAsync(120_000);
	expect(listener).not.toHaveBeenCalled();
	expect(getBatteryLevelAsync).toHaveBeenCalledTimes(1);
});
