import { Path } from "react-native-svg";
import { usePalette } from "../../theme/PaletteContext.js";
import { Drawing } from "./Drawing.js";

const WIDTH = 44;
const HEIGHT = 26;
const FULL_HEIGHT_MM = 130;

/** A block's profile: a slope and a plateau for each step. */
export function BlockDrawing({ stepsMm }) {
	const { foregroundAction } = usePalette();
	const scale = HEIGHT / Math.max(FULL_HEIGHT_MM, ...stepsMm);
	const stepWidth = WIDTH / stepsMm.length;
	const slopeWidth = stepsMm.length === 1 ? 5 : stepWidth / 2;
	const profile = stepsMm.map(
		(stepMm, index) =>
			`L${index * stepWidth + slopeWidth} ${HEIGHT - stepMm * scale}H${(index + 1) * stepWidth}`,
	);
	return (
		<Drawing viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width={WIDTH} height={HEIGHT}>
			<Path d={`M0 ${HEIGHT}${profile.join("")}V${HEIGHT}z`} fill={foregroundAction} />
		</Drawing>
	);
}
