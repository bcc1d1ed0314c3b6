/** The UUID base ends in 9a34fb, not the Bluetooth SIG's 9b34fb; short forms fail. */
export const SERVICE_UUID = "0000ffe5-0000-1000-8000-00805f9a34fb";
export const DATA_CHARACTERISTIC_UUID = "0000ffe4-0000-1000-8000-00805f9a34fb";
export const COMMAND_CHARACTERISTIC_UUID = "0000ffe9-0000-1000-8000-00805f9a34fb";

export const TEMPERATURE_REGISTER = 0x40;
export const BATTERY_REGISTER = 0x64;

const UNLOCK_COMMAND = Uint8Array.of(0xff, 0xaa, 0x69, 0x88, 0xb5);
const SET_RATE_20_HZ_COMMAND = Uint8Array.of(0xff, 0xaa, 0x03, 0x07, 0x00);

function createReadCommand(register) {
	return Uint8Array.of(0xff, 0xaa, 0x27, register, 0x00);
}

/** No save command follows, so the sensor's flash memory is never written. */
export const SETUP_COMMANDS = [UNLOCK_COMMAND, SET_RATE_20_HZ_COMMAND];
export const POLL_COMMANDS = [TEMPERATURE_REGISTER, BATTERY_REGISTER].map(
	createReadCommand,
);

/** Many units do not advertise the service, so the name prefix also qualifies. */
export function isSensorAdvertisement({ name, serviceUUIDs }) {
	return Boolean(name?.startsWith("WT") || serviceUUIDs?.includes(SERVICE_UUID));
}
