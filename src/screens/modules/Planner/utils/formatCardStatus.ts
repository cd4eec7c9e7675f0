import type { Session } from "@whittle/contract/records";
import { getDisplayDate } from "@/domain/records";
import { formatDate } from "@/i18n/formatDate";
import { formatCompletionTime } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";

/** Returns the status, with the time of a done session, or its date if that is not the card's. */
export function formatCardStatus(session: Session): string {
	const { status, practiceDate } = session;
	if (status === "done" && practiceDate !== null && practiceDate !== getDisplayDate(session)) {
		return getText("home.doneOn", { date: formatDate(practiceDate, "shortDate") });
	}
	const time = formatCompletionTime(session);
	return time === null ? getText(`session.status.${status}`) : getText("home.doneAt", { time });
}
