import { useEffect, useState } from "react";
import { Animated, Easing, StyleSheet } from "react-native";
import { Circle, Path } from "react-native-svg";
import { GAUGE_RADII, getBubblePosition } from "../../domain/bubblePosition.js";
import { useReducedMotion } from "../../hooks/useReducedMotion.js";
import { useStores } from "../../hooks/useStores.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { Drawing } from "../drawings/Drawing.js";

/** Bridges the gap between two samples of the slowest source. */
const GLIDE_DURATION_MS = 100;
const HALO_SCALE = 1.3;

/** Follows every sample on the native driver, without rendering. */
export function Bubble({ gaugeRadius, toleranceDeg, color }) {
	const { readingStore } = useStores();
	const { foregroundOnFill } = usePalette();
	const isMotionReduced = useReducedMotion();
	const [position] = useState(() => new Animated.ValueXY());

	useEffect(() => {
		function moveBubble({ held, tilt }, duration) {
			if (!held && !tilt) return;
			const { x, y } = getBubblePosition(held?.tilt ?? tilt, toleranceDeg);
			Animated.timing(position, {
				toValue: { x: x * gaugeRadius, y: y * gaugeRadius },
				duration,
				easing: Easing.linear,
				isInteraction: false,
				useNativeDriver: true,
			}).start();
		}
		moveBubble(readingStore.getState(), 0);
		return readingStore.subscribe((reading) =>
			moveBubble(reading, isMotionReduced ? 0 : GLIDE_DURATION_MS),
		);
	}, [readingStore, position, gaugeRadius, toleranceDeg, isMotionReduced]);

	const size = 2 * GAUGE_RADII.bubble * HALO_SCALE * gaugeRadius;
	return (
		<Animated.View
			style={[styles.bubble, { transform: position.getTranslateTransform() }]}
		>
			<Drawing viewBox="-26 -26 52 52" width={size} height={size}>
				<Circle r={20 * HALO_SCALE} fill={color} opacity={0.22} />
				<Circle r={20} fill={color} />
				<Path
					d="M-12-4q2-7 9-8"
					fill="none"
					stroke={foregroundOnFill}
					strokeWidth={3}
					strokeLinecap="round"
					opacity={0.8}
				/>
			</Drawing>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	bubble: { position: "absolute" },
});
