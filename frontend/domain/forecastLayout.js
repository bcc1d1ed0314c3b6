import { scaleLinear } from "d3-scale";
import { area, curveMonotoneX, line } from "d3-shape";
import { getKnownValues } from "./weather.js";

/** Vertical bands of the chart, from the top. */
export const CHART_BANDS = {
	curveTop: 56,
	curveBottom: 128,
	rainTop: 160,
	baseline: 200,
	height: 222,
};

/** Small swings and light rain are not stretched to the full height. */
const MIN_TEMP_SPAN_C = 6;
const MIN_RAIN_SCALE_MM = 2.5;
const MIN_BAR_HEIGHT = 3;
const ICON_SPACING = 40;
const TIME_LABEL_SPACING = 72;
const TEMP_LABEL_SPACING = 36;

function createTemperatureScale(tempsC) {
	const minC = Math.min(...tempsC);
	const maxC = Math.max(...tempsC);
	const paddingC = Math.max(0, MIN_TEMP_SPAN_C - (maxC - minC)) / 2;
	return scaleLinear(
		[minC - paddingC, maxC + paddingC],
		[CHART_BANDS.curveBottom, CHART_BANDS.curveTop],
	);
}

function findExtremeColumn(columns, field, selectExtreme) {
	const extremeValue = selectExtreme(...getKnownValues(columns, field));
	return columns.find((column) => column[field] === extremeValue);
}

/** The warmest, coldest and first hours, as far as their labels do not collide. */
function selectTemperatureMarks(columns) {
	const candidates = [
		findExtremeColumn(columns, "tempC", Math.max),
		findExtremeColumn(columns, "tempC", Math.min),
		columns.find((column) => column.tempC !== null),
	].filter(Boolean);
	const marks = [];
	for (const column of candidates) {
		const hasRoom = marks.every(({ x }) => Math.abs(x - column.x) >= TEMP_LABEL_SPACING);
		if (hasRoom) marks.push(column);
	}
	return marks;
}

/** Consecutive night hours as `{ startX, endX }` spans. */
function getNightSpans(columns, columnWidth) {
	const spans = [];
	columns.forEach((column, index) => {
		if (column.isDay !== false) return;
		const endX = (index + 1) * columnWidth;
		if (columns[index - 1]?.isDay === false) spans.at(-1).endX = endX;
		else spans.push({ startX: index * columnWidth, endX });
	});
	return spans;
}

/** The geometry of the forecast chart: one column per hour, with gaps for null values. */
export function createForecastLayout(hours, width) {
	const { baseline, rainTop } = CHART_BANDS;
	const columnWidth = width / hours.length;
	const getTempY = createTemperatureScale(getKnownValues(hours, "tempC"));
	const getBarHeight = scaleLinear(
		[0, Math.max(MIN_RAIN_SCALE_MM, ...getKnownValues(hours, "precipMm"))],
		[MIN_BAR_HEIGHT, baseline - rainTop],
	);
	const columns = hours.map((hour, index) => ({
		...hour,
		x: (index + 0.5) * columnWidth,
		tempY: hour.tempC === null ? null : getTempY(hour.tempC),
		barHeight: hour.precipMm > 0 ? getBarHeight(hour.precipMm) : 0,
	}));

	const configureCurve = (shape) =>
		shape
			.defined((column) => column.tempY !== null)
			.x((column) => column.x)
			.curve(curveMonotoneX);
	const getY = (column) => column.tempY;
	const selectSpaced = (spacing) => {
		const stride = Math.ceil(spacing / columnWidth);
		return columns.filter((_, index) => index % stride === Math.floor(stride / 3));
	};
	const wetColumns = columns.filter((column) => column.barHeight > 0);

	return {
		columns,
		columnWidth,
		wetColumns,
		curvePath: configureCurve(line()).y(getY)(columns) ?? "",
		areaPath: configureCurve(area()).y0(baseline).y1(getY)(columns) ?? "",
		nightSpans: getNightSpans(columns, columnWidth),
		temperatureMarks: selectTemperatureMarks(columns),
		wettestColumn: findExtremeColumn(wetColumns, "precipMm", Math.max),
		iconColumns: selectSpaced(ICON_SPACING),
		timeColumns: selectSpaced(TIME_LABEL_SPACING),
	};
}
