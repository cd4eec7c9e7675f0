import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import type { Lifecycle, Unsubscribe } from "@/services/system";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import type { UserStore } from "@/store/userStore";

/** Reconciles the plan now, at each midnight and on each return to the foreground. */
export function startPlanReconciler(store: UserStore, lifecycle: Lifecycle): Unsubscribe {
	let timeout: ReturnType<typeof setTimeout> | undefined;

	function reconcileAndSchedule(): void {
		reconcilePlan(store);
		const now = store.getNow();
		clearTimeout(timeout);
		timeout = setTimeout(
			reconcileAndSchedule,
			startOfDay(addDays(now, 1)).getTime() - now.getTime(),
		);
	}

	reconcileAndSchedule();
	const unsubscribe = lifecycle.subscribeToForeground(reconcileAndSchedule);
	return () => {
		clearTimeout(timeout);
		unsubscribe();
	};
}
