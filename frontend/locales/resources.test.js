import { LANGUAGES } from "../domain/settings.js";
import { RESOURCE_LOADERS } from "./resources.js";

describe.each(["ui", "manual"])("the %s loader", (namespace) => {
	test.each(LANGUAGES)("of %s returns that language's file", (language) => {
		expect(RESOURCE_LOADERS[language][namespace]()).toBe(
			require(`./${language}/${namespace}.json`),
		);
	});
});
