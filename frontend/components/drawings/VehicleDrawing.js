import { memo } from "react";
import { Drawing } from "./Drawing.js";
import { VEHICLE_VIEW_BOX } from "./vehicleOutlines.js";
import { VehicleSideShape } from "./VehicleShapes.js";

export const VehicleDrawing = memo(function VehicleDrawing({
	type,
	axles,
	width,
	height,
}) {
	return (
		<Drawing viewBox={VEHICLE_VIEW_BOX} width={width} height={height}>
			<VehicleSideShape vehicle={{ type, axles }} />
		</Drawing>
	);
});
