import { buildDiv, type Style } from "./html";

/** A drawn SwiftUI view. A flexible one takes all the space that its parent offers on that axis. */
export type View = {
	html: string;
	hasFlexibleWidth: boolean;
	hasFlexibleHeight: boolean;
	maxHeight?: number;
};

/** The parameters of the @expo/ui modifiers that the layout uses. */
export type Modifier = {
	$type: string;
	width?: number;
	height?: number;
	minWidth?: number;
	maxWidth?: "infinity";
	maxHeight?: number | "infinity";
	alignment?: "leading" | "top" | "center";
	top?: number;
	bottom?: number;
	leading?: number;
	trailing?: number;
	horizontal?: number;
	style?: { color: string };
	shape?: string;
	textStyle?: keyof typeof TEXT_STYLES;
	size?: number;
	weight?: string;
};

/** At the default Dynamic Type size. */
const TEXT_STYLES = {
	headline: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
	subheadline: { fontSize: 15, lineHeight: 20 },
	footnote: { fontSize: 13, lineHeight: 18 },
};

/** These do not change a full-color widget at the default text size. */
const INVISIBLE_MODIFIERS = [
	"accessibilityHidden",
	"accessibilityLabel",
	"buttonStyle",
	"contentShape",
	"dynamicTypeSize",
	"fixedSize",
	"resizable",
	"widgetAccentedRenderingMode",
	"widgetURL",
];

/** Returns `view` centered in a box with `style`. */
export function wrapView(view: View, style: Style): View {
	const { hasFlexibleWidth, hasFlexibleHeight, maxHeight } = view;
	const boxStyle = {
		display: "flex",
		alignItems: "center",
		justifyContent: "center",
		...(hasFlexibleWidth && { width: "100%", minWidth: 0 }),
		...(hasFlexibleHeight && { height: "100%", minHeight: 0, maxHeight }),
		maxWidth: "100%",
	};
	return { ...view, html: buildDiv({ ...boxStyle, ...style }, view.html) };
}

/** As in SwiftUI, each modifier wraps the result of the previous one. */
export function applyIosModifier(view: View, modifier: Modifier): View {
	if (INVISIBLE_MODIFIERS.includes(modifier.$type)) {
		return view;
	}
	return modifier.$type === "frame"
		? applyFrame(view, modifier)
		: wrapView(view, getStyle(modifier));
}

function applyFrame(view: View, frame: Modifier): View {
	const { width, height, minWidth, maxWidth, maxHeight, alignment } = frame;
	const hasFlexibleWidth = width === undefined && (maxWidth !== undefined || view.hasFlexibleWidth);
	const hasFlexibleHeight =
		height === undefined && (maxHeight !== undefined || view.hasFlexibleHeight);
	return wrapView(
		{
			...view,
			hasFlexibleWidth,
			hasFlexibleHeight,
			...(typeof maxHeight === "number" && { maxHeight }),
		},
		{
			...(width !== undefined && { width, minWidth: width }),
			...(height !== undefined && { height, minHeight: height }),
			...(minWidth !== undefined && { minWidth }),
			...(alignment === "leading" && { justifyContent: "start" }),
			...(alignment === "top" && { alignItems: "start" }),
		},
	);
}

function getStyle(modifier: Modifier): Style {
	switch (modifier.$type) {
		case "padding":
			return {
				paddingTop: modifier.top,
				paddingBottom: modifier.bottom,
				paddingLeft: modifier.leading ?? modifier.horizontal,
				paddingRight: modifier.trailing ?? modifier.horizontal,
			};
		case "font":
			return {
				fontSize: modifier.size,
				...(modifier.textStyle && TEXT_STYLES[modifier.textStyle]),
				...(modifier.weight === "semibold" && { fontWeight: "600" }),
			};
		case "foregroundStyle":
			return { color: modifier.style?.color };
		case "background":
		case "containerBackground":
			return {
				background: modifier.style?.color,
				borderRadius: modifier.shape === "circle" ? "50%" : 0,
			};
		case "lineLimit":
			return { whiteSpace: "nowrap" };
		case "multilineTextAlignment":
			return { textAlign: modifier.alignment };
		default:
			throw new TypeError(`applyIosModifier does not support the modifier ${modifier.$type}`);
	}
}
