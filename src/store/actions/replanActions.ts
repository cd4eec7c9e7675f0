import type { Session } from "@whittle/contract/records";
import type { Move } from "@/domain/planning/proposeMoves";
import { applyUserEdit } from "@/domain/records";
import { selectReplanMoves } from "../selectors/replanSelectors";
import type { UserStore } from "../userStore";
import { reconcilePlan } from "./reconcilePlan";
import { commitChanges } from "./recordChanges";

/** Applies the proposed moves, if there are any. */
export function replanWeek(store: UserStore): void {
	reconcilePlan(store);
	commitChanges(store, { sessions: selectReplanMoves(store.getState()).map(applyMove) });
}

export function applyMove({ session, date }: Move): Session {
	return applyUserEdit(session, { plannedDate: date });
}
