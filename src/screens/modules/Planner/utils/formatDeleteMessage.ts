import type { Session } from "@whittle/contract/records";
import { hasNote } from "@/domain/records";
import { formatList } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";

/** Lists the user's work that deleting a hobby removes. A planned session is not work. */
export function formatDeleteMessage(sessions: readonly Session[], mediaCount: number): string {
	const counts = [
		{ kind: "sessions", count: sessions.filter(({ status }) => status === "done").length },
		{ kind: "notes", count: sessions.filter(hasNote).length },
		{ kind: "media", count: mediaCount },
	] as const;
	const items = counts
		.filter(({ count }) => count > 0)
		.map(({ kind, count }) => getText(`editor.deletedItems.${kind}`, { count }));
	return items.length === 0
		? getText("editor.deleteUnusedMessage")
		: getText("editor.deleteMessage", { items: formatList(items) });
}
