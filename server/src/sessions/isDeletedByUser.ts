import type { Instant } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";

/** False for the planner's tombstone, which another phone's edit supersedes at any time. */
export function isDeletedByUser(session: Session): session is Session & { deletedAt: Instant } {
	return session.isUserEdited && session.deletedAt !== null;
}
