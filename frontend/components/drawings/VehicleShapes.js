import { Circle, G, Path, Rect } from "react-native-svg";
import { usePalette } from "../../theme/PaletteContext.js";
import { getSideOutline, REAR_OUTLINES, TOP_OUTLINES } from "./vehicleOutlines.js";

function BodyShape({ outline }) {
	const palette = usePalette();
	return (
		<G>
			<Path
				d={outline.body}
				fill={palette.vehicleBody}
				stroke={palette.foregroundDefault}
				strokeWidth={2}
				strokeLinejoin="round"
				strokeLinecap="round"
			/>
			<Path d={outline.windows} fill={palette.vehicleWindow} />
		</G>
	);
}

export function VehicleSideShape({ vehicle }) {
	const palette = usePalette();
	const outline = getSideOutline(vehicle);
	return (
		<G>
			<BodyShape outline={outline} />
			{outline.door && (
				<Rect
					{...outline.door}
					rx={3}
					fill="none"
					stroke={palette.foregroundSubtle}
					strokeWidth={1.4}
				/>
			)}
			<Path d={outline.stripe} stroke={palette.fillAction} strokeWidth={3} />
			{outline.jockeyX && (
				<Circle cx={outline.jockeyX} cy={74} r={4} fill={palette.vehicleTire} />
			)}
			{outline.wheelXs.map((wheelX) => (
				<G key={wheelX}>
					<Circle cx={wheelX} cy={67} r={13} fill={palette.backgroundPanel} />
					<Circle cx={wheelX} cy={67} r={11} fill={palette.vehicleTire} />
					<Circle cx={wheelX} cy={67} r={4.6} fill={palette.vehicleBody} />
				</G>
			))}
		</G>
	);
}

export function VehicleRearShape({ vehicle }) {
	const palette = usePalette();
	return (
		<G>
			{[50, 95].map((x) => (
				<Rect
					key={x}
					x={x}
					y={59}
					width={13}
					height={19}
					rx={4}
					fill={palette.vehicleTire}
				/>
			))}
			<BodyShape outline={REAR_OUTLINES[vehicle.type]} />
			<Path d="M47 44h64" stroke={palette.fillAction} strokeWidth={3} />
			{[50, 102].map((x) => (
				<Rect
					key={x}
					x={x}
					y={49}
					width={6}
					height={13}
					rx={2}
					fill={palette.fillError}
				/>
			))}
			<Path d="M70 55h18v6H70z" fill="none" stroke={palette.foregroundSubtle} />
		</G>
	);
}

function getWheelPositions({ type, axles }) {
	const outline = TOP_OUTLINES[type];
	const wheelYs =
		axles === 2 ? (outline.twinWheelYs ?? outline.wheelYs) : outline.wheelYs;
	const axlePrefixes = wheelYs.length === 1 ? [""] : ["F", "R"];
	return wheelYs.flatMap((y, index) => [
		{ wheel: `${axlePrefixes[index]}L`, x: 1, y },
		{ wheel: `${axlePrefixes[index]}R`, x: 93, y },
	]);
}

export function VehicleTopShape({ vehicle, raisedWheels = [] }) {
	const palette = usePalette();
	const outline = TOP_OUTLINES[vehicle.type];
	return (
		<G>
			{getWheelPositions(vehicle).map(({ wheel, x, y }) => (
				<Rect
					key={wheel}
					x={x}
					y={y - 21}
					width={16}
					height={42}
					rx={6}
					fill={raisedWheels.includes(wheel) ? palette.fillAction : palette.vehicleTire}
				/>
			))}
			<BodyShape outline={outline} />
			<Path
				d={outline.details}
				fill="none"
				stroke={palette.outlineControl}
				opacity={0.6}
			/>
		</G>
	);
}
