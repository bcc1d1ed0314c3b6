const PHONE_BATTERY_PCT = 82;

function createMethods(names, createMethod) {
	return Object.fromEntries(names.map((name) => [name, createMethod()]));
}

/** Stand-ins for services with no effect in a preview. Tests pass `jest.fn`. */
export function createPassiveServices(createMethod = () => () => {}) {
	return {
		battery: {
			subscribe(listener) {
				listener(PHONE_BATTERY_PCT);
				return () => {};
			},
		},
		haptics: createMethods(
			["playPulse", "playLong", "playWarning", "cancel"],
			createMethod,
		),
		keepAwake: createMethods(["activate", "deactivate"], createMethod),
		systemUi: createMethods(
			["hideSplashScreen", "applyAppearance", "openSettings", "openUrl"],
			createMethod,
		),
	};
}
