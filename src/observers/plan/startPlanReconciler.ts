import { addDays } from "date-fns/addDays";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import debounce from "lodash/debounce";
import { DAY_END_HOUR } from "@/domain/calendar/calendarDate";
import type { Lifecycle, Unsubscribe } from "@/services/system";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import type { UserStore } from "@/store/userStore";
import { subscribeToPlan } from "../subscribeToPlan";

const EDIT_DELAY_MS = 500;

/** Returns the next instant at which the store's `today` or `openDate` changes. */
function getNextDateChange(now: Date): Date {
	const midnight = startOfDay(now);
	return now.getHours() < DAY_END_HOUR
		? setHours(midnight, DAY_END_HOUR)
		: startOfDay(addDays(now, 1));
}

/** Reconciles the plan now, when the date changes, on each return to the foreground and after edits. */
export function startPlanReconciler(store: UserStore, lifecycle: Lifecycle): Unsubscribe {
	let timeout: ReturnType<typeof setTimeout> | undefined;

	function reconcileAndSchedule(): void {
		reconcilePlan(store);
		const now = store.getNow();
		clearTimeout(timeout);
		timeout = setTimeout(reconcileAndSchedule, getNextDateChange(now).getTime() - now.getTime());
	}

	reconcileAndSchedule();
	// An edited session counts toward its hobby's weekly count, which can make another one surplus.
	const reconcileAfterEdits = debounce(() => reconcilePlan(store), EDIT_DELAY_MS);
	const subscriptions = [
		lifecycle.subscribeToForeground(reconcileAndSchedule),
		subscribeToPlan(store, reconcileAfterEdits),
	];
	return () => {
		clearTimeout(timeout);
		reconcileAfterEdits.cancel();
		subscriptions.forEach((unsubscribe) => unsubscribe());
	};
}
