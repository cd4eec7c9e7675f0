import { createContext, use } from "react";
import { createPressFilter, type PressFilter } from "./createPressFilter";

/** The default filter records no touch, so outside a DoubleTapGuard it accepts every press. */
export const PressFilterContext = createContext(createPressFilter());

export function usePressFilter(): PressFilter {
	return use(PressFilterContext);
}
