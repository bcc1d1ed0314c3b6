import { Circle, G, Path, Rect } from "react-native-svg";
import { usePalette } from "../../theme/PaletteContext.js";
import { DeviceShape } from "./DeviceShape.js";
import { Drawing } from "./Drawing.js";
import { MeasurementShape } from "./MeasurementDrawing.js";
import { VehicleRearShape, VehicleSideShape, VehicleTopShape } from "./VehicleShapes.js";

const MOTORHOME = { type: "motorhome", axles: 2 };
const CARAVAN = { type: "caravan", axles: 1 };
const VAN = { type: "van", axles: 2 };

function Stroke({ color, width = 3, ...props }) {
	const { foregroundDefault } = usePalette();
	return (
		<Path
			fill="none"
			stroke={color ?? foregroundDefault}
			strokeWidth={width}
			strokeLinecap="round"
			strokeLinejoin="round"
			{...props}
		/>
	);
}

function Landscape() {
	const palette = usePalette();
	return (
		<G>
			<Circle cx={226} cy={70} r={18} fill={palette.fillWarning} />
			<Path
				d="M50 150l36-76 26 52 30-64 42 88z"
				fill={palette.vehicleWindow}
				opacity={0.7}
			/>
			<Path d="M262 142l17 58h-15v16h-4v-16h-15z" fill={palette.fillSuccess} />
		</G>
	);
}

function PlacementScene() {
	return (
		<G>
			<G transform="translate(103 18) scale(0.85)">
				<VehicleTopShape vehicle={MOTORHOME} />
			</G>
			<G transform="translate(150 182) scale(1.05)">
				<DeviceShape source="phone" />
			</G>
		</G>
	);
}

function CalibrationScene() {
	const palette = usePalette();
	return (
		<G>
			<Circle cx={150} cy={140} r={78} fill={palette.backgroundPanel} />
			<Circle
				cx={150}
				cy={140}
				r={78}
				fill="none"
				stroke={palette.fillSuccess}
				strokeWidth={5}
			/>
			<Circle
				cx={150}
				cy={140}
				r={32}
				fill={palette.tintSuccess}
				stroke={palette.fillSuccess}
				strokeWidth={2}
			/>
			<Stroke
				d="M150 74v26M150 180v26M84 140h26M190 140h26"
				color={palette.outlineControl}
				width={2}
			/>
			<Circle cx={150} cy={140} r={20} fill={palette.fillSuccess} />
			<Stroke d="M138 137q2-9 10-10" color={palette.foregroundOnFill} />
			<Stroke d="M70 238h160" />
		</G>
	);
}

function BlocksScene() {
	const palette = usePalette();
	return (
		<G>
			<G transform="translate(-8 48) scale(2)">
				<VehicleRearShape vehicle={MOTORHOME} />
			</G>
			<Rect x={82} y={204} width={46} height={10} rx={3} fill={palette.fillWarning} />
			<Path d="M76 215h58v4l-58 13z" fill={palette.fillAction} />
			<Stroke d="M44 240L262 190" />
			<Stroke
				d="M54 210v-46M44 175l10-11 10 11"
				color={palette.foregroundAction}
				width={4}
			/>
		</G>
	);
}

function DriveUpScene() {
	const palette = usePalette();
	return (
		<G>
			<Landscape />
			<Path d="M52 231v-19h30l8 5h10l22 9z" fill={palette.fillWarning} />
			<G transform="translate(18 99) scale(1.45)">
				<VehicleSideShape vehicle={MOTORHOME} />
			</G>
			<Stroke d="M24 234L200 214l80-2" />
		</G>
	);
}

function createParkedScene(vehicle) {
	return function ParkedScene() {
		return (
			<G>
				<Landscape />
				<G transform="translate(18 102) scale(1.45)">
					<VehicleSideShape vehicle={vehicle} />
				</G>
				<Stroke d="M22 216h258" />
			</G>
		);
	};
}

function createMeasurementScene(field, vehicle) {
	return function MeasurementScene() {
		return (
			<G transform="translate(24 72) scale(1.6)">
				<MeasurementShape field={field} vehicle={vehicle} />
			</G>
		);
	};
}

function SensorScene() {
	const { foregroundAction } = usePalette();
	return (
		<G transform="translate(150 150) scale(1.9)">
			<DeviceShape source="sensor" />
			<Stroke
				d="M30-12q8 12 0 24M41-21q14 21 0 42M-30-12q-8 12 0 24M-41-21q-14 21 0 42"
				color={foregroundAction}
			/>
		</G>
	);
}

function WeatherScene() {
	const palette = usePalette();
	return (
		<G>
			<Circle cx={192} cy={108} r={40} fill={palette.fillWarning} />
			<Path
				d="M92 188a32 32 0 0 1-2-64 46 46 0 0 1 88-6 35 35 0 0 1 12 70z"
				fill={palette.vehicleBody}
				stroke={palette.foregroundDefault}
				strokeWidth={3}
			/>
			<Stroke
				d="M112 206l-7 18M146 206l-7 18M180 206l-7 18"
				color={palette.foregroundAction}
				width={5}
			/>
		</G>
	);
}

const SCENES = {
	placement: PlacementScene,
	calibration: CalibrationScene,
	blocks: BlocksScene,
	driveUp: DriveUpScene,
	measuring: createMeasurementScene("wheelbaseMm", MOTORHOME),
	air: createMeasurementScene("maxAirLiftMm", VAN),
	caravan: createParkedScene(CARAVAN),
	van: createParkedScene(VAN),
	motorhome: createParkedScene(MOTORHOME),
	sensor: SensorScene,
	weather: WeatherScene,
};

/** An illustration on a round backdrop, for Quickstart, the manual and empty states. */
export function SceneDrawing({ name, height, style }) {
	const Scene = SCENES[name];
	return (
		<Drawing viewBox="0 0 300 300" height={height} style={style}>
			<Circle cx={150} cy={150} r={148} fill={usePalette().sceneSky} />
			<Scene />
		</Drawing>
	);
}
