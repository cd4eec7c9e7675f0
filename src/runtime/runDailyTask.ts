import { reconcilePlan } from "@/store/actions/reconcilePlan";
import type { Runtime } from "./createRuntime";
import { flushAndReload } from "./reloadOnTimeZoneChange";
import type { UserRuntime } from "./startUserRuntime";

/** The system can end the task at any time, so the work that needs no network is done first. */
export async function runDailyTask({ account, services }: Runtime): Promise<void> {
	const userRuntime = await account.restoreAccount();
	if (!userRuntime) {
		return;
	}
	if (services.lifecycle.hasTimeZoneChanged()) {
		// The new runtime's observers register the reminders and publish the widget in local time.
		await flushAndReload(services.lifecycle, userRuntime.store.flushWrites);
		return;
	}
	await refreshLocalState(userRuntime);
	await userRuntime.sync.syncNow();
	await refreshLocalState(userRuntime);
}

async function refreshLocalState({ store, widget, reminders }: UserRuntime): Promise<void> {
	reconcilePlan(store);
	// This also imports the widget's completions, which cancel their reminders.
	await widget.refreshWidget();
	await reminders.refreshReminders();
	await store.flushWrites();
}
