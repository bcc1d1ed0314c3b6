import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";
import { usePalette } from "../../theme/PaletteContext.js";
import { AppText } from "../AppText.js";
import { Drawing } from "../drawings/Drawing.js";
import { VehicleRearShape, VehicleSideShape } from "../drawings/VehicleShapes.js";

const LEAN_EXAGGERATION = 4;
const MAX_LEAN_DEG = 9;
const VIEW_BOX = "0 0 158 92";
/** The middle of the ground line, about which the vehicle leans. */
const PIVOT = "50% 86%";

const VehicleOnGround = memo(function VehicleOnGround({ axis, vehicle, color, height }) {
	const VehicleShape = axis === "pitchDeg" ? VehicleSideShape : VehicleRearShape;
	return (
		<Drawing viewBox={VIEW_BOX} height={height}>
			<VehicleShape vehicle={vehicle} />
			<Path d="M5 80H153" stroke={color} strokeWidth={3} strokeLinecap="round" />
		</Drawing>
	);
});

const Horizon = memo(function Horizon({ height }) {
	const { outlineControl } = usePalette();
	return (
		<Drawing viewBox={VIEW_BOX} height={height} style={StyleSheet.absoluteFill}>
			<Path d="M2 80H156" stroke={outlineControl} strokeDasharray="3 4" />
		</Drawing>
	);
});

/** Pitch is drawn from the left side and roll from behind, leaning to the low side. */
export function TiltDrawing({ axis, angleDeg, ...props }) {
	const { t } = useTranslation();
	const clockwiseDeg = (axis === "rollDeg" ? angleDeg : -angleDeg) * LEAN_EXAGGERATION;
	const leanDeg = Math.max(-MAX_LEAN_DEG, Math.min(MAX_LEAN_DEG, clockwiseDeg));
	const leanStyle = { transformOrigin: PIVOT, transform: [{ rotate: `${leanDeg}deg` }] };
	const initialProps = { variant: "small", tone: "subtle", allowFontScaling: false };

	return (
		<View>
			<Horizon height={props.height} />
			<View testID={`lean-${axis}`} style={leanStyle}>
				<VehicleOnGround axis={axis} {...props} />
			</View>
			{axis === "rollDeg" && (
				<View style={[StyleSheet.absoluteFill, styles.initials]}>
					<AppText {...initialProps}>{t("sides.leftInitial")}</AppText>
					<AppText {...initialProps}>{t("sides.rightInitial")}</AppText>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	initials: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		paddingHorizontal: "4%",
		paddingBottom: "8%",
	},
});
