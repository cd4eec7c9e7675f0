import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import type { ButtonProps } from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import Card from "@/components/Card";
import { ROW_GAP } from "@/theme/metrics";

type Props = {
	title: string;
	message: string;
	buttons: readonly ButtonProps[];
	children?: ReactNode;
};

/** A proposal at the top of Home, with the buttons that answer it. */
export default function PromptCard({ title, message, buttons, children }: Props): ReactNode {
	return (
		<Card style={styles.card}>
			<View style={styles.text}>
				<AppText role="heading" variant="bodyStrong">
					{title}
				</AppText>
				<AppText variant="caption" color="textMuted">
					{message}
				</AppText>
			</View>
			{children}
			<ButtonRow buttons={buttons} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: ROW_GAP },
	text: { gap: 2 },
});
