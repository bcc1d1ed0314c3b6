/** An adapter's `connect` rejects with this when the device lacks the sensor service. */
export class UnsupportedSensorError extends Error {
	constructor(sensorId) {
		super(`Device ${sensorId} does not provide the WitMotion GATT service.`);
		this.name = "UnsupportedSensorError";
	}
}
