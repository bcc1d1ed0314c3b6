const CC_BY_URL = "https://creativecommons.org/licenses/by/4.0/";

export const DATA_CREDITS = [
	{ name: "Open-Meteo", licence: "CC BY 4.0", url: CC_BY_URL },
	{ name: "GeoNames", licence: "CC BY 4.0", url: CC_BY_URL },
];

export const SOFTWARE_CREDITS = [
	["Inter", "SIL OFL 1.1", "rsms/inter"],
	["Ionicons", "MIT", "ionic-team/ionicons"],
	["React", "MIT", "facebook/react"],
	["React Native", "MIT", "facebook/react-native"],
	["Expo", "MIT", "expo/expo"],
	["React Navigation", "MIT", "react-navigation/react-navigation"],
	["react-native-ble-plx", "Apache 2.0", "dotintent/react-native-ble-plx"],
	["react-native-screens", "MIT", "software-mansion/react-native-screens"],
	["react-native-svg", "MIT", "software-mansion/react-native-svg"],
	["react-native-safe-area-context", "MIT", "AppAndFlow/react-native-safe-area-context"],
	["Async Storage", "MIT", "react-native-async-storage/async-storage"],
	["React Native Slider", "MIT", "callstack/react-native-slider"],
	["React Hook Form", "MIT", "react-hook-form/react-hook-form"],
	["Axios", "MIT", "axios/axios"],
	["base64-js", "MIT", "beatgammit/base64-js"],
	["D3", "ISC", "d3/d3"],
	["date-fns", "MIT", "date-fns/date-fns"],
	["i18next", "MIT", "i18next/i18next"],
	["intl-pluralrules", "ISC", "eemeli/intl-pluralrules"],
	["MiniSearch", "MIT", "lucaong/minisearch"],
	["Zod", "MIT", "colinhacks/zod"],
	["Zustand", "MIT", "pmndrs/zustand"],
].map(([name, licence, repository]) => ({
	name,
	licence,
	url: `https://github.com/${repository}`,
}));
