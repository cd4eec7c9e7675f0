import { StyleSheet } from "react-native";
import { DARK_COLORS, LIGHT_COLORS, type Palette } from "./colors";
import { useTheme } from "./ThemeContext";

/** Builds a style sheet once for each color scheme, and returns a hook that selects one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
	buildStyles: (colors: Palette) => T,
): () => T {
	const stylesByScheme = {
		light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
		dark: StyleSheet.create(buildStyles(DARK_COLORS)),
	};
	return function useStyles() {
		return stylesByScheme[useTheme().scheme];
	};
}
