import type { Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import AppText from "@/components/AppText";
import { getListedDate } from "@/domain/records";
import { useUserState } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import {
	formatCompletionTime,
	formatSessionDuration,
	formatUsualLength,
} from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import { selectUsualLengthSec } from "@/store/selectors/sessionSelectors";

type Props = { session: Session };

export default function SessionCaption({ session }: Props): ReactNode {
	const usualLengthSec = useUserState((state) => selectUsualLengthSec(state, session.hobbyId));
	const durationsByStatus = {
		planned: formatUsualLength(usualLengthSec),
		skipped: null,
		done: formatSessionDuration(session),
	};
	return (
		<AppText variant="caption" color="textMuted">
			{joinCaption(formatStatus(session), durationsByStatus[session.status])}
		</AppText>
	);
}

function formatStatus(session: Session): string {
	const { status, practiceDate } = session;
	if (status === "done" && practiceDate !== null && practiceDate !== getListedDate(session)) {
		return getText("home.doneOn", { date: formatDate(practiceDate, "shortDate") });
	}
	const time = formatCompletionTime(session);
	return time === null ? getText(`session.status.${status}`) : getText("home.doneAt", { time });
}
