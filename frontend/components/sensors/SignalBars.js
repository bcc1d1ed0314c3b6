import { Rect } from "react-native-svg";
import { usePalette } from "../../theme/PaletteContext.js";
import { Drawing } from "../drawings/Drawing.js";

const BAR_COUNTS = { weak: 1, fair: 2, strong: 3 };

export function SignalBars({ strength }) {
	const { foregroundAction, outlinePanel } = usePalette();
	return (
		<Drawing viewBox="0 0 22 20" width={22} height={20}>
			{[0, 1, 2].map((index) => (
				<Rect
					key={index}
					x={8 * index}
					y={12 - 6 * index}
					width={6}
					height={8 + 6 * index}
					rx={2}
					fill={index < BAR_COUNTS[strength] ? foregroundAction : outlinePanel}
				/>
			))}
		</Drawing>
	);
}
