import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { MAX_LIFT_MM } from "../domain/blockPlan.js";
import { RESOURCE_LOADERS } from "../locales/resources.js";
import { useFormatter } from "./useFormatter.js";

/** The manual in the current language, with its lengths in the user's units. */
export function useManualChapters() {
	const { i18n } = useTranslation();
	const { language } = i18n;
	const formatter = useFormatter();

	return useMemo(() => {
		const values = { maxLift: formatter.formatLength(MAX_LIFT_MM) };
		const interpolate = (text) =>
			i18n.services.interpolator.interpolate(text, values, language, {});

		return RESOURCE_LOADERS[language].manual().chapters.map((chapter) => ({
			...chapter,
			sections: chapter.sections.map((section) => ({
				...section,
				text: interpolate(section.text),
			})),
		}));
	}, [i18n, language, formatter]);
}
