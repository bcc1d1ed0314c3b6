import { Circle, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { CHART_BANDS } from "../../domain/forecastLayout.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { Drawing } from "../drawings/Drawing.js";

const MAX_BAR_WIDTH = 14;
const { baseline, height } = CHART_BANDS;

/** The shapes of the forecast chart; its text and icons are laid over it. */
export function ForecastPlot({ layout, width, selectedColumn }) {
	const palette = usePalette();
	const barWidth = Math.min(layout.columnWidth * 0.7, MAX_BAR_WIDTH);
	const markedColumns = new Set([...layout.temperatureMarks, selectedColumn]);

	return (
		<Drawing viewBox={`0 0 ${width} ${height}`} height={height}>
			<Defs>
				<LinearGradient id="temperatureFill" x1="0" y1="0" x2="0" y2="1">
					<Stop offset="0" stopColor={palette.fillWarning} stopOpacity={0.32} />
					<Stop offset="0.85" stopColor={palette.fillWarning} stopOpacity={0} />
				</LinearGradient>
			</Defs>
			{layout.nightSpans.map(({ startX, endX }) => (
				<Rect
					key={startX}
					x={startX}
					width={endX - startX}
					height={baseline}
					rx={8}
					fill={palette.tintAction}
					opacity={0.6}
				/>
			))}
			<Path d={layout.areaPath} fill="url(#temperatureFill)" />
			<Path
				d={layout.curvePath}
				fill="none"
				stroke={palette.fillWarning}
				strokeWidth={3}
				strokeLinecap="round"
			/>
			{layout.wetColumns.map(({ ts, x, barHeight }) => (
				<Rect
					key={ts}
					x={x - barWidth / 2}
					y={baseline - barHeight}
					width={barWidth}
					height={barHeight}
					rx={2}
					fill={palette.foregroundAction}
				/>
			))}
			<Path d={`M0 ${baseline}H${width}`} stroke={palette.outlinePanel} />
			{selectedColumn && (
				<Path
					d={`M${selectedColumn.x} 30V${baseline}`}
					stroke={palette.foregroundDefault}
					strokeDasharray="3 3"
				/>
			)}
			{[...markedColumns]
				.filter((column) => column && column.tempY !== null)
				.map(({ ts, x, tempY }) => (
					<Circle
						key={ts}
						cx={x}
						cy={tempY}
						r={4.5}
						fill={palette.backgroundPanel}
						stroke={palette.fillWarning}
						strokeWidth={2}
					/>
				))}
		</Drawing>
	);
}
