import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createKeepAwakeService } from "./keepAwake.js";

jest.mock("expo-keep-awake", () => ({
	activateKeepAwakeAsync: jest.fn(),
	deactivateKeepAwake: jest.fn(),
}));

describe.each([
	["activate", activateKeepAwakeAsync],
	["deactivate", deactivateKeepAwake],
])("%s", (method, nativeFunction) => {
	test("passes the tag", async () => {
		nativeFunction.mockResolvedValue();
		await createKeepAwakeService()[method]("level");
		expect(nativeFunction).toHaveBeenCalledWith("level");
	});

	test("resolves when the native call rejects", async () => {
		nativeFunction.mockRejectedValue(new Error("The activity is no longer available"));
		await expect(createKeepAwakeService()[method]("level")).resolves.toBeUndefined();
	});
});
