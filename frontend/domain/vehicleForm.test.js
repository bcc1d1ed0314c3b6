import {
	AIR_VAN,
	CARAVAN,
	MOTORHOME,
	RAMP,
	TWIN_AXLE_CARAVAN,
} from "../../tests/support/vehicleFixtures.js";
import { createFormatter } from "../locales/createFormatter.js";
import {
	createBlockFormSchema,
	createBlockFormValues,
	createVehicleFormSchema,
	createVehicleFormValues,
} from "./vehicleForm.js";

function createTestFormatter(units = "metric", localeTag = "en-GB") {
	return createFormatter({ t: (key) => key, localeTag, units, uses24HourClock: true });
}

function parseVehicleForm(changes, vehicle = MOTORHOME) {
	const form = { ...createVehicleFormValues(vehicle, createTestFormatter()), ...changes };
	const existingNames = ["Our Café"];
	return createVehicleFormSchema({ units: "metric", existingNames }).safeParse(form);
}

function parseBlockForm(changes) {
	const form = { ...createBlockFormValues(RAMP, createTestFormatter()), ...changes };
	return createBlockFormSchema({ units: "metric", existingLabels: ["Pad"] }).safeParse(
		form,
	);
}

function getErrorCodes({ error }) {
	const issues = error?.issues ?? [];
	return Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message]));
}

describe("vehicle form", () => {
	test.each([
		["name", "  ", "required"],
		["name", "x".repeat(41), "tooLong"],
		["name", " our  CAFÉ ", "duplicate"],
		["name", "Our Cafe\u0301", "duplicate"],
		["trackWidthMm", "", "required"],
		["trackWidthMm", "18a0", "notNumber"],
		["trackWidthMm", "1199", "outOfRange"],
		["trackWidthMm", "2801", "outOfRange"],
		["wheelbaseMm", "1499", "outOfRange"],
		["toleranceDeg", "0.09", "outOfRange"],
		["toleranceDeg", "1,1", "outOfRange"],
	])("reports %s %j as %s", (field, text, expectedCode) => {
		expect(getErrorCodes(parseVehicleForm({ [field]: text }))).toEqual({
			[field]: expectedCode,
		});
	});

	test.each([
		["name", "  Big   Blue ", "Big Blue"],
		["name", "🚐".repeat(40), "🚐".repeat(40)],
		["trackWidthMm", "1.200", 1200],
		["trackWidthMm", "2 800 mm", 2800],
		["toleranceDeg", "0,1°", 0.1],
		["toleranceDeg", "1", 1],
	])("accepts %s %j", (field, text, expectedValue) => {
		expect(parseVehicleForm({ [field]: text }).data[field]).toBe(expectedValue);
	});

	test("reports every invalid field at once", () => {
		expect(getErrorCodes(parseVehicleForm({ name: "", wheelbaseMm: "x" }))).toEqual({
			name: "required",
			wheelbaseMm: "notNumber",
		});
	});

	test("ignores invalid text in hidden fields", () => {
		const { data } = parseVehicleForm({ wheelbaseMm: "x", maxAirLiftMm: "x" }, CARAVAN);

		expect(data).toMatchObject({ wheelbaseMm: null, maxAirLiftMm: 100 });
	});

	test("keeps a valid air lift while it is hidden", () => {
		expect(parseVehicleForm({ maxAirLiftMm: "180" }).data.maxAirLiftMm).toBe(180);
	});

	test("gives a caravan that becomes a van two axles and no jockey wheel", () => {
		const { data } = parseVehicleForm({ type: "van", wheelbaseMm: "3000" }, CARAVAN);

		expect(data).toMatchObject({ axles: 2, jockeyDistanceMm: null });
	});
});

describe("block form", () => {
	test("sorts the steps and drops empty and repeated ones", () => {
		const { data } = parseBlockForm({ stepsMm: ["100", "", "40", " ", "70", "40"] });

		expect(data.stepsMm).toEqual([40, 70, 100]);
	});

	test.each([
		[{ label: "pad " }, { label: "duplicate" }],
		[{ label: "x".repeat(31) }, { label: "tooLong" }],
		[{ quantity: "0" }, { quantity: "outOfRange" }],
		[{ quantity: "21" }, { quantity: "outOfRange" }],
		[{ quantity: "1.5" }, { quantity: "notInteger" }],
		[{ stepsMm: ["", ""] }, { "stepsMm.0": "required" }],
		[
			{ stepsMm: ["9", "", "201"] },
			{ "stepsMm.0": "outOfRange", "stepsMm.2": "outOfRange" },
		],
	])("reports %j as %j", (changes, expectedCodes) => {
		expect(getErrorCodes(parseBlockForm(changes))).toEqual(expectedCodes);
	});
});

describe.each([
	["metric", "en-GB"],
	["metric", "de-DE"],
	["imperial", "en-US"],
	["imperial", "fr-FR"],
])("an untouched %s form in %s", (units, localeTag) => {
	const formatter = createTestFormatter(units, localeTag);

	test.each([CARAVAN, TWIN_AXLE_CARAVAN, MOTORHOME, AIR_VAN])(
		"keeps $name",
		(vehicle) => {
			const schema = createVehicleFormSchema({ units, existingNames: [] });
			const fields = schema.parse(createVehicleFormValues(vehicle, formatter));

			expect({ ...vehicle, ...fields }).toEqual(vehicle);
		},
	);

	test("keeps every step height from 10 to 200 mm", () => {
		const schema = createBlockFormSchema({ units, existingLabels: [] });
		for (let stepMm = 10; stepMm <= 200; stepMm += 1) {
			const form = createBlockFormValues({ ...RAMP, stepsMm: [stepMm] }, formatter);

			expect(schema.parse(form).stepsMm).toEqual([stepMm]);
		}
	});
});
