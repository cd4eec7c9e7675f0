import { type ReactElement, type ReactNode, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import HobbyChips from "@/components/HobbyChips";
import NavigationHeader from "@/components/NavigationHeader";
import Screen from "@/components/Screen";
import { parseSearchTerms } from "@/domain/journal/searchTerms";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { getText } from "@/i18n/getText";
import { selectHobbies, selectHobby } from "@/store/selectors/hobbySelectors";
import { type JournalEntry, selectJournal } from "@/store/selectors/journalSelectors";
import { selectSessionState } from "@/store/selectors/weekSelectors";
import { SPACING } from "@/theme/metrics";
import type { ScreenProps } from "@/types/navigation";
import EmptyJournal from "../components/EmptyJournal";
import EntryCard from "../components/EntryCard";
import MonthList, { type MonthListHandle } from "../components/MonthList";
import SearchField from "../components/SearchField";
import { usePagination } from "../hooks/usePagination";

export default function JournalScreen({ route }: ScreenProps<"Journal">): ReactNode {
	const state = useFocusedUserState();
	const listRef = useRef<MonthListHandle<JournalEntry>>(null);
	const [query, setQuery] = useState("");
	const [requestedHobbyId, setRequestedHobbyId] = useState(route.params?.hobbyId);
	const { minItemCount, loadNextPage, resetPagination } = usePagination();

	const hobbies = selectHobbies(state);
	const hasFilter = hobbies.length > 1;
	const filterHobby = hasFilter ? hobbies.find(({ id }) => id === requestedHobbyId) : undefined;
	const terms = useMemo(() => parseSearchTerms(query), [query]);
	const sections = selectJournal(state, {
		hobbyId: filterHobby?.id,
		terms,
		minEntryCount: minItemCount,
	});

	function resetList(): void {
		resetPagination();
		listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
	}

	function handleQueryChange(nextQuery: string): void {
		setQuery(nextQuery);
		resetList();
	}

	function handleHobbySelect(hobbyId: string | undefined): void {
		setRequestedHobbyId(hobbyId);
		resetList();
	}

	function renderEntry(entry: JournalEntry): ReactElement | null {
		const hobby = selectHobby(state, entry.session.hobbyId);
		if (!hobby) {
			return null;
		}
		const sessionState = selectSessionState(state, entry.session);
		return <EntryCard {...entry} hobby={hobby} sessionState={sessionState} terms={terms} />;
	}

	return (
		<Screen isEdgeToEdge>
			<NavigationHeader title={getText("journal.title")} />
			<View style={styles.controls}>
				<SearchField query={query} onQueryChange={handleQueryChange} />
				{hasFilter && (
					<HobbyChips
						hasAllOption
						hobbies={hobbies}
						selectedHobbyId={filterHobby?.id}
						onSelect={handleHobbySelect}
					/>
				)}
			</View>
			<KeyboardAvoidingView behavior="padding" style={styles.results}>
				{sections.length === 0 ? (
					<EmptyJournal
						query={query.trim()}
						filterHobby={filterHobby}
						onClearFilter={() => handleHobbySelect(undefined)}
					/>
				) : (
					<MonthList
						ref={listRef}
						testID="journal-list"
						sections={sections}
						keyExtractor={({ session }) => session.id}
						renderItem={({ item }) => renderEntry(item)}
						onEndReached={() => loadNextPage(sections)}
					/>
				)}
			</KeyboardAvoidingView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	controls: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
	results: { flex: 1 },
});
