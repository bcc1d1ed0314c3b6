import { createHours } from "../../tests/support/weatherFixtures.js";
import { CHART_BANDS, createForecastLayout } from "./forecastLayout.js";

function createLayout(field, values, width = 300) {
	return createForecastLayout(
		createHours(values.map((value) => ({ [field]: value }))),
		width,
	);
}

test("each hour is centred in a column of equal width", () => {
	const { columns } = createLayout("tempC", [1, 2, 3]);

	expect(columns.map((column) => column.x)).toEqual([50, 150, 250]);
});

describe("temperature curve", () => {
	test("spans its band from the coldest to the warmest hour", () => {
		const { columns } = createLayout("tempC", [-5, 20]);

		expect(columns.map((column) => column.tempY)).toEqual([
			CHART_BANDS.curveBottom,
			CHART_BANDS.curveTop,
		]);
	});

	test("is centred when the temperature is constant", () => {
		const { columns } = createLayout("tempC", [14, 14]);

		expect(columns[0].tempY).toBe((CHART_BANDS.curveTop + CHART_BANDS.curveBottom) / 2);
	});

	test("has a gap at a null value", () => {
		const { curvePath, columns } = createLayout("tempC", [10, 11, null, 12, 13]);

		expect(curvePath.match(/M/g)).toHaveLength(2);
		expect(columns[2].tempY).toBeNull();
	});

	test("is empty when every value is null", () => {
		expect(createLayout("tempC", [null, null])).toMatchObject({
			curvePath: "",
			areaPath: "",
			temperatureMarks: [],
		});
	});

	test.each([
		["the warmest, coldest and first hours", 300, [20, 5, 10]],
		["only hours whose labels do not collide", 60, [20, 10]],
	])("marks %s", (_, width, expectedTempsC) => {
		const { temperatureMarks } = createLayout("tempC", [10, 5, 20], width);

		expect(temperatureMarks.map((column) => column.tempC)).toEqual(expectedTempsC);
	});
});

describe("rain bars", () => {
	const fullHeight = CHART_BANDS.baseline - CHART_BANDS.rainTop;

	test("exist only for wet hours, and the wettest fills the band", () => {
		const { wetColumns, wettestColumn } = createLayout("precipMm", [0, null, 1, 8]);

		expect(wetColumns.map((column) => column.precipMm)).toEqual([1, 8]);
		expect(wettestColumn).toMatchObject({ precipMm: 8, barHeight: fullHeight });
	});

	test("stay short for light rain", () => {
		const { wettestColumn } = createLayout("precipMm", [0, 0.1]);

		expect(wettestColumn.barHeight).toBeLessThan(fullHeight / 4);
	});
});

test("consecutive night hours form one span, and a null isDay is not night", () => {
	const { nightSpans } = createLayout("isDay", [false, false, true, null, false, true]);

	expect(nightSpans).toEqual([
		{ startX: 0, endX: 100 },
		{ startX: 200, endX: 250 },
	]);
});

test.each([1, 2, 7, 24])(
	"%i hours have time labels at least 72 points apart",
	(hourCount) => {
		const { timeColumns } = createLayout("tempC", Array(hourCount).fill(14), 294);
		const gaps = timeColumns
			.slice(1)
			.map((column, index) => column.x - timeColumns[index].x);

		expect(timeColumns.length).toBeGreaterThan(0);
		expect(Math.min(...gaps)).toBeGreaterThanOrEqual(72);
	},
);
