import { createContext, useContext } from "react";

export const FormatterContext = createContext(null);

export function useFormatter() {
	return useContext(FormatterContext);
}
