import { G, Path, Rect } from "react-native-svg";
import { usePalette } from "../../theme/PaletteContext.js";

/** A phone or sensor seen from above, centred on the origin; the arrow is its top edge. */
export function DeviceShape({ source }) {
	const palette = usePalette();
	const halfHeight = source === "phone" ? 33 : 24;
	return (
		<G>
			<Rect
				x={-18}
				y={-halfHeight}
				width={36}
				height={2 * halfHeight}
				rx={7}
				fill={palette.fillAction}
				stroke={palette.foregroundDefault}
				strokeWidth={2.5}
			/>
			<Path
				d="M0 12V-13M-8-5l8-8 8 8"
				fill="none"
				stroke={palette.foregroundOnFill}
				strokeWidth={3.5}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</G>
	);
}
