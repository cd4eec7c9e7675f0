import type { ReactElement } from "react";
import { type HexColor, TextWidget } from "react-native-android-widget";
import { TEXT_STYLES } from "@/theme/typography";

type Props = {
	text: string;
	/** Limited to the fonts that plugins/widgetPlugins.js bundles. */
	variant: "bodyStrong" | "label" | "caption" | "small";
	color: HexColor;
	textAlign?: "left" | "center";
	maxLines?: number;
	allowFontScaling?: boolean;
};

export default function Label({ variant, color, textAlign, ...textProps }: Props): ReactElement {
	const { fontFamily, fontSize } = TEXT_STYLES[variant];
	return (
		<TextWidget
			maxLines={1}
			truncate="END"
			style={{ fontFamily, fontSize, color, textAlign }}
			{...textProps}
		/>
	);
}
