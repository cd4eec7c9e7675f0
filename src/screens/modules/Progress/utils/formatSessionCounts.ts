import type { Session } from "@whittle/contract/records";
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
