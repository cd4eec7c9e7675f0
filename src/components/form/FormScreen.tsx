import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/metrics";
import AppText from "../AppText";
import NavigationHeader from "../NavigationHeader";
import Screen from "../Screen";
import ScrollContent from "../ScrollContent";

type Props = { title: string; message: string; children: ReactNode };

export default function FormScreen({ title, message, children }: Props): ReactNode {
	return (
		<Screen isModal>
			<NavigationHeader />
			<ScrollContent style={styles.content}>
				<View style={styles.heading}>
					<AppText role="heading" variant="screenTitle" isCompact>
						{title}
					</AppText>
					<AppText color="textMuted">{message}</AppText>
				</View>
				{children}
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
	heading: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
