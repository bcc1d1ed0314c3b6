// Hermes has no Intl.PluralRules, and i18next must find it when it initialises.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { FALLBACK_LANGUAGE } from "../domain/settings.js";
import { RESOURCE_LOADERS } from "./resources.js";

/** An i18next backend that evaluates a bundled file the first time that it is needed. */
const bundledBackend = {
	type: "backend",
	init() {},
	read(language, namespace, callback) {
		callback(null, RESOURCE_LOADERS[language][namespace]());
	},
};

export function createI18n(language) {
	const i18n = createInstance().use(bundledBackend);
	i18n.init({
		lng: language,
		fallbackLng: FALLBACK_LANGUAGE,
		ns: "ui",
		defaultNS: "ui",
		initAsync: false,
		interpolation: { escapeValue: false },
		react: { useSuspense: false },
	});
	return i18n;
}
