import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { FLOATING_SHADOW, RADIUS, ROW_GAP, SPACING } from "@/theme/metrics";
import AppText from "./AppText";
import Button from "./Button";
import Icon, { type IconName } from "./Icon";

type Props = {
	icon: IconName;
	message: string;
	action?: { label: string; onPress: () => void };
	/** Set for a banner that is drawn over content, which can have the banner's own color. */
	isFloating?: boolean;
};

export default function Banner({ icon, message, action, isFloating }: Props): ReactNode {
	const styles = useStyles();
	return (
		<View style={[styles.banner, isFloating && styles.floating]}>
			<Icon name={icon} color="primary" />
			<AppText role="alert" variant="detail" style={styles.message}>
				{message}
			</AppText>
			{action && <Button variant="plain" isCompact style={styles.action} {...action} />}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: ROW_GAP,
		paddingHorizontal: SPACING.md,
		borderRadius: RADIUS.card,
		backgroundColor: colors.primaryContainer,
	},
	floating: { borderWidth: 1, borderColor: colors.primary, boxShadow: FLOATING_SHADOW },
	message: { flex: 1, paddingVertical: ROW_GAP },
	action: { maxWidth: "32%", minWidth: 44, paddingHorizontal: 0 },
}));
