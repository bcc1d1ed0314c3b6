import { G, Path } from "react-native-svg";
import { usePalette } from "../../theme/PaletteContext.js";
import { Drawing } from "./Drawing.js";
import { getSideOutline } from "./vehicleOutlines.js";
import { VehicleRearShape, VehicleSideShape } from "./VehicleShapes.js";

function getDimensionPath(field, vehicle) {
	const { wheelXs, jockeyX } = getSideOutline(vehicle);
	const createSpan = (startX, endX) =>
		`M${startX} 84v10M${startX} 89H${endX}M${endX} 84v10`;
	switch (field) {
		case "trackWidthMm":
			return createSpan(56.5, 101.5);
		case "wheelbaseMm":
			return createSpan(wheelXs[0], wheelXs.at(-1));
		case "jockeyDistanceMm":
			return createSpan(jockeyX, (wheelXs[0] + wheelXs.at(-1)) / 2);
		default:
			return "M24 78h12M30 78V56M24 62l6-7 6 7M122 78h12M128 78V56M122 62l6-7 6 7";
	}
}

export function MeasurementShape({ field, vehicle }) {
	const isRearView = field === "trackWidthMm" || field === "maxAirLiftMm";
	const VehicleShape = isRearView ? VehicleRearShape : VehicleSideShape;
	return (
		<G>
			<VehicleShape vehicle={vehicle} />
			<Path
				d={getDimensionPath(field, vehicle)}
				fill="none"
				stroke={usePalette().foregroundAction}
				strokeWidth={2.5}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</G>
	);
}

/** Shows where to measure the length `field` of a vehicle. */
export function MeasurementDrawing(props) {
	return (
		<Drawing viewBox="0 0 158 98" width={108} height={72}>
			<MeasurementShape {...props} />
		</Drawing>
	);
}
