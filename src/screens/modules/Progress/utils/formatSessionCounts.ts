import type { Session } from "@whittle/contract/records";
import { sumDurationSec } from "@/domain/progress/practice";
import { formatTotalDuration } from "@/i18n/formatDuration";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";

/** Returns a caption such as "7 sessions · 1 without a time". */
export function formatSessionCounts(sessions: readonly Session[]): string {
	const untimedCount = sessions.filter(({ durationSec }) => durationSec === null).length;
	return joinCaption(
		getText("session.count", { count: sessions.length }),
		untimedCount > 0 && getText("chart.untimedCount", { count: untimedCount }),
	);
}

/** Returns a caption such as "9 sessions · 13 h", without the time if none is known. */
export function formatPracticeTotals(sessions: readonly Session[]): string {
	const totalSec = sumDurationSec(sessions);
	return joinCaption(
		getText("session.count", { count: sessions.length }),
		totalSec !== null && formatTotalDuration(totalSec),
	);
}
