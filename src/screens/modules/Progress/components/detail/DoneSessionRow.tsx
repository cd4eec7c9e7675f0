import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import ListRow from "@/components/ListRow";
import Separator from "@/components/Separator";
import type { DoneSession } from "@/domain/progress/practice";
import { useToday } from "@/hooks/useUserStore";
import { formatPracticeTime, formatSessionDuration } from "@/i18n/formatSession";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";
import DurationPill from "../DurationPill";

type Props = { session: DoneSession; isFirst: boolean; isLast: boolean };

/** One row of a virtualized list. The rows together look like a ListCard. */
function DoneSessionRow({ session, isFirst, isLast }: Props): ReactNode {
	const styles = useStyles();
	const navigation = useNavigation();
	const today = useToday();
	return (
		<View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
			<ListRow
				title={formatPracticeTime(session, today)}
				caption={session.note}
				onPress={() => navigation.navigate("Record", { sessionId: session.id })}
				trailing={
					<DurationPill
						text={formatSessionDuration(session)}
						hobbyId={session.hobbyId}
						date={session.practiceDate}
					/>
				}
			/>
			{!isLast && <Separator />}
		</View>
	);
}

export default memo(DoneSessionRow);

const useStyles = createThemedStyles((colors) => ({
	row: { paddingHorizontal: SPACING.md, backgroundColor: colors.surface },
	first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
	last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
