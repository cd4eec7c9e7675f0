import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { SPACING } from "@/theme/metrics";
import AppText from "./AppText";
import Icon from "./Icon";

type Props = { message: string };

export default function FieldError({ message }: Props): ReactNode {
	useAnnouncement(message);

	return (
		<View style={styles.row}>
			<Icon name="alert-circle" size={16} color="error" />
			<AppText role="alert" variant="caption" color="error" style={styles.message}>
				{message}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	message: { flex: 1 },
});
