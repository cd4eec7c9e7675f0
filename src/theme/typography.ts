import type { TextStyle } from "react-native";

export const FONT_FAMILIES = {
	regular: "Figtree_400Regular",
	medium: "Figtree_500Medium",
	semibold: "Figtree_600SemiBold",
	bold: "Figtree_700Bold",
} as const;

export const TEXT_STYLES = {
	screenTitle: {
		fontFamily: FONT_FAMILIES.bold,
		fontSize: 34,
		lineHeight: 41,
		letterSpacing: -0.5,
	},
	title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28 },
	section: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24 },
	bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
	body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 23 },
	label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
	detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
	captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 17 },
	caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 17 },
	small: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14 },
	timer: { fontFamily: FONT_FAMILIES.medium, fontSize: 60, fontVariant: ["tabular-nums"] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
