import type { ReactNode } from "react";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import SectionTitle from "@/components/SectionTitle";
import { getDisplayDate } from "@/domain/records";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDateRange, formatRelativeDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { selectSession } from "@/store/selectors/sessionSelectors";
import { selectRefusedRecords } from "@/store/selectors/syncSelectors";
import type { UserState } from "@/store/userStore";

const MAX_ROW_COUNT = 50;

type RejectedRecord = ReturnType<typeof selectRefusedRecords>[number];

export default function RejectedRecords(): ReactNode {
	const state = useFocusedUserState();
	const records = selectRefusedRecords(state);
	if (records.length === 0) {
		return null;
	}
	return (
		<>
			<SectionTitle title={joinCaption(getText("backup.rejected"), String(records.length))} />
			<ListCard>
				{records.slice(0, MAX_ROW_COUNT).map((record) => (
					<ListRow
						key={record.id}
						title={describeRecord(state, record)}
						caption={record.syncError}
					/>
				))}
			</ListCard>
		</>
	);
}

function describeRecord(state: UserState, record: RejectedRecord): string {
	if ("sessionId" in record) {
		const session = selectSession(state, record.sessionId);
		return joinCaption(
			getText("backup.mediaFile"),
			session ? describeRecord(state, session) : null,
		);
	}
	if ("hobbyId" in record) {
		const date = formatRelativeDate(getDisplayDate(record) ?? state.today, state.today);
		return joinCaption(selectHobby(state, record.hobbyId)?.name ?? null, date);
	}
	if ("endDate" in record) {
		return joinCaption(getText("backup.timeOff"), formatDateRange(record, state.today));
	}
	if ("name" in record) {
		return record.deletedAt === null ? record.name : getText("backup.deletedHobby");
	}
	return getText("backup.accountSettings");
}
