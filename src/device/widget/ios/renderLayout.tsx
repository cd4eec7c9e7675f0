import type * as SwiftUi from "@expo/ui/swift-ui";
import type * as Modifiers from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import { PlatformColor } from "react-native";
import type {
	NoticeIcon,
	NoticePage,
	PlanPage,
	WidgetCheckbox,
	WidgetCompletions,
	WidgetPages,
	WidgetRow,
} from "@/services/widget";
import type { Palette } from "@/theme/colors";

// The widget extension defines these as globals. Importing them would add @expo/ui to the app.
declare const { Button, Capsule, HStack, Image, Link, Text, VStack }: typeof SwiftUi;
declare const {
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
}: typeof Modifiers;

/** WidgetKit renders its placeholder with none of these. */
type Props = {
	pages?: WidgetPages;
	theme?: { light: Palette; dark: Palette; logoUri: string };
	completions?: WidgetCompletions;
};

type CircledIconProps = { name: NoticeIcon | "camera.fill"; diameter: number; frameSize: number };

/**
 * The "widget" directive turns this function into source text that the widget extension evaluates.
 * It can use its parameters, PlatformColor and the globals above, and nothing else, so its
 * components are nested in it, from the outermost to the innermost. None can use a hook, or syntax
 * that Babel compiles to a helper, such as spread.
 *
 * The extension applies the modifiers of a Text twice, so padding belongs on a stack.
 */
