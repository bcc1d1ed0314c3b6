import { screen, within } from "@testing-library/react-native";
import { press } from "../support/appDriver.js";
import {
	createLeftLowTilt,
	getGuideReadout,
	launchAtLevel,
	moveVehicle,
	openPlan,
} from "../support/levellingDriver.js";
import { TWIN_AXLE_CARAVAN } from "../support/vehicleFixtures.js";

const PHONE_NOTICE = /^The phone must lie in the caravan/;
const STEP_TITLES = [
	"Side to side",
	"Chock and unhitch",
	"Jockey wheel",
	"Corner steadies",
];

async function launchAtCaravanPlan(options) {
	const phone = await launchAtLevel({ tilt: createLeftLowTilt(70, 1), ...options });
	await openPlan();
	return phone;
}

test("the steps are side to side, chock and unhitch, jockey wheel, steadies", async () => {
	await launchAtCaravanPlan();

	const titles = screen.getAllByText(new RegExp(`^(${STEP_TITLES.join("|")})$`));
	expect(titles.map((title) => title.props.children)).toEqual(STEP_TITLES);
});

test("on the phone sensor the plan says that the phone must lie in the caravan", async () => {
	await launchAtCaravanPlan();

	expect(screen.getByText(PHONE_NOTICE)).toBeVisible();
});

test("on the Bluetooth sensor the plan does not mention the phone", async () => {
	await launchAtCaravanPlan({ source: "sensor" });

	expect(screen.getByText("This levels you from side to side")).toBeVisible();
	expect(screen.queryByText(PHONE_NOTICE)).toBeNull();
});

test("a twin axle gets the same step under both wheels of the low side", async () => {
	await launchAtCaravanPlan({ vehicle: TWIN_AXLE_CARAVAN });

	const expectedTexts = {
		FL: "Ramp step 2",
		RL: "Ramp step 2",
		FR: "No block",
		RR: "No block",
	};
	for (const [wheel, text] of Object.entries(expectedTexts)) {
		expect(within(screen.getByTestId(`wheel-${wheel}`)).getByText(text)).toBeVisible();
	}
});

test.each([
	[1, "Wind the front up by about 61 mm.", "Wind up 61 mm to go"],
	[-1, "Wind the front down by about 61 mm.", "Wind down 61 mm to go"],
])("a pitch of %p° alone reads %p", async (pitchDeg, expectedStep, expectedReadout) => {
	await launchAtCaravanPlan({ tilt: { pitchDeg, rollDeg: 0 } });
	expect(screen.getByText(expectedStep)).toBeVisible();

	await press("Set the jockey wheel");
	expect(getGuideReadout()).toHaveAccessibleName(expectedReadout);
});

test("winding past level reverses the instruction and is no overshoot", async () => {
	const phone = await launchAtCaravanPlan();
	await press("Guide: Jockey wheel");
	await moveVehicle(phone, { pitchDeg: -0.5, rollDeg: 0 });

	expect(getGuideReadout()).toHaveAccessibleName("Wind down 31 mm to go");
	expect(phone.audio.loop).toBeNull();
});

test("a caravan is guided onto its ramp, then by its jockey wheel, to level", async () => {
	const phone = await launchAtCaravanPlan();
	await press("Start drive-up");
	await moveVehicle(phone, createLeftLowTilt(0, 1));
	expect(phone.audio.loop).toBe("reached");

	await press("Next wheel");
	expect(screen.getByText("Chock and unhitch first")).toBeVisible();
	expect(screen.queryByRole("button", { name: "Next wheel" })).toBeNull();
	expect(phone.audio.loop).toBeNull();

	await moveVehicle(phone, createLeftLowTilt(0, 0));
	expect(phone.audio.loop).toBe("reached");
	await press("Done");
	expect(screen.getByTestId("level-instruction")).toHaveTextContent("Level");
});
