import { screen } from "@testing-library/react-native";
import { launchApp, press, typeText } from "../support/appDriver.js";
import { getHeading, openEditor } from "../support/flows.js";
import { CARAVAN, createRecords, PAD, RAMP } from "../support/vehicleFixtures.js";

async function launchWithBlocks(blocks) {
	const phone = await launchApp({ records: createRecords([{ ...CARAVAN, blocks }]) });
	await openEditor(CARAVAN);
	return phone;
}

async function saveAndReadBlocks(phone) {
	await press("Save");
	return phone.readRecord("vehicle/caravan").blocks;
}

async function openCustomForm() {
	await press("Add block");
	await press("Enter my own");
}

describe("presets", () => {
	test("are added by one tap, under a note to check them", async () => {
		const phone = await launchWithBlocks([]);
		await press("Add block");
		expect(screen.getByText(/check its heights with a tape/)).toBeVisible();
		await press(/^Thule/);
		await press("Add block");
		await press(/^Flat pad/);

		expect(await saveAndReadBlocks(phone)).toMatchObject([
			{ label: "Thule", stepsMm: [44, 78, 112], quantity: 2, isStackable: false },
			{ label: "Flat pad", stepsMm: [25], quantity: 4, isStackable: true },
		]);
	});

	test("are editable once added", async () => {
		const phone = await launchWithBlocks([]);
		await press("Add block");
		await press(/^Froli/);
		await press(/^Froli/);
		await typeText("Step 1", "43");
		await press("Done");

		expect(await saveAndReadBlocks(phone)).toMatchObject([{ stepsMm: [43, 75, 105] }]);
	});

	test("are not offered when the label is in use in another case", async () => {
		await launchWithBlocks([{ ...RAMP, label: "THULE" }]);
		await press("Add block");

		expect(screen.getByText("Froli × 2")).toBeVisible();
		expect(screen.queryByText("Thule × 2")).toBeNull();
	});
});

test("a custom block is stored with its steps sorted", async () => {
	const phone = await launchWithBlocks([]);
	await openCustomForm();
	await typeText("Block name", "Plank");
	await typeText("How many you have", "3");
	await typeText("Step 1", "60");
	await typeText("Step 3", "30");
	await press(/^Stackable/);
	await press("Done");

	expect(await saveAndReadBlocks(phone)).toEqual([
		{
			id: expect.any(String),
			label: "Plank",
			quantity: 3,
			stepsMm: [30, 60],
			isStackable: false,
		},
	]);
});

test("an invalid block keeps the sheet open with its errors", async () => {
	await launchWithBlocks([RAMP]);
	await openCustomForm();
	await typeText("Block name", "ramp");
	await typeText("Step 2", "250");
	await press("Done");

	expect(screen.getByText("This name is already in use.")).toBeVisible();
	expect(screen.getByText("Must be 10 mm to 200 mm.")).toBeVisible();
});

test("the missing-step error goes when any step is filled in", async () => {
	await launchWithBlocks([]);
	await openCustomForm();
	await typeText("Block name", "Plank");
	await press("Done");
	expect(screen.getByText("Fill this in.")).toBeVisible();

	await typeText("Step 2", "30");
	expect(screen.queryByText("Fill this in.")).toBeNull();
});

test("editing a block keeps its id and index", async () => {
	const phone = await launchWithBlocks([RAMP, PAD]);
	await press(/^Ramp × 2/);
	await typeText("Step 3", "");
	await press("Done");

	expect(await saveAndReadBlocks(phone)).toEqual([{ ...RAMP, stepsMm: [40, 70] }, PAD]);
});

test.each([
	["one of two blocks", [RAMP, PAD], [PAD]],
	["the only block", [RAMP], []],
])("Delete removes %s", async (_, blocks, expectedBlocks) => {
	const phone = await launchWithBlocks(blocks);
	await press(/^Ramp × 2/);
	await press("Delete");

	expect(await saveAndReadBlocks(phone)).toEqual(expectedBlocks);
});

test("deleting the only block counts as an unsaved change", async () => {
	await launchWithBlocks([RAMP]);
	await press(/^Ramp × 2/);
	await press("Delete");
	await press("Back");

	expect(getHeading("Discard your changes?")).toBeVisible();
});

describe("closing a changed sheet", () => {
	async function changeStepAndClose() {
		await launchWithBlocks([RAMP]);
		await press(/^Ramp × 2/);
		await typeText("Step 1", "45");
		await press("Close");
	}

	test("asks, and Cancel keeps the text", async () => {
		await changeStepAndClose();
		await press("Cancel");

		expect(screen.getByLabelText("Step 1")).toHaveDisplayValue("45");
	});

	test("through Discard keeps the block as it was", async () => {
		await changeStepAndClose();
		await press("Discard");

		expect(screen.getByText("40 · 70 · 100 mm")).toBeVisible();
	});
});

test("air mode hides the blocks but keeps them", async () => {
	const phone = await launchWithBlocks([RAMP]);
	await press("Air cushion");

	expect(screen.queryByText("Add block")).toBeNull();
	expect(await saveAndReadBlocks(phone)).toEqual([RAMP]);
});

test("a ninth block type cannot be added", async () => {
	await launchWithBlocks(
		Array.from({ length: 8 }, (_, index) => ({
			...PAD,
			id: `${index}`,
			label: `Pad ${index}`,
		})),
	);

	expect(screen.getByText("The list is full (limit: 8).")).toBeVisible();
	expect(screen.queryByText("Add block")).toBeNull();
});
