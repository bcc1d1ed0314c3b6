import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { Animated, StyleSheet } from "react-native";
import { Circle, Path } from "react-native-svg";
import { GAUGE_RADII, getBubblePosition } from "../../domain/bubblePosition.js";
import { useStores } from "../../hooks/useStores.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { Drawing } from "../drawings/Drawing.js";

const HALO_SCALE = 1.3;

/** Follows every sample on the native driver, without rendering. */
export function Bubble({ gaugeRadius, toleranceDeg, color }) {
	const { readingStore } = useStores();
	const { foregroundOnFill } = usePalette();
	const [position] = useState(() => new Animated.ValueXY());

	useFocusEffect(
		useCallback(() => {
			function moveBubble({ held, tilt }) {
				if (!held && !tilt) return;
				const { x, y } = getBubblePosition(held?.tilt ?? tilt, toleranceDeg);
				// A native animation with a duration does not move in its first frame, so it
				// would stall when restarted on every frame. `tilt` is already smoothed.
				Animated.timing(position, {
					toValue: { x: x * gaugeRadius, y: y * gaugeRadius },
					duration: 0,
					isInteraction: false,
					useNativeDriver: true,
				}).start();
			}
			moveBubble(readingStore.getState());
			return readingStore.subscribe(moveBubble);
		}, [readingStore, position, gaugeRadius, toleranceDeg]),
	);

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
