import { createContext, use } from "react";
import { DARK_COLORS, LIGHT_COLORS, type Palette } from "./colors";

type ColorScheme = "light" | "dark";
export type Theme = { scheme: ColorScheme; colors: Palette };

export const THEMES: Record<ColorScheme, Theme> = {
	light: { scheme: "light", colors: LIGHT_COLORS },
	dark: { scheme: "dark", colors: DARK_COLORS },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
	return use(ThemeContext);
}
