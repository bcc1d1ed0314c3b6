import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, ScrollView, TextInput } from "react-native";
import { MeasurementDrawing } from "../../frontend/components/drawings/MeasurementDrawing.js";
import { FormField } from "../../frontend/components/editor/FormField.js";
import { advanceTime, launchApp, press, typeText } from "../support/appDriver.js";
import {
	fillCaravanForm,
	getHeading,
	openEditor,
	openVehicles,
} from "../support/flows.js";
import { CARAVAN, createRecords, MOTORHOME, RAMP } from "../support/vehicleFixtures.js";

async function launchAtEditor(vehicle = CARAVAN, settings = {}) {
	const phone = await launchApp({
		records: createRecords([vehicle, MOTORHOME], settings),
	});
	await openEditor(vehicle);
	return phone;
}

function getInputs() {
	return screen.UNSAFE_getAllByType(TextInput);
}

function getFieldError(label) {
	const fields = screen.UNSAFE_getAllByType(FormField);
	return within(fields.find(({ props }) => props.label === label)).queryByRole("alert");
}

/** Reports the input named `label` at `offsetY`, as the native layout would. */
function stubInputOffset(label, offsetY) {
	const { instance } = getInputs().find(({ props }) => props["aria-label"] === label);
	instance.measureLayout = (_, onSuccess) => onSuccess(0, offsetY);
	return instance;
}

afterEach(() => jest.restoreAllMocks());

test.each([
	[[], ["Jockey wheel distance"]],
	[["2 axles"], ["Axle spacing", "Jockey wheel distance"]],
	[["Motorhome"], ["Wheelbase"]],
	[
		["Van", "Air cushion"],
		["Wheelbase", "Maximum air lift"],
	],
])(
	"choosing %j shows the track and %j, each with a drawing",
	async (choices, expectedLabels) => {
		await launchAtEditor();
		for (const choice of choices) await press(choice);

		expect(getInputs().map(({ props }) => props["aria-label"])).toEqual([
			"Name",
			"Track width",
			...expectedLabels,
			"Tolerance",
		]);
		expect(screen.UNSAFE_getAllByType(MeasurementDrawing)).toHaveLength(
			expectedLabels.length + 1,
		);
	},
);

describe("Save", () => {
	test("stores the edited fields and keeps the others", async () => {
		const phone = await launchAtEditor();
		await typeText("Track width", "1 810 mm");
		await typeText("Tolerance", "0,5");
		await press("Save");

		expect(phone.readRecord("vehicle/caravan")).toEqual({
			...CARAVAN,
			trackWidthMm: 1810,
			toleranceDeg: 0.5,
			updatedAt: expect.stringMatching(/^2026-06-10/),
		});
		expect(getHeading("Vehicles")).toBeVisible();
	});

	test("keeps every millimetre of an untouched imperial form", async () => {
		const vehicle = { ...CARAVAN, blocks: [{ ...RAMP, stepsMm: [44, 78, 112] }] };
		const phone = await launchAtEditor(vehicle, { units: "imperial" });
		await press(/^Ramp × 2/);
		await press("Done");
		await press("Save");

		expect(phone.readRecord("vehicle/caravan")).toEqual({
			...vehicle,
			updatedAt: expect.stringMatching(/^2026-06-10/),
		});
	});

	test("creates one vehicle on a double tap", async () => {
		await launchApp({ records: createRecords([]) });
		await openVehicles();
		await press("Create vehicle");
		await fillCaravanForm("Swift");
		fireEvent.press(screen.getByRole("button", { name: "Save" }));
		await press("Save");

		expect(screen.getAllByText("Swift")).toHaveLength(1);
	});
});

describe("errors", () => {
	test.each([
		["metric", "Name", " ducato ", "This name is already in use."],
		["metric", "Track width", "18a0", "Enter a number, for example 1,200 mm."],
		["metric", "Tolerance", "2", "Must be 0.1° to 1.0°."],
		["imperial", "Track width", "2000", "Must be 47.24 in to 110.24 in."],
	])("in %s, %s %j is refused beside its field", async (units, label, text, message) => {
		const phone = await launchAtEditor(CARAVAN, { units });
		await typeText(label, text);
		await press("Save");

		expect(getFieldError(label)).toHaveTextContent(message, { exact: false });
		expect(phone.readRecord("vehicle/caravan")).toEqual(CARAVAN);
	});

	test("go when the text is corrected", async () => {
		await launchAtEditor();
		await typeText("Track width", "");
		await press("Save");
		await typeText("Track width", "1900");

		expect(getFieldError("Track width")).toBeNull();
	});

	test("follow a change of type, which changes the limits", async () => {
		await launchAtEditor();
		await press("Van");
		await typeText("Wheelbase", "800");
		await press("Save");
		expect(getFieldError("Wheelbase")).toBeVisible();

		await press("Caravan");
		await press("2 axles");
		expect(getFieldError("Axle spacing")).toBeNull();
	});
});

describe("scrolling", () => {
	beforeEach(() => ScrollView.prototype.scrollTo.mockClear());

	test("Save reveals the first invalid field", async () => {
		await launchAtEditor();
		await typeText("Tolerance", "");
		await typeText("Track width", "");
		stubInputOffset("Track width", 372);
		stubInputOffset("Tolerance", 972);
		await press("Save");

		expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([
			[{ y: 300, animated: true }],
		]);
	});

	test("the keyboard's opening reveals the focused field", async () => {
		await launchAtEditor();
		const input = stubInputOffset("Tolerance", 972);
		jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input);
		act(() =>
			DeviceEventEmitter.emit("keyboardDidShow", {
				endCoordinates: { screenY: 500, height: 300 },
			}),
		);
		await advanceTime(100);

		expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
			y: 900,
			animated: true,
		});
	});
});

describe("leaving", () => {
	test("an untouched form does not ask", async () => {
		await launchAtEditor();
		await press("Back");

		expect(getHeading("Vehicles")).toBeVisible();
	});

	test("a changed form asks, and Cancel keeps the text", async () => {
		await launchAtEditor();
		await typeText("Name", "Swift");
		await press("Back");
		expect(getHeading("Discard your changes?")).toBeVisible();

		await press("Cancel");
		expect(screen.getByLabelText("Name")).toHaveDisplayValue("Swift");
	});

	test("through Discard saves nothing", async () => {
		const phone = await launchAtEditor();
		await press("Air cushion");
		await press("Back");
		await press("Discard");

		expect(getHeading("Vehicles")).toBeVisible();
		expect(phone.readRecord("vehicle/caravan")).toEqual(CARAVAN);
	});

	test("for the manual keeps the text", async () => {
		await launchAtEditor();
		await typeText("Name", "Swift");
		await press("Help");
		await press("Back");

		expect(screen.getByLabelText("Name")).toHaveDisplayValue("Swift");
	});
});
