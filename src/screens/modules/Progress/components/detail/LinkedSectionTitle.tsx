import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Button from "@/components/Button";
import SectionTitle from "@/components/SectionTitle";
import { ROW_GAP, SPACING } from "@/theme/metrics";

type Props = { title: string; linkLabel: string; onLinkPress: () => void };

export default function LinkedSectionTitle({ title, linkLabel, onLinkPress }: Props): ReactNode {
	return (
		<SectionTitle
			title={title}
			trailing={
				<Button
					variant="plain"
					isCompact
					label={linkLabel}
					onPress={onLinkPress}
					style={styles.link}
				/>
			}
		/>
	);
}

const styles = StyleSheet.create({
	// The touch target extends into the gaps around the title, so the row keeps its usual height.
	link: { marginVertical: -SPACING.sm, marginRight: -ROW_GAP },
});
