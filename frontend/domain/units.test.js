import { MM_PER_INCH, parseDecimal, parseLengthMm } from "./units.js";

function createCases(textsByExpectedValue) {
	return textsByExpectedValue.flatMap(([expected, texts]) =>
		texts.map((text) => [text, expected]),
	);
}

describe("parseLengthMm", () => {
	test.each(
		createCases([
			[1810, ["1810", " 1810 ", "01810", "1810.", "1.810", "1,810", "1'810", "1’810"]],
			[1810, ["1 810", "1\u00a0810", "1\u202f810", "1\u2009810", "\u200e1810"]],
			[1810, ["1810,4", "1.810,4", "1,810.4", "1 810,4", "１８１０", "１，８１０ｍｍ"]],
			[45, ["44.5", "44,50"]],
			[0, ["0", "0.400"]],
		]),
	)("reads metric %j as %i mm", (text, expectedMm) => {
		expect(parseLengthMm(text, "metric")).toBe(expectedMm);
	});

	test.each(
		createCases([
			[2000, ["78.75", "78,75", "78.750", "78,750"]],
			[
				2000,
				["78 3/4", "78-3/4", "78 - 3 / 4", "78–3/4", "78 3⁄4", "78¾", "78 ¾", "78-¾"],
			],
			[19, ["3/4", "¾", ".75"]],
			[64, ["2.5", "2½"]],
		]),
	)("reads imperial %j as %i mm", (text, expectedMm) => {
		expect(parseLengthMm(text, "imperial")).toBe(expectedMm);
	});

	describe.each(["metric", "imperial"])("with units=%s", (units) => {
		test.each(
			createCases([
				[1810, ["1810mm", "1 810 mm", "1.810 MM", "1810 мм", "181 cm", "181,0 см"]],
				[1810, ["1,81 m", "1.810 m", "1,810m", "1,81 м"]],
				[
					2000,
					[
						"78.75 in",
						"78.75in.",
						"78¾ inches",
						'78 3/4"',
						"78.75”",
						"78.75″",
						"78.75''",
					],
				],
			]),
		)("applies the explicit unit of %j", (text, expectedMm) => {
			expect(parseLengthMm(text, units)).toBe(expectedMm);
		});

		test.each([
			...["", " ", ".", "mm", null, undefined],
			...[
				"18a0",
				"1e3",
				"0x10",
				"18²",
				"1810 km",
				"1810 mm mm",
				"1810 constructor",
				"Infinity",
			],
			...["-1810", "−1810", "-3/4", "-¾", "1800-1810"],
			...["18 10", "1 81", "1.8.1", "1,81,0", "1.810.5", "1..8", "1.810 cm"],
			...["783/4", "78 3/0", "0/0", "78.5 1/2", "78 3/", "1/2/3", "6'", "5'10\""],
			"9".repeat(30),
		])("rejects %j", (text) => {
			expect(parseLengthMm(text, units)).toBeNull();
		});
	});

	test("rejects a fraction that would count as millimetres", () => {
		expect(parseLengthMm("78 3/4", "metric")).toBeNull();
	});

	test("rejects over-long text", () => {
		expect(parseLengthMm(`${"0".repeat(100_000)}1`, "metric")).toBeNull();
	});

	test.each([".", ","])(
		"restores 10–8,000 mm from inches with 2 decimals after %j",
		(separator) => {
			const lengthsMm = Array.from({ length: 7991 }, (_, index) => index + 10);
			const parsedMm = lengthsMm
				.map((lengthMm) => String(Number((lengthMm / MM_PER_INCH).toFixed(2))))
				.map((text) => parseLengthMm(text.replace(".", separator), "imperial"));
			expect(parsedMm).toEqual(lengthsMm);
		},
	);
});

describe("parseDecimal", () => {
	test.each(
		createCases([
			[
				0.3,
				["0.3", "0,3", "0.3°", " 0,3\u00a0° ", "0,3º", ",3", "+0.3", "0,300", "０．３"],
			],
			[-0.3, ["-0.3", "−0,3°"]],
			[0, ["0", "-0"]],
			[1, ["1", "1.", "1,0"]],
			[1810.5, ["1.810,5", "1,810.5", "1 810,5"]],
		]),
	)("reads %j as %f", (text, expected) => {
		expect(parseDecimal(text)).toBe(expected);
	});

	test.each([
		"",
		"°",
		"-",
		".",
		"0.3x",
		"18a0",
		"0 3",
		"0.3.1",
		"--1",
		"1e3",
		"0.3 mm",
		"1.810",
		null,
	])("rejects %j", (text) => {
		expect(parseDecimal(text)).toBeNull();
	});
});