export function renderLayout(props: Props, environment: WidgetEnvironment): ReactElement {
	"widget";
	const MARGIN = 16;
	const GAP = 8;
	const TARGET_SIZE = 44;
	const MAX_ROW_HEIGHT = 50;
	const fullWidthFrame = frame({ maxWidth: Infinity, alignment: "leading" });
	const fullSizeFrame = frame({ maxWidth: Infinity, maxHeight: Infinity });
	const rectangularTarget = contentShape(shapes.rectangle());

	const { pages, theme, completions = {} } = props;
	if (!pages || !theme) {
		return <Placeholder />;
	}
	const { logoUri } = theme;
	const page = environment.widgetFamily === "systemLarge" ? pages.large : pages.medium;
	const colors = environment.colorScheme === "dark" ? theme.dark : theme.light;
	// iOS 16 has no content margins, and neither interactive widgets nor container backgrounds.
	const isIos16 = !environment.widgetContentMargins;

	return (
		<VStack
			modifiers={[
				padding({ top: 6, bottom: 10 }),
				fullSizeFrame,
				foregroundStyle(colors.text),
				dynamicTypeSize({ max: "xLarge" }),
				isIos16 ? background(colors.surface) : containerBackground(colors.surface, "widget"),
				widgetURL(page.homeUrl),
			]}
		>
			{page.kind === "plan" ? <Plan plan={page} /> : <Notice notice={page} />}
		</VStack>
	);

	function Plan({ plan }: { plan: PlanPage }): ReactElement {
		const completionCount = plan.rows.filter((row) => row.sessionId in completions).length;
		return (
			<VStack spacing={0} modifiers={[lineLimit(1)]}>
				<Header title={plan.titlesByCompletionCount?.[completionCount] ?? plan.title} />
				<VStack spacing={0} modifiers={[frame({ maxHeight: Infinity, alignment: "top" })]}>
					{listVisibleRows(plan).map((row) => (
						<SessionRow key={row.sessionId} row={row} />
					))}
				</VStack>
				<HStack modifiers={[fullWidthFrame, padding({ horizontal: MARGIN })]}>
					<Caption text={plan.overflowFooter} />
				</HStack>
			</VStack>
		);
	}

	function Notice({ notice }: { notice: NoticePage }): ReactElement {
		const insets = padding({ horizontal: MARGIN, bottom: GAP });
		return (
			<VStack spacing={0}>
				<Header title={notice.title} />
				<VStack spacing={4} modifiers={[multilineTextAlignment("center"), insets, fullSizeFrame]}>
					{notice.icon && <CircledIcon name={notice.icon} diameter={64} frameSize={80} />}
					<Text modifiers={[font({ textStyle: "headline" })]}>{notice.heading}</Text>
					<Caption text={notice.message} />
				</VStack>
			</VStack>
		);
	}

	function Placeholder(): ReactElement {
		const surface = containerBackground(PlatformColor("systemBackground"), "widget");
		const barStyle = foregroundStyle({ type: "hierarchical", style: "quaternary" });
		return (
			<VStack alignment="leading" spacing={MARGIN} modifiers={[fullSizeFrame, surface]}>
				{[140, 240, 200].map((width) => (
					<Capsule key={width} modifiers={[barStyle, frame({ width, height: MARGIN })]} />
				))}
			</VStack>
		);
	}

	function Header({ title }: { title: string }): ReactElement {
		const { cameraLink } = page;
		const insets = padding({ leading: MARGIN, trailing: GAP });
		return (
			<HStack spacing={GAP} modifiers={[frame({ height: TARGET_SIZE }), insets]}>
				<Image
					uiImage={logoUri}
					modifiers={[
						resizable(),
						widgetAccentedRenderingMode("desaturated"),
						frame({ width: 24, height: 24 }),
						accessibilityHidden(),
					]}
				/>
				<Text modifiers={[font({ textStyle: "headline" }), fullWidthFrame]}>{title}</Text>
				{cameraLink && (
					<Link destination={cameraLink.url} modifiers={[accessibilityLabel(cameraLink.label)]}>
						<CircledIcon name="camera.fill" diameter={34} frameSize={TARGET_SIZE} />
					</Link>
				)}
			</HStack>
		);
	}

	function CircledIcon({ name, diameter, frameSize }: CircledIconProps): ReactElement {
		// A tinted home screen draws all opaque colors alike, so a fill would hide the icon.
		const isTinted = environment.widgetRenderingMode !== "fullColor";
		return (
			<Image
				systemName={name}
				size={diameter * 0.4}
				color={colors.primary}
				modifiers={[
					frame({ width: diameter, height: diameter }),
					background(isTinted ? "clear" : colors.primaryContainer, shapes.circle()),
					frame({ width: frameSize, height: frameSize }),
					rectangularTarget,
				]}
			/>
		);
	}

	function SessionRow({ row }: { row: WidgetRow }): ReactElement {
		const nameFont = font({ textStyle: "subheadline", weight: "semibold" });
		const nameColor = foregroundStyle(isChecked(row) ? colors.textMuted : colors.text);
		const linkInsets = padding({ leading: MARGIN, trailing: row.checkbox ? 0 : GAP });
		const rowFrame = frame({ maxHeight: MAX_ROW_HEIGHT });
		return (
			<HStack spacing={0} modifiers={[rowFrame, padding({ trailing: GAP })]}>
				<Link destination={row.link.url} modifiers={[accessibilityLabel(row.link.label)]}>
					<HStack spacing={GAP} modifiers={[linkInsets, fullSizeFrame, rectangularTarget]}>
						<Capsule modifiers={[foregroundStyle(row.color), frame({ width: 4, height: 24 })]} />
						<Text modifiers={[nameFont, nameColor, fullWidthFrame]}>{row.name}</Text>
						<HStack modifiers={[fixedSize()]}>
							<Caption text={row.caption} />
						</HStack>
					</HStack>
				</Link>
				{row.checkbox && <Checkbox row={row} checkbox={row.checkbox} />}
			</HStack>
		);
	}

	function Checkbox({ row, checkbox }: { row: WidgetRow; checkbox: WidgetCheckbox }): ReactElement {
		const label = isChecked(row) ? checkbox.checkedLabel : checkbox.uncheckedLabel;
		const icon = (
			<Image
				systemName={isChecked(row) ? "checkmark.circle.fill" : "circle"}
				color={row.color}
				modifiers={[
					font({ size: 28, weight: "light" }),
					frame({ minWidth: TARGET_SIZE, minHeight: 0, maxHeight: Infinity }),
					rectangularTarget,
				]}
			/>
		);
		return isChecked(row) || isIos16 ? (
			<Link destination={row.link.url} modifiers={[accessibilityLabel(label)]}>
				{icon}
			</Link>
		) : (
			<Button
				target={row.sessionId}
				onPress={() => recordCompletion(row.sessionId)}
				modifiers={[buttonStyle("plain"), accessibilityLabel(label)]}
			>
				{icon}
			</Button>
		);
	}

	function Caption({ text }: { text: string }): ReactElement {
		const captionFont = font({ textStyle: "footnote" });
		return <Text modifiers={[captionFont, foregroundStyle(colors.textMuted)]}>{text}</Text>;
	}

	function isChecked(row: WidgetRow): boolean {
		return row.checkbox?.isChecked || row.sessionId in completions;
	}

	/** When the rows overflow, the checked ones go last so that each can be reached. */
	function listVisibleRows({ rows, rowCapacity }: PlanPage): WidgetRow[] {
		if (rows.length <= rowCapacity) {
			return rows;
		}
		const uncheckedRows = rows.filter((row) => !isChecked(row));
		return uncheckedRows.concat(rows.filter(isChecked)).slice(0, rowCapacity);
	}

	/** The extension merges the returned props into the timeline's entries. */
	function recordCompletion(sessionId: string): Props {
		const nextCompletions = Object.assign({}, completions);
		nextCompletions[sessionId] = new Date().toISOString();
		return { completions: nextCompletions };
	}
}
