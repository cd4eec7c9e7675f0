import { getText } from "@/i18n/getText";
import type { Services } from "@/services/services";
import { selectUnsyncedCounts } from "@/store/selectors/syncSelectors";
import { formatUnsyncedItems } from "./formatUnsyncedItems";
import type { UserRuntime } from "./startUserRuntime";

/** Tells the user what signing out does to this phone's data. Resolves to true if they agree. */
export async function confirmSignOut(
	services: Services,
	{ store, sync, widget }: UserRuntime,
): Promise<boolean> {
	// The widget can hold completions that the store lacks.
	await widget.refreshWidget();
	const state = store.getState();
	const items = formatUnsyncedItems(selectUnsyncedCounts(state));
	// Changes that are neither stored nor synced would be lost. The write error's banner says so.
	if (items !== null && !(await store.flushWrites())) {
		return false;
	}
	// A signed-out phone pushes nothing, so this is the last sync before the next sign-in.
	void sync.syncNow();
	return services.requestConfirmation({
		title: getText("settings.signOutTitle", { email: state.user.email }),
		message:
			items === null
				? getText("settings.signOutSynced")
				: getText("settings.signOutUnsynced", { items }),
		confirmLabel: getText("settings.signOut"),
		cancelLabel: getText("common.cancel"),
	});
}
