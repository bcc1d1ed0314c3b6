import { Pressable, StyleSheet } from "react-native";
import { useReducedMotion } from "../hooks/useReducedMotion.js";
import { TOUCH_TARGET_SIZE } from "../theme/metrics.js";

/** The base of every control: it has a role, a label, a thumb's size and press feedback. */
export function TouchTarget({
	label,
	role = "button",
	disabled = false,
	style,
	...props
}) {
	const isMotionReduced = useReducedMotion();
	if (!label) throw new TypeError(`TouchTarget with role=${role} requires a label`);

	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={disabled}
			style={({ pressed }) => [
				styles.target,
				style,
				(pressed || disabled) && styles.dimmed,
				pressed && !isMotionReduced && styles.scaled,
			]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
	dimmed: { opacity: 0.6 },
	scaled: { transform: [{ scale: 0.98 }] },
});
