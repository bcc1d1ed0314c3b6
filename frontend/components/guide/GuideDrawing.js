import { useMemo } from "react";
import { Circle, G, Path, Rect, Text } from "react-native-svg";
import { getStackLayers } from "../../domain/planSummary.js";
import { JOCKEY_WHEEL } from "../../domain/wheelGeometry.js";
import { FONT_FAMILIES } from "../../theme/metrics.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { Drawing } from "../drawings/Drawing.js";
import { createRampProfile, GROUND_Y, WHEEL_RADIUS } from "./rampProfile.js";

const CENTER_X = 180;

function WheelShape({ x, contactY, radius = WHEEL_RADIUS }) {
	const { foregroundDefault, backgroundPage } = usePalette();
	return (
		<G transform={`translate(${x} ${contactY - radius})`}>
			<Circle r={radius} fill={foregroundDefault} />
			<Circle r={radius * 0.56} fill={backgroundPage} />
			<Circle r={radius * 0.18} fill={foregroundDefault} />
		</G>
	);
}

function TargetMark({ startX, endX, y }) {
	const { fillSuccess } = usePalette();
	return (
		<Path
			d={`M${startX} ${y}H${endX}`}
			stroke={fillSuccess}
			strokeWidth={6}
			strokeLinecap="round"
		/>
	);
}

function RampScene({ guide, entry, progress }) {
	const { foregroundDefault } = usePalette();
	const profile = useMemo(
		() => createRampProfile(getStackLayers(guide.vehicle, entry.stack), guide.targetMm),
		[guide, entry],
	);
	const { x, y } = profile.getContactPoint(progress);

	return (
		<G>
			{profile.baseY < GROUND_Y && (
				<Path d={profile.basePath} fill={foregroundDefault} opacity={0.4} />
			)}
			<Path d={profile.outlinePath} fill={foregroundDefault} opacity={0.22} />
			<TargetMark {...profile.targetStep} />
			{profile.steps.length > 1 &&
				profile.steps.map((step, index) => (
					<Text
						key={step.startX}
						x={(step.startX + step.endX) / 2}
						y={GROUND_Y + 18}
						fill={foregroundDefault}
						fontFamily={FONT_FAMILIES.semiBold}
						fontSize={15}
						textAnchor="middle"
					>
						{index + 1}
					</Text>
				))}
			<WheelShape x={x} contactY={y - 2} />
		</G>
	);
}

function CushionScene({ progress }) {
	const { foregroundDefault } = usePalette();
	const getTopY = (fraction) => GROUND_Y - 12 - 48 * Math.min(fraction, 1.25);
	const topY = getTopY(progress);
	return (
		<G>
			<Rect
				x={CENTER_X - 80}
				y={topY}
				width={160}
				height={GROUND_Y - topY}
				rx={Math.min(24, (GROUND_Y - topY) / 2)}
				fill={foregroundDefault}
				opacity={0.25}
			/>
			<TargetMark startX={CENTER_X - 130} endX={CENTER_X - 95} y={getTopY(1)} />
			<TargetMark startX={CENTER_X + 95} endX={CENTER_X + 130} y={getTopY(1)} />
			<WheelShape x={CENTER_X} contactY={topY} />
		</G>
	);
}

function JockeyScene({ remainingMm }) {
	const { foregroundDefault } = usePalette();
	const levelY = 70;
	const hitchY = levelY + Math.max(-34, Math.min(34, remainingMm / 3));
	const strokeProps = {
		fill: "none",
		stroke: foregroundDefault,
		strokeLinecap: "round",
		strokeLinejoin: "round",
	};
	return (
		<G>
			<TargetMark startX={20} endX={56} y={levelY} />
			<Path
				d={`M74 ${hitchY}H150L340 ${levelY}`}
				strokeWidth={12}
				opacity={0.4}
				{...strokeProps}
			/>
			<Path
				d={`M150 ${GROUND_Y - 24}V${hitchY - 26}h24v-6`}
				strokeWidth={7}
				{...strokeProps}
			/>
			<WheelShape x={150} contactY={GROUND_Y} radius={22} />
		</G>
	);
}

function getScene({ wheel, vehicle }) {
	if (wheel === JOCKEY_WHEEL) return JockeyScene;
	return vehicle.mode === "air" ? CushionScene : RampScene;
}

/** The guided wheel on its block, its cushion or its jockey stem. */
export function GuideDrawing({ height, ...props }) {
	const { foregroundDefault } = usePalette();
	const Scene = getScene(props.guide);
	return (
		<Drawing viewBox="0 0 360 178" height={height}>
			<Path
				d={`M0 ${GROUND_Y + 1}H360`}
				stroke={foregroundDefault}
				strokeWidth={2}
				opacity={0.4}
			/>
			<Scene {...props} />
		</Drawing>
	);
}
