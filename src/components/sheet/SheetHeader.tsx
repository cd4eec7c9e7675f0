import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP, SPACING } from "@/theme/metrics";
import AppText from "../AppText";
import HobbyBadge from "../HobbyBadge";
import IconButton from "../IconButton";

/** In a narrower window, the badge and two buttons leave too little room for the title. */
const MIN_BADGE_WINDOW_WIDTH = 360;

export type SheetHeaderProps = {
	title: string;
	caption?: ReactNode;
	hobby?: Hobby;
	headerButton?: ReactNode;
	onClose: () => void;
};

export default function SheetHeader({
	title,
	caption,
	hobby,
	headerButton,
	onClose,
}: SheetHeaderProps): ReactNode {
	const styles = useStyles();
	const { width, fontScale } = useWindowDimensions();
	const hasBadge = !headerButton || width / fontScale >= MIN_BADGE_WINDOW_WIDTH;
	return (
		<View style={styles.header}>
			<View style={styles.handle} />
			<View style={styles.row}>
				{hobby && hasBadge && <HobbyBadge hobby={hobby} />}
				<View style={styles.text}>
					<AppText role="heading" variant="section" isCompact numberOfLines={3}>
						{title}
					</AppText>
					{typeof caption === "string" ? (
						<AppText variant="caption" color="textMuted">
							{caption}
						</AppText>
					) : (
						caption
					)}
				</View>
				{headerButton}
				<IconButton icon="close" label={getText("common.close")} onPress={onClose} />
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	header: { gap: ROW_GAP, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
	handle: {
		alignSelf: "center",
		width: 38,
		height: 5,
		borderRadius: RADIUS.full,
		backgroundColor: colors.separator,
	},
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	text: { flex: 1, paddingLeft: SPACING.xs },
}));
