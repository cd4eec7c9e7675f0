import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import type { MoveOption } from "@/store/selectors/moveSelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import MoveDateButton from "./MoveDateButton";

type Props = {
	title: string;
	options: readonly MoveOption[];
	suggestedDate: CalendarDate | undefined;
	onSelect: (date: CalendarDate) => void;
};

export default function MoveWeekPicker({
	title,
	options,
	suggestedDate,
	onSelect,
}: Props): ReactNode {
	return (
		<Card style={styles.card}>
			<AppText role="heading" variant="label" style={styles.title}>
				{title}
			</AppText>
			<View style={styles.dates}>
				{options.map((option) => (
					<MoveDateButton
						key={option.date}
						option={option}
						isSuggested={option.date === suggestedDate}
						onPress={() => onSelect(option.date)}
					/>
				))}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.sm, padding: ROW_GAP },
	title: { paddingHorizontal: SPACING.xs },
	dates: { flexDirection: "row", gap: 3 },
});
