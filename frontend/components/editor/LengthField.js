import { Platform } from "react-native";
import { useFormatter } from "../../hooks/useFormatter.js";
import { FormField } from "./FormField.js";

/** Inch fractions need a space and a slash, which the decimal keypad lacks. */
const FRACTION_KEYBOARD = Platform.select({
	ios: "numbers-and-punctuation",
	default: "default",
});

export function LengthField({ limitsMm, ...props }) {
	const { units, lengthUnit, formatExactLengths } = useFormatter();
	return (
		<FormField
			unit={lengthUnit}
			keyboardType={units === "metric" ? "decimal-pad" : FRACTION_KEYBOARD}
			limits={{
				min: formatExactLengths([limitsMm.min]),
				max: formatExactLengths([limitsMm.max]),
			}}
			{...props}
		/>
	);
}
