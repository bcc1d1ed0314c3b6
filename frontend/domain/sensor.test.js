import {
	getSignalStrength,
	isBatteryLow,
	isBluetoothBlocked,
	sensorListSchema,
} from "./sensor.js";

test.each([
	[0, true],
	[15, true],
	[16, false],
	[null, false],
])("isBatteryLow(%p) is %p", (batteryPct, isExpected) => {
	expect(isBatteryLow(batteryPct)).toBe(isExpected);
});

test.each([
	[-65, "strong"],
	[-66, "fair"],
	[-80, "fair"],
	[-81, "weak"],
])("getSignalStrength(%p) is %s", (rssi, expectedStrength) => {
	expect(getSignalStrength(rssi)).toBe(expectedStrength);
});

test.each([
	["ready", false],
	["unknown", false],
	["poweredOff", true],
	["unauthorized", true],
])("isBluetoothBlocked(%s) is %p", (availability, isExpected) => {
	expect(isBluetoothBlocked(availability)).toBe(isExpected);
});

test.each([
	[{}, true],
	[{ id: "" }, false],
	[{ lastConnectedAt: "yesterday" }, false],
])("sensorListSchema with the changes %j succeeds: %p", (changes, isExpected) => {
	const sensor = {
		id: "A1",
		name: "",
		lastConnectedAt: "2026-06-01T09:00:00.000Z",
		isLastUsed: true,
	};

	expect(sensorListSchema.safeParse([{ ...sensor, ...changes }]).success).toBe(
		isExpected,
	);
});
