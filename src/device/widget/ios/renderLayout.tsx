import { Button, Capsule, HStack, Image, Link, Text, VStack } from "@expo/ui/swift-ui";
import {
	accessibilityHidden,
	accessibilityLabel,
	background,
	buttonStyle,
	containerBackground,
	contentShape,
	dynamicTypeSize,
	fixedSize,
	font,
	foregroundStyle,
	frame,
	lineLimit,
	multilineTextAlignment,
	padding,
	resizable,
	shapes,
	widgetAccentedRenderingMode,
	widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import { PlatformColor } from "react-native";
import type {
	NoticePage,
	PlanPage,
	WidgetCheckbox,
	WidgetCompletions,
	WidgetLink,
	WidgetPages,
	WidgetRow,
} from "@/services/widget";
import type { Palette } from "@/theme/colors";

/** WidgetKit renders its placeholder with none of these. */
type Props = {
	pages?: WidgetPages;
	theme?: { light: Palette; dark: Palette; logoUri: string };
	completions?: WidgetCompletions;
};

/**
 * The "widget" directive turns this function into source text that the widget extension evaluates.
 * It can use its parameters and the imports above under their own names, and nothing else: no
 * module constant, and no syntax that Babel compiles to a helper, such as array spread.
 *
 * The extension applies the modifiers of a Text twice, so padding belongs on a stack.
 */
export function renderLayout(props: Props, environment: WidgetEnvironment): ReactElement {
	"widget";
	const MARGIN = 16;
	const GAP = 8;
	const TARGET_SIZE = 44;
	const MAX_ROW_HEIGHT = 50;
	const fillWidth = frame({ maxWidth: Infinity, alignment: "leading" });
	const fillSpace = frame({ maxWidth: Infinity, maxHeight: Infinity });

	const { pages, theme, completions = {} } = props;
	if (!pages || !theme) {
		return renderPlaceholder();
	}
	const { logoUri } = theme;
	const page = environment.widgetFamily === "systemLarge" ? pages.large : pages.medium;
	const colors = environment.colorScheme === "dark" ? theme.dark : theme.light;
	// iOS 16 has no content margins, and neither interactive widgets nor container backgrounds.
	const isIos16 = !environment.widgetContentMargins;

	function renderPlaceholder(): ReactElement {
		const barStyle = foregroundStyle({ type: "hierarchical", style: "quaternary" });
		return (
			<VStack
				alignment="leading"
				spacing={MARGIN}
				modifiers={[fillSpace, containerBackground(PlatformColor("systemBackground"), "widget")]}
			>
				{[140, 240, 200].map((width) => (
					<Capsule key={width} modifiers={[barStyle, frame({ width, height: MARGIN })]} />
				))}
			</VStack>
		);
	}

	function renderHeader(title: string): ReactElement {
		return (
			<HStack
				spacing={GAP}
				modifiers={[frame({ height: TARGET_SIZE }), padding({ leading: MARGIN, trailing: GAP })]}
			>
				<Image
					uiImage={logoUri}
					modifiers={[
						resizable(),
						widgetAccentedRenderingMode("desaturated"),
						frame({ width: 24, height: 24 }),
						accessibilityHidden(),
					]}
				/>
				<Text modifiers={[font({ textStyle: "headline" }), fillWidth]}>{title}</Text>
				{page.cameraLink && renderCameraLink(page.cameraLink)}
			</HStack>
		);
	}

	function renderCameraLink(link: WidgetLink): ReactElement {
		// A tinted home screen draws all opaque colors alike, so a fill would hide the icon.
		const fill =
			environment.widgetRenderingMode === "fullColor" ? colors.primaryContainer : "clear";
		return (
			<Link destination={link.url} modifiers={[accessibilityLabel(link.label)]}>
				<Image
					systemName="camera.fill"
					size={14}
					color={colors.primary}
					modifiers={[
						frame({ width: 34, height: 34 }),
						background(fill, shapes.circle()),
						frame({ width: TARGET_SIZE, height: TARGET_SIZE }),
						contentShape(shapes.rectangle()),
					]}
				/>
			</Link>
		);
	}

	function isChecked(row: WidgetRow): boolean {
		return row.checkbox?.isChecked || row.sessionId in completions;
	}

	/** The extension merges the returned props into the displayed timeline entry. */
	function recordCompletion(sessionId: string): Props {
		const nextCompletions = Object.assign({}, completions);
		nextCompletions[sessionId] = new Date().toISOString();
		return { completions: nextCompletions };
	}

	function renderCheckbox(row: WidgetRow, checkbox: WidgetCheckbox): ReactElement {
		const label = accessibilityLabel(
			isChecked(row) ? checkbox.checkedLabel : checkbox.uncheckedLabel,
		);
		const icon = (
			<Image
				systemName={isChecked(row) ? "checkmark.circle.fill" : "circle"}
				color={row.color}
				modifiers={[
					font({ size: 28, weight: "light" }),
					frame({ minWidth: TARGET_SIZE, minHeight: 0, maxHeight: Infinity }),
					contentShape(shapes.rectangle()),
				]}
			/>
		);
		return isChecked(row) || isIos16 ? (
			<Link destination={row.link.url} modifiers={[label]}>
				{icon}
			</Link>
		) : (
			<Button
				target={row.sessionId}
				onPress={() => recordCompletion(row.sessionId)}
				modifiers={[buttonStyle("plain"), label]}
			>
				{icon}
			</Button>
		);
	}

	function renderRow(row: WidgetRow): ReactElement {
		const nameFont = font({ textStyle: "subheadline", weight: "semibold" });
		const nameStyle = foregroundStyle(isChecked(row) ? colors.textMuted : colors.text);
		return (
			<HStack
				key={row.sessionId}
				spacing={0}
				modifiers={[frame({ maxHeight: MAX_ROW_HEIGHT }), padding({ trailing: GAP })]}
			>
				<Link destination={row.link.url} modifiers={[accessibilityLabel(row.link.label)]}>
					<HStack
						spacing={GAP}
						modifiers={[
							padding({ leading: MARGIN, trailing: row.checkbox ? 0 : GAP }),
							fillSpace,
							contentShape(shapes.rectangle()),
						]}
					>
						<Capsule modifiers={[foregroundStyle(row.color), frame({ width: 4, height: 24 })]} />
						<Text modifiers={[nameFont, nameStyle, fillWidth]}>{row.name}</Text>
						<HStack modifiers={[fixedSize()]}>{renderCaption(row.caption)}</HStack>
					</HStack>
				</Link>
				{row.checkbox && renderCheckbox(row, row.checkbox)}
			</HStack>
		);
	}

	function renderCaption(text: string): ReactElement {
		return (
			<Text modifiers={[font({ textStyle: "footnote" }), foregroundStyle(colors.textMuted)]}>
				{text}
			</Text>
		);
	}

	function renderPlan(plan: PlanPage): ReactElement {
		const completionCount = plan.rows.filter((row) => row.sessionId in completions).length;
		// When today's rows overflow, the checked ones go last so that each can be reached.
		const rows =
			plan.rows.length > plan.rowCapacity
				? plan.rows.filter((row) => !isChecked(row)).concat(plan.rows.filter(isChecked))
				: plan.rows;
		return (
			<VStack spacing={0} modifiers={[lineLimit(1)]}>
				{renderHeader(plan.nextTitles[completionCount - 1] ?? plan.title)}
				<VStack spacing={0} modifiers={[frame({ maxHeight: Infinity, alignment: "top" })]}>
					{rows.slice(0, plan.rowCapacity).map(renderRow)}
				</VStack>
				<HStack modifiers={[fillWidth, padding({ horizontal: MARGIN })]}>
					{renderCaption(plan.overflowFooter)}
				</HStack>
			</VStack>
		);
	}

	function renderNotice(notice: NoticePage): ReactElement {
		return (
			<VStack spacing={0}>
				{renderHeader(notice.title)}
				<VStack
					spacing={4}
					modifiers={[
						multilineTextAlignment("center"),
						padding({ horizontal: MARGIN, bottom: GAP }),
						fillSpace,
					]}
				>
					<Text modifiers={[font({ textStyle: "headline" })]}>{notice.heading}</Text>
					{renderCaption(notice.message)}
				</VStack>
			</VStack>
		);
	}

	return (
		<VStack
			modifiers={[
				padding({ top: 6, bottom: 10 }),
				fillSpace,
				foregroundStyle(colors.text),
				dynamicTypeSize({ max: "xLarge" }),
				isIos16 ? background(colors.surface) : containerBackground(colors.surface, "widget"),
				widgetURL(page.homeUrl),
			]}
		>
			{page.kind === "plan" ? renderPlan(page) : renderNotice(page)}
		</VStack>
	);
}
