import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import {
	advanceTime,
	launchApp,
	press,
	relaunchApp,
	setTilt,
	STEADY_DURATION_MS,
} from "../support/appDriver.js";
import { fillCaravanForm, getHeading, launchWithCaravan } from "../support/flows.js";

const PAGE_WIDTH = initialWindowMetrics.frame.width;
const PAGE_TITLES = [
	"Lay it flat",
	"Calibrate once",
	"Read the block plan",
	"Drive up by ear",
];

function swipeToPage(pageIndex) {
	fireEvent.scroll(screen.getByTestId("quickstart-pager"), {
		nativeEvent: { contentOffset: { x: pageIndex * PAGE_WIDTH, y: 0 } },
	});
}

describe("pages", () => {
	test("are swiped one at a time, with their progress", async () => {
		await launchApp();

		for (const [pageIndex, title] of PAGE_TITLES.entries()) {
			swipeToPage(pageIndex);
			expect(screen.getByRole("heading")).toHaveTextContent(title);
			expect(screen.getByLabelText(`Page ${pageIndex + 1} of 4`)).toBeVisible();
		}
	});

	test("are turned by Next, which the last page lacks", async () => {
		await launchApp();
		swipeToPage(2);
		await press("Next");
		expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
			x: 3 * PAGE_WIDTH,
			animated: true,
		});

		swipeToPage(3);
		expect(screen.queryByText("Next")).toBeNull();
	});
});

describe("Create vehicle", () => {
	test("leads through the editor to Level, as does the next launch", async () => {
		const phone = await launchApp();
		await press("Create vehicle");
		await fillCaravanForm("Swift");
		await press("Save");
		expect(screen.getByRole("button", { name: "Swift, change vehicle" })).toBeVisible();

		await relaunchApp(phone);
		expect(screen.getByRole("button", { name: "Swift, change vehicle" })).toBeVisible();
	});

	test("returns to Quickstart when the editor is left", async () => {
		await launchApp();
		await press("Create vehicle");
		await press("Back");

		expect(getHeading("Lay it flat")).toBeVisible();
	});
});

describe("after Skip", () => {
	async function launchAndSkip(pitchDeg, rollDeg) {
		const phone = await launchApp();
		await press("Skip");
		await setTilt(phone, pitchDeg, rollDeg);
		return phone;
	}

	async function completeProfile() {
		await fillCaravanForm("Swift");
		await press("Save");
		await advanceTime(STEADY_DURATION_MS);
	}

	test("Level reads the phone with an unnamed profile", async () => {
		await launchAndSkip(0, 1);

		expect(screen.getByText("Your vehicle")).toBeVisible();
		expect(screen.getByText("Right low")).toBeVisible();
	});

	test("Blocks asks for the profile, then opens the plan above Level", async () => {
		await launchAndSkip(0, 1);
		await press("Blocks");
		expect(screen.getByText(/^To work out the blocks/)).toBeVisible();
		await completeProfile();
		expect(getHeading("Block plan")).toBeVisible();

		await press("Back");
		expect(screen.getByRole("button", { name: "Swift, change vehicle" })).toBeVisible();
	});

	test("a calibration survives a relaunch and passes to the first vehicle", async () => {
		const phone = await launchAndSkip(0, 1);
		await press("Calibrate");
		await press("Yes: one step");
		await press("Zero");
		await advanceTime(3 * STEADY_DURATION_MS);
		await relaunchApp(phone);
		await press("Blocks");
		await completeProfile();

		expect(screen.getByText("You are level already")).toBeVisible();
		expect(phone.readRecord("defaultCalibration")).toBeUndefined();
	});
});

test("Quickstart reopens from Settings, and Skip returns there", async () => {
	await launchWithCaravan();
	await press("Settings");
	await press("Quickstart");
	expect(getHeading("Lay it flat")).toBeVisible();

	await press("Skip");
	expect(getHeading("Settings")).toBeVisible();
});
