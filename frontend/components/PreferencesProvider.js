import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";
import { getLocaleTag } from "../domain/settings.js";
import { FormatterContext } from "../hooks/useFormatter.js";
import {
	ReducedMotionContext,
	useSystemReducedMotion,
} from "../hooks/useReducedMotion.js";
import { useServices, useSettingsStore, useStores } from "../hooks/useStores.js";
import { createFormatter } from "../locales/createFormatter.js";
import { createI18n } from "../locales/createI18n.js";
import { PaletteContext } from "../theme/PaletteContext.js";
import { DARK_PALETTE, LIGHT_PALETTE } from "../theme/palettes.js";

function LanguageProvider({ children }) {
	const language = useSettingsStore((state) => state.language);
	const [i18n] = useState(() => createI18n(language));

	useLayoutEffect(() => {
		if (i18n.language !== language) i18n.changeLanguage(language);
	}, [i18n, language]);

	return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

function FormatterProvider({ children }) {
	const { t, i18n } = useTranslation();
	const { languageTags, uses24HourClock } = useStores().devicePreferences;
	const units = useSettingsStore((state) => state.units);
	const localeTag = getLocaleTag(i18n.language, languageTags);
	const formatter = useMemo(
		() => createFormatter({ t, localeTag, units, uses24HourClock }),
		[t, localeTag, units, uses24HourClock],
	);
	return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

function PaletteProvider({ children }) {
	const { systemUi } = useServices();
	const appearance = useSettingsStore((state) => state.appearance);
	const systemScheme = useColorScheme();
	const scheme = appearance === "system" ? systemScheme : appearance;
	const palette = scheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE;

	useEffect(() => {
		systemUi.applyAppearance(appearance, palette.backgroundPage);
	}, [systemUi, appearance, palette]);

	return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** Provides the language, units, theme and motion preference to everything below it. */
export function PreferencesProvider({ children }) {
	return (
		<ReducedMotionContext value={useSystemReducedMotion()}>
			<LanguageProvider>
				<FormatterProvider>
					<PaletteProvider>{children}</PaletteProvider>
				</FormatterProvider>
			</LanguageProvider>
		</ReducedMotionContext>
	);
}
