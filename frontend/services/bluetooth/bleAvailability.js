import { PermissionsAndroid, Platform } from "react-native";
import { State } from "react-native-ble-plx";

/** Android 12: the first release that scans without the location permission. */
const MIN_ANDROID_API_LEVEL = 31;

const AVAILABILITY_BY_STATE = {
	[State.PoweredOn]: "ready",
	[State.PoweredOff]: "poweredOff",
	[State.Unauthorized]: "unauthorized",
	[State.Unsupported]: "unsupported",
};

/** iOS prompts when the manager is constructed and reports a refusal as its state. */
async function hasPermission(shouldPrompt) {
	if (Platform.OS !== "android") return true;
	const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
	const permissions = [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
	const grants = await Promise.all(
		permissions.map((name) => PermissionsAndroid.check(name)),
	);
	if (grants.every(Boolean)) return true;
	if (!shouldPrompt) return false;
	const results = await PermissionsAndroid.requestMultiple(permissions);
	return permissions.every(
		(name) => results[name] === PermissionsAndroid.RESULTS.GRANTED,
	);
}

/**
 * Combines the OS version, the permission and the radio state into one availability,
 * and passes each change to `onChange`. `getManager` is not called before
 * `requestAccess()`.
 */
export function createAvailabilityMonitor({ getManager, onChange }) {
	let availability = "unknown";
	let stateSubscription = null;
	let pendingRequest = null;
	let hasRequestedAccess = false;
	let isDisposed = false;

	function setAvailability(nextAvailability) {
		if (nextAvailability === availability) return;
		availability = nextAvailability;
		onChange(availability);
	}

	function stopObservingState() {
		stateSubscription?.remove();
		stateSubscription = null;
	}

	function observeState() {
		if (stateSubscription) return;
		try {
			stateSubscription = getManager().onStateChange(
				(state) => setAvailability(AVAILABILITY_BY_STATE[state] ?? "unknown"),
				true,
			);
			// A previous "unauthorized" no longer holds; the radio state follows.
			setAvailability("unknown");
		} catch {
			// The BleManager constructor throws in a build without the native module.
			setAvailability("unsupported");
		}
	}

	async function updateAvailability(shouldPrompt) {
		const isTooOld =
			Platform.OS === "android" && Platform.Version < MIN_ANDROID_API_LEVEL;
		const isPermitted = await (!isTooOld &&
			hasPermission(shouldPrompt).catch(() => false));
		if (isDisposed) return;
		if (isPermitted) {
			observeState();
		} else {
			stopObservingState();
			setAvailability(isTooOld ? "androidTooOld" : "unauthorized");
		}
	}

	/** Concurrent calls share one prompt. Never rejects. */
	function requestAccess() {
		hasRequestedAccess = true;
		pendingRequest ??= updateAvailability(true).finally(() => {
			pendingRequest = null;
		});
		return pendingRequest;
	}

	/** Skipped during a request: Android's prompt itself changes the app's focus. */
	async function refreshAvailability() {
		if (hasRequestedAccess && !pendingRequest) await updateAvailability(false);
	}

	function dispose() {
		isDisposed = true;
		stopObservingState();
	}

	return { requestAccess, refreshAvailability, dispose };
}
