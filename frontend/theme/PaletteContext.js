import { createContext, useContext } from "react";
import { LIGHT_PALETTE } from "./palettes.js";

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette() {
	return useContext(PaletteContext);
}
