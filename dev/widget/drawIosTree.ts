import { castArray, compact, escape } from "lodash";
import {
	buildCameraSvg,
	buildCheckedSvg,
	buildNoticeSvg,
	buildUncheckedSvg,
} from "@/device/widget/android/icons";
import { applyIosModifier, type Modifier, type View, wrapView } from "./applyIosModifier";
import { buildDiv, buildSvgImage, LOGO_SVG, type Style } from "./html";

/** A node of the tree that the widget extension's runtime passes to SwiftUI. */
export type IosNode = {
	type: string;
	props: {
		modifiers?: Modifier[];
		children?: IosNode | (IosNode | null)[];
		spacing?: number;
		text?: string;
		systemName?: keyof typeof SYMBOLS;
	};
};

/** SF Symbols are licensed for Apple's platforms only, so the Android icons replace them. */
const SYMBOLS = {
	airplane: { svg: buildNoticeSvg("airplane", "currentColor"), size: "1.3em" },
	calendar: { svg: buildNoticeSvg("calendar", "currentColor"), size: "1.3em" },
	"camera.fill": { svg: buildCameraSvg("currentColor"), size: "1.4em" },
	circle: { svg: buildUncheckedSvg("currentColor"), size: "1em" },
	"checkmark.circle.fill": { svg: buildCheckedSvg("currentColor", "white"), size: "1em" },
};

const FONT_FAMILY = "-apple-system, Helvetica, Arial, sans-serif";
const CORNER_RADIUS = 22;

/** Returns HTML that approximates how SwiftUI lays out `root` in a widget. */
export function drawIosTree(root: IosNode): string {
	return buildDiv(
		{ height: "100%", borderRadius: CORNER_RADIUS, overflow: "hidden", fontFamily: FONT_FAMILY },
		drawNode(root).html,
	);
}

function drawNode(node: IosNode): View {
	const { modifiers = [] } = node.props;
	return modifiers.reduce(applyIosModifier, drawContent(node));
}

function drawContent({ type, props }: IosNode): View {
	const children = compact(castArray(props.children)).map(drawNode);
	switch (type) {
		case "VStackView":
			return drawStack(children, { flexDirection: "column", gap: props.spacing });
		case "HStackView":
		case "LinkView":
		case "Button":
			return drawStack(children, { flexDirection: "row", gap: props.spacing });
		case "TextView":
			return createFixedView(
				buildDiv({ overflow: "hidden", textOverflow: "ellipsis" }, escape(props.text)),
			);
		case "CapsuleView":
			return createFlexibleView(
				buildDiv({ width: "100%", height: "100%", borderRadius: 999, background: "currentColor" }),
			);
		case "ImageView":
			return props.systemName ? drawSymbol(props.systemName) : drawLogo();
		default:
			throw new TypeError(`drawIosTree does not support the view type ${type}`);
	}
}

function drawStack(children: View[], style: Style): View {
	const content = {
		html: children.map(({ html }) => html).join(""),
		hasFlexibleWidth: children.some(({ hasFlexibleWidth }) => hasFlexibleWidth),
		hasFlexibleHeight: children.some(({ hasFlexibleHeight }) => hasFlexibleHeight),
	};
	return wrapView(content, { ...style, justifyContent: "start" });
}

function drawSymbol(name: keyof typeof SYMBOLS): View {
	const { svg, size } = SYMBOLS[name];
	return createFixedView(buildDiv({ display: "flex", width: size, height: size }, svg));
}

/** The logo is the only image that the layout reads from a file. */
function drawLogo(): View {
	return createFlexibleView(buildSvgImage(LOGO_SVG, { width: "100%", height: "100%" }));
}

function createFixedView(html: string): View {
	return { html, hasFlexibleWidth: false, hasFlexibleHeight: false };
}

function createFlexibleView(html: string): View {
	return { html, hasFlexibleWidth: true, hasFlexibleHeight: true };
}
