import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { FieldError } from "./FieldError.js";

jest.mock("./Icon.js", () => ({ Icon: () => null }));

test("an error is a live region, which TalkBack reads", () => {
	render(<FieldError message="Fill this in." />);

	expect(screen.getByRole("alert")).toHaveProp("aria-live", "polite");
});

test("an error is announced only on iOS, which has no live regions", () => {
	const announce = jest
		.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions")
		.mockClear();
	render(<FieldError message="Fill this in." />);

	expect(announce.mock.calls.map(([message]) => message)).toEqual(
		Platform.select({ ios: ["Fill this in."], android: [] }),
	);
});
