import { createWidgetService, registerWidgetHandler } from "@/device/widget/deviceWidget";
import { startReminders } from "@/observers/reminders/startReminders";
import { clearWidget } from "@/observers/widget/clearWidget";
import { startWidget } from "@/observers/widget/startWidget";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import { commitChanges, type LocalChanges } from "@/store/actions/recordChanges";
import { openUserStore } from "@/store/openUserStore";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import { TEST_USER } from "../builders";
import { createTestServices } from "../createTestServices";

/** Creates the app without its UI, on the platform's own widget service. Needs fake timers. */
export function createWidgetApp() {
	const services = { ...createTestServices(), widget: createWidgetService() };
	let userRuntime = null;
	let isSignedIn = true;

	async function getUserRuntime() {
		if (isSignedIn && !userRuntime) {
			const store = await openUserStore(TEST_USER, services);
			userRuntime = {
				store,
				widget: startWidget(store, services),
				reminders: startReminders(store, services),
			};
		}
		return userRuntime;
	}

	/** Opens the app at the local time `now`, adds `records` and returns its store. */
	async function openApp(now: string, records: LocalChanges = {}) {
		jest.setSystemTime(new Date(now));
		const { store, widget } = await getUserRuntime();
		commitChanges(store, records);
		reconcilePlan(store);
		await Promise.all([widget.refreshWidget(), store.flushWrites()]);
		return store;
	}

	/** Ends the process: the next store has only what is in storage at the time of the call. */
	async function killProcess() {
		services.storage = createFakeStorage(services.storage.values);
		await userRuntime?.widget.stop();
		await userRuntime?.reminders.stop();
		userRuntime = null;
	}

	/** Stores `records` as a process does that is killed before it updates the widget. */
	async function writeWithoutPublishing(records: LocalChanges) {
		await killProcess();
		const store = await openUserStore(TEST_USER, services);
		commitChanges(store, records);
		await store.closeStore();
	}

	async function signOut() {
		isSignedIn = false;
		await killProcess();
		await clearWidget(services);
	}

	const account = { restoreAccount: getUserRuntime, getState: () => ({ status: "ready" }) };
	registerWidgetHandler({ account, services });
	return { openApp, killProcess, writeWithoutPublishing, signOut };
}

/** Creates an app that was last open at the local time `now`, with `records`. */
export async function createClosedApp(now: string, records: LocalChanges = {}) {
	const app = createWidgetApp();
	await app.openApp(now, records);
	await app.killProcess();
	return app;
}
