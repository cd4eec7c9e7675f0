import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Icon, { type IconName } from "@/components/Icon";
import { ROW_GAP } from "@/theme/metrics";

type Props = { icon?: IconName; message: string };

/** The content of a section that has nothing to show yet. */
export default function HintCard({ icon, message }: Props): ReactNode {
	return (
		<Card style={styles.card}>
			{icon && <Icon name={icon} />}
			<AppText variant="detail" color="textMuted" style={styles.message}>
				{message}
			</AppText>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: ROW_GAP, width: "100%" },
	message: { flex: 1 },
});
