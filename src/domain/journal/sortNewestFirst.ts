import type { Session } from "@whittle/contract/records";
import orderBy from "lodash/orderBy";
import { getDisplayDate } from "../records";

/** The order of the Journal, the gallery and the search for the latest note. */
export function sortNewestFirst<T extends Session>(sessions: readonly T[]): T[] {
	return orderBy(sessions, [getDisplayDate, "completedAt", "id"], ["desc", "desc", "asc"]);
}
