import { toRadians } from "../../domain/tilt.js";

const MAX_GRAVITY_DEVIATION_DEG = 3;
const MIN_ACCELERATION_G = 0.8;
const MAX_ACCELERATION_G = 1.2;

/**
 * Whether a motion frame's angles agree with its own acceleration vector. The protocol
 * has no checksum, and the sensor's filter can report level for seconds while tilted.
 */
export function isValidMotionFrame({ pitchDeg, rollDeg, accelerationG: { x, y, z } }) {
	const magnitudeG = Math.hypot(x, y, z);
	if (magnitudeG < MIN_ACCELERATION_G || magnitudeG > MAX_ACCELERATION_G) return false;

	// Dot product with the unit vector that the Z-Y-X Euler angles predict at rest.
	const pitchRad = toRadians(pitchDeg);
	const rollRad = toRadians(rollDeg);
	const projectionG =
		-x * Math.sin(pitchRad) +
		y * Math.cos(pitchRad) * Math.sin(rollRad) +
		z * Math.cos(pitchRad) * Math.cos(rollRad);
	return projectionG / magnitudeG >= Math.cos(toRadians(MAX_GRAVITY_DEVIATION_DEG));
}
