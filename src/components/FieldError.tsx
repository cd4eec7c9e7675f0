import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/metrics";
import AppText from "./AppText";
import Icon from "./Icon";

type Props = { message: string };

export default function FieldError({ message }: Props): ReactNode {
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(message);
	}, [message]);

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
	row: { flexDirection: "row", gap: SPACING.xs },
	message: { flex: 1 },
});
