import type { HexColor } from "react-native-android-widget";
import { type ColorName, DARK_COLORS, LIGHT_COLORS } from "@/theme/colors";

/** A theme palette, narrowed to the library's color type. */
export type HexPalette = Record<ColorName, HexColor>;

export const LIGHT_PALETTE = LIGHT_COLORS as HexPalette;
export const DARK_PALETTE = DARK_COLORS as HexPalette;
