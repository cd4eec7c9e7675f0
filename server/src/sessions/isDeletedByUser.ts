import type { Session } from "@whittle/contract/records";

/** False for the planner's tombstone, which deletes no media. */
export function isDeletedByUser(session: Session): boolean {
	return session.isUserEdited && session.deletedAt !== null;
}
