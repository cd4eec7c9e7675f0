import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import { getText } from "@/i18n/getText";
import type { Backlog } from "@/store/selectors/backlogSelectors";
import AbsenceCard from "./AbsenceCard";
import ReplanCard from "./ReplanCard";

type Props = { backlog: Backlog };

function BacklogCards({ backlog }: Props): ReactNode {
	const navigation = useNavigation();
	const { missedCount, absence, moves, isReplanPartial } = backlog;
	return (
		<>
			{absence && <AbsenceCard absence={absence} />}
			{moves.length > 0 && (
				<ReplanCard moves={moves} isPartial={isReplanPartial} isPrimary={!absence} />
			)}
			{moves.length === 0 && missedCount > 0 && (
				<ListCard>
					<ListRow
						icon="calendar-clear-outline"
						hasChevron
						title={getText("review.missedCount", { count: missedCount })}
						value={getText("review.open")}
						onPress={() => navigation.navigate("Review")}
					/>
				</ListCard>
			)}
		</>
	);
}

// Each render previews an action, so expanding a card must not cause one.
export default memo(BacklogCards);
