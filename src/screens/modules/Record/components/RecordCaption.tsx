import type { Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import SessionCaption from "@/components/SessionCaption";
import { getDisplayDate } from "@/domain/records";
import { useToday } from "@/hooks/useUserStore";
import { formatRelativeDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { formatPracticeTime } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";

type Props = { session: Session };

export default function RecordCaption({ session }: Props): ReactNode {
	const today = useToday();
	const plannedText = joinCaption(
		formatRelativeDate(getDisplayDate(session) ?? today, today),
		session.status === "skipped" && getText("session.status.skipped"),
	);
	return (
		<SessionCaption
			session={session}
			text={session.status === "done" ? formatPracticeTime(session, today) : plannedText}
		/>
	);
}
