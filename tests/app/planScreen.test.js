import { screen, within } from "@testing-library/react-native";
import { advanceTime, press, setTilt } from "../support/appDriver.js";
import {
	createLeftLowTilt,
	getGuideReadout,
	launchAtGuide,
	launchAtLevel,
	moveVehicle,
	openPlan,
} from "../support/levellingDriver.js";
import { AIR_VAN, CARAVAN, MOTORHOME, RAMP } from "../support/vehicleFixtures.js";

const getWheelCard = (wheel) => within(screen.getByTestId(`wheel-${wheel}`));
const queryGuideButtons = () =>
	screen.queryAllByRole("button", { name: /^(Guide|Start)/ });

async function launchAtVehiclePlan(vehicle, tilt) {
	const phone = await launchAtLevel({ vehicle, tilt });
	await openPlan();
	return phone;
}

describe("the summary", () => {
	test.each([
		["You are level already", { pitchDeg: 0.2, rollDeg: -0.3 }],
		["Pitch too steep, choose another spot", { pitchDeg: 3, rollDeg: 0 }],
	])("%p offers no guide", async (expectedTitle, tilt) => {
		await launchAtVehiclePlan(MOTORHOME, tilt);

		expect(screen.getByText(expectedTitle)).toBeVisible();
		expect(queryGuideButtons()).toEqual([]);
	});

	test.each([
		["These blocks get you level", "Ends within 0.1°", MOTORHOME, 2.2],
		[
			"As level as your blocks allow",
			"Ends about 0.8° off level",
			{ ...MOTORHOME, blocks: [RAMP] },
			4,
		],
		["Inflating gets you level", "Ends within 0.1°", AIR_VAN, 2],
	])("%p adds %p", async (expectedTitle, expectedDetail, vehicle, rollDeg) => {
		await launchAtVehiclePlan(vehicle, { pitchDeg: 0, rollDeg });

		expect(screen.getByText(expectedTitle)).toBeVisible();
		expect(screen.getByText(expectedDetail)).toBeVisible();
	});
});

test("a stack names its top block first", async () => {
	await launchAtVehiclePlan(MOTORHOME, { pitchDeg: 0, rollDeg: -3.97 });

	expect(getWheelCard("FL").getByText("Ramp step 3 + Pad")).toBeVisible();
});

test("with no block the guide targets the lift, for a wedge", async () => {
	await launchAtVehiclePlan({ ...CARAVAN, blocks: [] }, createLeftLowTilt(55));
	expect(screen.getByText("No suitable block")).toBeVisible();

	await press("Start drive-up");
	expect(screen.getByText("Wedge or boards · 55 mm")).toBeVisible();
});

test("a motorhome drives up once, starting on the wheel with the largest lift", async () => {
	await launchAtVehiclePlan(MOTORHOME, { pitchDeg: -0.5, rollDeg: 2 });
	expect(screen.getByText("Put all blocks in place, then drive up once.")).toBeVisible();

	await press("Start drive-up");
	expect(screen.getByRole("heading", { name: "Rear right" })).toBeVisible();
	await press("Next wheel");
	expect(screen.getByRole("heading", { name: "Front right" })).toBeVisible();
});

describe("the planned reading", () => {
	test("is absent until the phone is steady", async () => {
		await launchAtLevel({ tilt: createLeftLowTilt(35) });
		await press("Blocks");

		expect(screen.getByText("Waiting for a steady reading")).toBeVisible();
		expect(queryGuideButtons()).toEqual([]);
	});

	test("follows a new steady reading", async () => {
		const phone = await launchAtVehiclePlan(CARAVAN, createLeftLowTilt(35));
		await setTilt(phone, 0, 2);

		expect(getWheelCard("R").getByLabelText("70 mm")).toBeVisible();
	});

	test("stays while the phone is picked up", async () => {
		const phone = await launchAtVehiclePlan(CARAVAN, createLeftLowTilt(35));
		for (const pitchDeg of [-5, -12, -40, -40, -40]) {
			await moveVehicle(phone, { pitchDeg, rollDeg: 3 });
			expect(getWheelCard("L").getByLabelText("35 mm")).toBeVisible();
		}

		expect(screen.getByText(/last steady reading$/)).toBeVisible();
	});

	test("is the held one while Hold is on", async () => {
		const phone = await launchAtLevel({ tilt: createLeftLowTilt(35) });
		await press("Hold");
		phone.tilt = createLeftLowTilt(70);
		await openPlan();

		expect(getWheelCard("L").getByLabelText("35 mm")).toBeVisible();
	});

	test("is frozen from the first guide until Measure again", async () => {
		const phone = await launchAtGuide({ tilt: createLeftLowTilt(60) });
		await press("Back");
		await setTilt(phone, 0, -1);
		expect(getWheelCard("L").getByLabelText("60 mm")).toBeVisible();

		await press("Measure again");
		await advanceTime(100);
		expect(getWheelCard("L").getByLabelText("35 mm")).toBeVisible();
	});

	test("stays the baseline when a guide is reopened part of the way up", async () => {
		const phone = await launchAtGuide({ tilt: createLeftLowTilt(60) });
		await press("Back");
		await setTilt(phone, 0, -1);
		await press("Guide: Left wheel");

		expect(getGuideReadout()).toHaveAccessibleName("Slowly 15 mm to go");
	});

	test("is measured again after Done", async () => {
		const phone = await launchAtGuide({ tilt: createLeftLowTilt(60) });
		await moveVehicle(phone, createLeftLowTilt(20));
		await press("Done");
		await openPlan();

		expect(getWheelCard("L").getByLabelText("20 mm")).toBeVisible();
	});
});
