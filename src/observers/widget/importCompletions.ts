import type { Instant } from "@whittle/contract/primitives";
import isEmpty from "lodash/isEmpty";
import isEqual from "lodash/isEqual";
import type { WidgetCompletions, WidgetService } from "@/services/widget";
import { completeSession } from "@/store/actions/completionActions";
import { selectSession } from "@/store/selectors/sessionSelectors";
import type { UserStore } from "@/store/userStore";

type ImportResult = "empty" | "written" | "writeFailed";

/** Applies the widget's completions to the store, and waits until they are written to storage. */
export async function importCompletions(
	store: UserStore,
	widget: WidgetService,
): Promise<ImportResult> {
	let writtenCompletions: WidgetCompletions = {};
	let completions = await widget.readCompletions();
	// The widget can record another completion during the write.
	while (!isEqual(completions, writtenCompletions)) {
		for (const [sessionId, completedAt] of Object.entries(completions)) {
			applyCompletion(store, sessionId, completedAt);
		}
		if (!(await store.flushWrites())) {
			return "writeFailed";
		}
		writtenCompletions = completions;
		completions = await widget.readCompletions();
	}
	return isEmpty(completions) ? "empty" : "written";
}

/** Ignores a session that was completed or reopened after `completedAt`, so that Undo holds. */
function applyCompletion(store: UserStore, sessionId: string, completedAt: Instant): void {
	const statusVersions = selectSession(store.getState(), sessionId)?.fieldVersions.status;
	if (Object.values(statusVersions ?? {}).every((editedAt) => editedAt < completedAt)) {
		completeSession(store, sessionId, new Date(completedAt));
	}
}
