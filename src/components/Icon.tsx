import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeContext";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
	name: IconName;
	size?: number;
	color?: ColorName;
	/** A color outside the palette, such as a hobby's. It overrides `color`. */
	customColor?: string;
};

export default function Icon({
	name,
	size = 22,
	color = "textMuted",
	customColor,
}: Props): ReactNode {
	const { colors } = useTheme();
	return <Ionicons aria-hidden name={name} size={size} color={customColor ?? colors[color]} />;
}
