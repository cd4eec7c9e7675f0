import type { ReactNode } from "react";
import type { DateRange } from "@/domain/calendar/dateRange";
import { useToday, useUserStore } from "@/hooks/useUserStore";
import { formatDateRange } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { dismissAbsence } from "@/store/actions/noticeActions";
import { addTimeOff } from "@/store/actions/timeOffActions";
import { useTimeOffActions } from "../../hooks/useTimeOffActions";
import { previewRestoredStreak } from "../../utils/previewRestoredStreak";
import PromptCard from "./PromptCard";

type Props = { absence: DateRange };

export default function AbsenceCard({ absence }: Props): ReactNode {
	const store = useUserStore();
	const { saveRange } = useTimeOffActions();
	const range = formatDateRange(absence, useToday());
	const streakDays = previewRestoredStreak(store, (previewStore) =>
		addTimeOff(previewStore, absence),
	);

	return (
		<PromptCard
			title={getText("absence.title")}
			message={
				streakDays === null
					? getText("absence.message", { range })
					: getText("absence.streakMessage", { range, streakDays })
			}
			buttons={[
				{
					variant: "primary",
					label: getText("absence.confirm"),
					onPress: () => saveRange(absence),
				},
				{ label: getText("absence.dismiss"), onPress: () => dismissAbsence(store) },
			]}
		/>
	);
}
