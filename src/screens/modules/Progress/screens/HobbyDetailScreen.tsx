import sortBy from "lodash/sortBy";
import { type ReactNode, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import NavigationHeader from "@/components/NavigationHeader";
import Screen from "@/components/Screen";
import SectionTitle from "@/components/SectionTitle";
import { isDoneSession } from "@/domain/progress/practice";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { getText } from "@/i18n/getText";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { selectMediaOfSessions } from "@/store/selectors/mediaSelectors";
import { selectHobbySessions } from "@/store/selectors/sessionSelectors";
import { SPACING } from "@/theme/metrics";
import type { ScreenProps } from "@/types/navigation";
import DoneSessionRow from "../components/detail/DoneSessionRow";
import HobbySummary from "../components/detail/HobbySummary";
import JournalPreview from "../components/detail/JournalPreview";
import MonthCalendar from "../components/detail/MonthCalendar";

export default function HobbyDetailScreen({
	navigation,
	route,
}: ScreenProps<"HobbyDetail">): ReactNode {
	const { hobbyId, month } = route.params;
	const state = useFocusedUserState();
	const hobby = selectHobby(state, hobbyId);
	const sessions = useMemo(() => selectHobbySessions(state, hobbyId), [state, hobbyId]);
	const doneSessions = useMemo(
		() => sortBy(sessions.filter(isDoneSession), "practiceDate", "completedAt").reverse(),
		[sessions],
	);

	if (!hobby) {
		return (
			<Screen>
				<NavigationHeader />
				<EmptyState
					icon="trash-outline"
					title={getText("progress.hobbyMissingTitle")}
					message={getText("progress.hobbyMissingMessage")}
				/>
			</Screen>
		);
	}
	return (
		<Screen>
			<NavigationHeader
				trailing={
					<Button
						variant="plain"
						isCompact
						label={getText("progress.edit")}
						onPress={() => navigation.navigate("HobbyEditor", { hobbyId })}
					/>
				}
			/>
			<FlatList
				data={doneSessions}
				ListHeaderComponent={
					<View style={styles.header}>
						<HobbySummary hobby={hobby} sessions={sessions} />
						<MonthCalendar color={hobby.color} sessions={doneSessions} initialMonth={month} />
						<JournalPreview hobbyId={hobbyId} media={selectMediaOfSessions(state, sessions)} />
						<SectionTitle title={getText("progress.sessions")} />
					</View>
				}
				ListEmptyComponent={
					<Banner icon="sparkles-outline" message={getText("progress.noHistory")} />
				}
				renderItem={({ item, index }) => (
					<DoneSessionRow
						session={item}
						isFirst={index === 0}
						isLast={index === doneSessions.length - 1}
					/>
				)}
				contentContainerStyle={styles.content}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xl },
	header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
