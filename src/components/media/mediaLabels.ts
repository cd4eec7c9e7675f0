import { formatClock } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import type { StoredMedia } from "@/store/storedRecords";
import type { IconName } from "../Icon";

type UploadBadge = { icon: IconName; text: string };

/** Returns null once the server has the file. */
export function getUploadBadge({ uploadState, syncError }: StoredMedia): UploadBadge | null {
	if (uploadState === "uploaded") {
		return null;
	}
	return syncError === undefined
		? { icon: "cloud-upload-outline", text: getText("media.pending") }
		: { icon: "alert-circle", text: getText("media.localOnly") };
}

/** Returns an accessibility label such as "Video, 1:15, Pending". */
export function formatMediaLabel(media: StoredMedia): string {
	const duration = media.durationSec === null ? null : formatClock(media.durationSec);
	return [getText(`media.kinds.${media.kind}`), duration, getUploadBadge(media)?.text]
		.filter(Boolean)
		.join(", ");
}
