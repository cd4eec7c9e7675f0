import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

const LEADING_WIDTH = 48;
/** The width of a long word at the default text size. With less, `trailing` wraps below the text. */
const MIN_TEXT_WIDTH = 96;
/** The same for a row with an `icon`, whose title is one of the app's own labels. */
const MIN_LABEL_WIDTH = 68;

type Props = {
	title: string;
	caption?: string;
	/** The current value of the setting that the row opens. */
	value?: string;
	icon?: IconName;
	leading?: ReactNode;
	/** Rendered outside the pressable area, so it can be a control of its own. */
	trailing?: ReactNode;
	hasChevron?: boolean;
	/** Set for a row that shows and hides the content below it. */
	isExpanded?: boolean;
	isDestructive?: boolean;
	onPress?: () => void;
};

export default function ListRow({
	title,
	caption,
	value,
	icon,
	leading,
	trailing,
	hasChevron,
	isExpanded,
	isDestructive,
	onPress,
}: Props): ReactNode {
	const { fontScale } = useWindowDimensions();
	const leadingWidth = icon || leading ? LEADING_WIDTH : 0;
	const minTextWidth = (icon ? MIN_LABEL_WIDTH : MIN_TEXT_WIDTH) * fontScale;
	const contentStyle = [styles.content, { flexBasis: leadingWidth + minTextWidth }];
	const content = (
		<>
			{icon && <Icon name={icon} color={isDestructive ? "error" : "textMuted"} />}
			{leading}
			<View style={styles.text}>
				<AppText variant={leading ? "bodyStrong" : "body"} color={isDestructive ? "error" : "text"}>
					{title}
				</AppText>
				{caption ? (
					<AppText variant="caption" color="textMuted" numberOfLines={3}>
						{caption}
					</AppText>
				) : null}
			</View>
			{value ? (
				<AppText variant="detail" color="textMuted" style={styles.value}>
					{value}
				</AppText>
			) : null}
			{hasChevron && <Icon name="chevron-forward" size={18} />}
			{isExpanded !== undefined && (
				<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
			)}
		</>
	);
	return (
		<View style={styles.row}>
			{onPress ? (
				<Touchable aria-expanded={isExpanded} onPress={() => onPress()} style={contentStyle}>
					{content}
				</Touchable>
			) : (
				<View style={contentStyle}>{content}</View>
			)}
			{trailing && <View style={styles.trailing}>{trailing}</View>}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
	content: {
		flexGrow: 1,
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: ROW_GAP,
		minHeight: 54,
		paddingVertical: SPACING.sm,
	},
	text: { flex: 1 },
	trailing: { marginLeft: "auto", paddingVertical: SPACING.sm },
	value: { maxWidth: "40%", textAlign: "right" },
});
