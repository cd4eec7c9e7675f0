import { isNotDeleted } from "@/domain/records";
import { listRecords } from "@/utils/recordIndex";
import type { UserState } from "../userStore";

/** Reads every stored session, so only the first download's progress uses it. */
export function selectDownloadedSessionCount(state: UserState): number {
	return listRecords(state.sessions.byShard).filter(isNotDeleted).length;
}
