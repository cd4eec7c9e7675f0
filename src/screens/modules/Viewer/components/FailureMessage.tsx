import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Icon from "@/components/Icon";
import { getText } from "@/i18n/getText";
import { FIXED_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";

const ICONS = {
	downloadFailed: "cloud-download-outline",
	unreadable: "alert-circle-outline",
} as const;

type Props = { reason: keyof typeof ICONS; onRetry?: () => void };

/** Covers a page. Only its button takes touches, so a swipe still reaches the pager. */
export default function FailureMessage({ reason, onRetry }: Props): ReactNode {
	return (
		<View style={styles.page}>
			<View style={styles.text}>
				<Icon name={ICONS[reason]} size={42} color="primary" />
				<AppText role="heading" variant="title" isCentered isCompact>
					{getText(`media.failures.${reason}.title`)}
				</AppText>
				<AppText color="textMuted" isCentered isCompact>
					{getText(`media.failures.${reason}.message`)}
				</AppText>
			</View>
			{onRetry && <Button label={getText("common.retry")} onPress={onRetry} />}
		</View>
	);
}

const styles = StyleSheet.create({
	page: {
		...StyleSheet.absoluteFill,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.lg,
		padding: SPACING.lg,
		backgroundColor: FIXED_COLORS.black,
		pointerEvents: "box-none",
	},
	text: { alignItems: "center", gap: SPACING.sm, pointerEvents: "none" },
});
