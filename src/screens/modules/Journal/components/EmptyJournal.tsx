import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import EmptyState from "@/components/EmptyState";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { getText } from "@/i18n/getText";

type Props = {
	query: string;
	/** Set while a filter hides the entries of other hobbies. */
	filterHobby: Hobby | undefined;
	onClearFilter: () => void;
};

export default function EmptyJournal({ query, filterHobby, onClearFilter }: Props): ReactNode {
	useAnnouncement(query === "" ? null : getText("journal.noMatchTitle"));

	if (query === "") {
		return (
			<EmptyState
				icon="book-outline"
				title={
					filterHobby
						? getText("journal.emptyHobbyTitle", { name: filterHobby.name })
						: getText("journal.emptyTitle")
				}
				message={getText("journal.emptyMessage")}
			/>
		);
	}
	return (
		<EmptyState
			title={getText("journal.noMatchTitle")}
			message={
				filterHobby
					? getText("journal.noHobbyMatchMessage", { name: filterHobby.name, query })
					: getText("journal.noMatchMessage", { query })
			}
			action={
				filterHobby && {
					label: getText("journal.searchAll"),
					variant: "accent",
					onPress: onClearFilter,
				}
			}
		/>
	);
}
