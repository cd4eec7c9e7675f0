import { escape } from "lodash";
import { buildDiv, buildSvgImage, LOGO_SVG, type Style } from "./html";

type Size = number | "match_parent" | "wrap_content";
type Insets = { top: number; right: number; bottom: number; left: number };

/** The part of the output of react-native-android-widget's buildWidgetTree that the layout uses. */
export type AndroidNode = {
	type: string;
	children: AndroidNode[];
	props: {
		width?: Size;
		height?: Size;
		weight?: number;
		margin?: Insets;
		padding?: Insets;
		backgroundColor?: string;
		borderRadius?: { topLeft: number };
		orientation?: "HORIZONTAL" | "VERTICAL";
		gravity?: number;
		separator?: { size: number };
		text?: string;
		color?: string;
		fontFamily?: string;
		fontSize?: number;
		textAlign?: string;
		maxLines?: number;
		svgString?: string;
	};
};

/** The bits of android.view.Gravity. */
const HORIZONTAL_GRAVITY = { mask: 0x07, center: 0x01 };
const VERTICAL_GRAVITY = { mask: 0x70, center: 0x10 };

/** Returns HTML that approximates how Android lays out `node`. */
export function drawAndroidTree({ type, props, children }: AndroidNode): string {
	const viewStyle = getViewStyle(props);
	const content = children.map(drawAndroidTree).join("");
	switch (type) {
		case "LinearLayoutWidget":
		case "ListWidget":
			return buildDiv({ ...viewStyle, ...getLinearLayoutStyle(props) }, content);
		case "TextWidget":
			return buildDiv({ ...viewStyle, ...getTextStyle(props) }, escape(props.text));
		case "SvgWidget":
			// The logo is the only SVG that the layout passes as an asset.
			return buildSvgImage(props.svgString ?? LOGO_SVG, viewStyle);
		default:
			throw new TypeError(`drawAndroidTree does not support the view type ${type}`);
	}
}

function getViewStyle(props: AndroidNode["props"]): Style {
	return {
		flex: `${props.weight ?? 0} 0 auto`,
		width: toCssSize(props.width),
		height: toCssSize(props.height),
		maxWidth: "100%",
		margin: toCssInsets(props.margin),
		padding: toCssInsets(props.padding),
		background: props.backgroundColor,
		borderRadius: props.borderRadius?.topLeft,
		overflow: "hidden",
	};
}

function getLinearLayoutStyle({
	orientation,
	gravity = 0,
	separator,
}: AndroidNode["props"]): Style {
	const isHorizontal = orientation === "HORIZONTAL";
	const [horizontal, vertical] = [HORIZONTAL_GRAVITY, VERTICAL_GRAVITY].map(({ mask, center }) =>
		(gravity & mask) === center ? "center" : "start",
	);
	return {
		display: "flex",
		flexDirection: isHorizontal ? "row" : "column",
		justifyContent: isHorizontal ? horizontal : vertical,
		alignItems: isHorizontal ? vertical : horizontal,
		gap: separator?.size,
	};
}

function getTextStyle(props: AndroidNode["props"]): Style {
	const { color, fontFamily, fontSize, textAlign, maxLines } = props;
	const whiteSpace = maxLines === 1 ? "nowrap" : "normal";
	return { color, fontFamily, fontSize, textAlign, whiteSpace, textOverflow: "ellipsis" };
}

function toCssSize(size: Size = "wrap_content"): string | number {
	return typeof size === "number" ? size : { match_parent: "100%", wrap_content: "auto" }[size];
}

function toCssInsets(insets: Insets | undefined): string | undefined {
	return insets && `${insets.top}px ${insets.right}px ${insets.bottom}px ${insets.left}px`;
}
