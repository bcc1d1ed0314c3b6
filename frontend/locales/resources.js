/** `require` inside a function bundles a file without evaluating it at start-up. */
export const RESOURCE_LOADERS = {
	en: { ui: () => require("./en/ui.json"), manual: () => require("./en/manual.json") },
};
