import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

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
	const content = (
		<>
			{icon && <Icon name={icon} color={isDestructive ? "error" : "textMuted"} />}
			{leading}
			<View style={styles.text}>
				<AppText
					variant={leading ? "bodyStrong" : "body"}
					numberOfLines={leading ? 2 : undefined}
					color={isDestructive ? "error" : "text"}
				>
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
				<Touchable aria-expanded={isExpanded} onPress={() => onPress()} style={styles.content}>
					{content}
				</Touchable>
			) : (
				<View style={styles.content}>{content}</View>
			)}
			{trailing && <View>{trailing}</View>}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: ROW_GAP,
		minHeight: 54,
		paddingVertical: SPACING.sm,
	},
	text: { flex: 1 },
	value: { maxWidth: "40%", textAlign: "right" },
});
