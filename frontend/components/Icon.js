import Ionicons from "@expo/vector-icons/Ionicons";
import { usePalette } from "../theme/PaletteContext.js";
import { getToneColors } from "../theme/palettes.js";

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, size = 20, tone = "default", color }) {
	const { foreground } = getToneColors(usePalette(), tone);
	return <Ionicons aria-hidden name={name} size={size} color={color ?? foreground} />;
}
