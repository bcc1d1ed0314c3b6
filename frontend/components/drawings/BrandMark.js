import { Circle, Rect } from "react-native-svg";
import { usePalette } from "../../theme/PaletteContext.js";
import { Drawing } from "./Drawing.js";

export function BrandMark({ size }) {
	const { fillAction, foregroundOnFill } = usePalette();

	return (
		<Drawing viewBox="0 0 32 32" width={size} height={size}>
			<Rect width={32} height={32} rx={8} fill={fillAction} />
			<Rect
				x={4}
				y={11}
				width={24}
				height={10}
				rx={5}
				strokeWidth={2}
				fill="none"
				stroke={foregroundOnFill}
			/>

			<Circle cx={16} cy={16} r={2.7} fill={foregroundOnFill} />
		</Drawing>
	);
}
