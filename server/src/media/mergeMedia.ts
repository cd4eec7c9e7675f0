import type { Media } from "@whittle/contract/records";
import { sortByLatest } from "../sync/timestamps";

/** The latest version wins, except that the upload's fields are immutable and deletion is final. */
export function mergeMedia(stored: Media, incoming: Media): Media {
	const [latest] = sortByLatest("updatedAt", stored, incoming);
	const deletedAt = stored.deletedAt ?? incoming.deletedAt;
	return {
		...latest,
		sessionId: stored.sessionId,
		kind: stored.kind,
		remoteKey: deletedAt === null ? stored.remoteKey : null,
		deletedAt,
	};
}
