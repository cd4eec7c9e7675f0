import { formatList } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import type { UnsyncedCounts } from "@/store/selectors/syncSelectors";

const COUNT_NAMES = ["changeCount", "mediaCount", "stopwatchCount"] as const;

/** Returns a list such as "2 changes and 1 media file", or null if every count is 0. */
export function formatUnsyncedItems(counts: UnsyncedCounts): string | null {
	const items = COUNT_NAMES.filter((name) => counts[name] > 0).map((name) =>
		getText(`backup.${name}`, { count: counts[name] }),
	);
	return items.length === 0 ? null : formatList(items);
}
