import { fireEvent, screen } from "@testing-library/react-native";
import { launchApp, press, relaunchApp } from "../support/appDriver.js";
import { fillCaravanForm, getHeading, openVehicles } from "../support/flows.js";
import {
	AIR_VAN,
	CARAVAN,
	createRecords,
	MOTORHOME,
} from "../support/vehicleFixtures.js";

async function launchAtVehicles(vehicles) {
	const phone = await launchApp({ records: createRecords(vehicles) });
	await openVehicles();
	return phone;
}

async function removeVehicleFromList({ name }) {
	await press(`Options for ${name}`);
	await press("Delete");
	await press("Delete");
}

function getActiveCard() {
	return screen.getByRole("radio", { checked: true });
}

test("each card gives the name, type and equipment, and one is marked active", async () => {
	await launchAtVehicles([CARAVAN, MOTORHOME, AIR_VAN]);

	expect(
		screen.getAllByRole("radio").map((card) => card.props.accessibilityLabel),
	).toEqual([
		"Family caravan, Caravan · 1 axle, 2 blocks",
		"Ducato, Motorhome, 6 blocks",
		"Weekend van, Van, Air cushion",
	]);
	expect(getActiveCard()).toHaveTextContent(/Family caravan.*Active/);
});

test("a tap activates a vehicle, also after a relaunch", async () => {
	const phone = await launchAtVehicles([CARAVAN, MOTORHOME]);
	await press(/^Ducato, Motorhome/);
	expect(getActiveCard()).toHaveTextContent(/Ducato/);

	await relaunchApp(phone);
	expect(screen.getByRole("button", { name: "Ducato, change vehicle" })).toBeVisible();
});

test("a long press offers Edit and Delete", async () => {
	await launchAtVehicles([CARAVAN, MOTORHOME]);
	fireEvent(screen.getByRole("radio", { name: /^Ducato/ }), "longPress");
	expect(screen.getByRole("button", { name: "Delete" })).toBeVisible();

	await press("Edit");
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ducato");
});

test("a new vehicle is active and does not inherit another's calibration", async () => {
	await launchAtVehicles([CARAVAN]);
	await press("Create vehicle");
	await fillCaravanForm("Swift");
	await press("Save");
	expect(getActiveCard()).toHaveTextContent(/Swift/);

	await press("Back");
	expect(screen.getByText("Not calibrated")).toBeVisible();
});

test("a 51st vehicle is refused before the editor opens", async () => {
	await launchAtVehicles(
		Array.from({ length: 50 }, (_, index) => ({
			...CARAVAN,
			id: `${index}`,
			name: `No. ${index}`,
		})),
	);
	await press("Create vehicle");

	expect(screen.getByText(/^The list is full \(limit: 50\)/)).toBeVisible();
	expect(getHeading("Vehicles")).toBeVisible();
});

describe("deleting", () => {
	test("asks first, with the name verbatim, and Cancel keeps the vehicle", async () => {
		const name = "$t(common.save) {{name}} & <b>";
		await launchAtVehicles([{ ...CARAVAN, name }]);
		await press(`Options for ${name}`);
		await press("Delete");
		expect(getHeading(`Delete ${name}?`)).toBeVisible();

		await press("Cancel");
		expect(screen.getByText(name)).toBeVisible();
	});

	test("another vehicle keeps the active one", async () => {
		const phone = await launchAtVehicles([CARAVAN, MOTORHOME, AIR_VAN]);
		await press(/^Weekend van, Van/);
		await removeVehicleFromList(MOTORHOME);

		expect(getActiveCard()).toHaveTextContent(/Weekend van/);
		expect(phone.readRecord("vehicle/motorhome")).toBeUndefined();
	});

	test("the active vehicle activates another", async () => {
		await launchAtVehicles([CARAVAN, MOTORHOME]);
		await removeVehicleFromList(CARAVAN);

		expect(getActiveCard()).toHaveTextContent(/Ducato/);
	});

	test("the last vehicle leads to the empty state", async () => {
		const phone = await launchAtVehicles([CARAVAN]);
		await removeVehicleFromList(CARAVAN);

		expect(screen.getByText("No vehicles yet")).toBeVisible();
		expect(phone.readRecord("settings").activeVehicleId).toBeNull();
	});
});
