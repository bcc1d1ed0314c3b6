import { memo } from "react";
import { Circle, Path } from "react-native-svg";
import { GAUGE_RADII } from "../../domain/bubblePosition.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { Drawing } from "../drawings/Drawing.js";

const RADIUS = 140;
const TICK_COUNT = 60;
const TICKS_PER_MAJOR = 5;

function createTickPath(isMajor) {
	return Array.from({ length: TICK_COUNT - 1 }, (_, index) => index + 1)
		.filter((index) => (index % TICKS_PER_MAJOR === 0) === isMajor)
		.map((index) => {
			const angleRad = (2 * Math.PI * index) / TICK_COUNT;
			const getPoint = (radius) =>
				`${(radius * Math.sin(angleRad)).toFixed(1)} ${(-radius * Math.cos(angleRad)).toFixed(1)}`;
			return `M${getPoint(isMajor ? 120 : 125)}L${getPoint(130)}`;
		})
		.join("");
}

const MAJOR_TICK_PATH = createTickPath(true);
const MINOR_TICK_PATH = createTickPath(false);
const DIAL_RADIUS = GAUGE_RADII.dial * RADIUS;

export const GaugeDial = memo(function GaugeDial({ size, ringColor }) {
	const palette = usePalette();
	return (
		<Drawing viewBox="-140 -140 280 280" width={size} height={size}>
			<Circle
				r={RADIUS - 3}
				fill={palette.backgroundPanel}
				stroke={ringColor}
				strokeWidth={5}
			/>
			<Circle
				r={DIAL_RADIUS}
				fill={palette.backgroundInset}
				stroke={palette.outlinePanel}
			/>
			<Circle
				r={GAUGE_RADII.warning * RADIUS}
				fill={palette.tintWarning}
				stroke={palette.outlineControl}
				strokeDasharray="3 4"
			/>
			<Circle
				r={GAUGE_RADII.success * RADIUS}
				fill={palette.tintSuccess}
				stroke={palette.fillSuccess}
				strokeWidth={2}
			/>
			<Path
				d={`M0 ${-DIAL_RADIUS + 26}V${DIAL_RADIUS}M${-DIAL_RADIUS} 0H${DIAL_RADIUS}`}
				stroke={palette.outlineControl}
				opacity={0.5}
			/>
			<Path d={MINOR_TICK_PATH} stroke={palette.outlineControl} opacity={0.6} />
			<Path d={MAJOR_TICK_PATH} stroke={palette.outlineControl} strokeWidth={2} />
			<Path d="M0-131l9 14H-9z" fill={palette.foregroundAction} />
		</Drawing>
	);
});
