import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { TEXT_STYLES, type TextVariant } from "@/theme/typography";

type Props = TextProps & {
	variant?: TextVariant;
	color?: ColorName;
	isCentered?: boolean;
	/** Limits the system's text scale, for text inside a control of fixed width. */
	isCompact?: boolean;
};

export default function AppText({
	variant = "body",
	color = "text",
	isCentered,
	isCompact,
	style,
	...textProps
}: Props): ReactNode {
	const { colors } = useTheme();
	return (
		<Text
			maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
			{...textProps}
			style={[
				TEXT_STYLES[variant],
				{ color: colors[color] },
				isCentered && { textAlign: "center" },
				style,
			]}
		/>
	);
}
