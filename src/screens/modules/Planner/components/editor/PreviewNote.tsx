import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Icon, { type IconName } from "@/components/Icon";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { SPACING } from "@/theme/metrics";

type Props = { icon: IconName; message: string };

export default function PreviewNote({ icon, message }: Props): ReactNode {
	useAnnouncement(message);
	return (
		<View style={styles.row}>
			<Icon name={icon} size={18} color="primary" />
			<AppText variant="caption" color="textMuted" style={styles.message}>
				{message}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	message: { flex: 1 },
});
