import type { WidgetTaskHandlerProps } from "react-native-android-widget";
import { buildNoticePages, getNotice } from "@/observers/widget/buildNoticePages";
import { buildWidgetPages } from "@/observers/widget/buildWidgetPages";
import { selectWidgetPlan } from "@/observers/widget/selectWidgetPlan";
import type { Runtime } from "@/runtime/createRuntime";
import { flushAndReload } from "@/runtime/reloadOnTimeZoneChange";
import { completeSession } from "@/store/actions/completionActions";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import { COMPLETE_SESSION_ACTION } from "./clickActions";
import { renderPages } from "./renderPages";

/** Android may end the process once this resolves, so it awaits every write and native call. */
export async function handleWidgetTask(
	{ widgetAction, widgetInfo, clickAction, clickActionData, renderWidget }: WidgetTaskHandlerProps,
	{ account, services: { lifecycle } }: Runtime,
): Promise<void> {
	if (widgetAction === "WIDGET_DELETED") {
		return;
	}
	const userRuntime = await account.restoreAccount();
	if (!userRuntime) {
		const notice = getNotice(account.getState().status === "loadFailed" ? "outdated" : "signedOut");
		renderWidget(renderPages(buildNoticePages(notice, { hasCamera: false }), widgetInfo.height));
		return;
	}

	const { store, widget, reminders } = userRuntime;
	// A reload would drop a press that follows another one, or interrupt the user of the open app.
	const canReload = widgetAction === "WIDGET_UPDATE" && !lifecycle.isInForeground();
	if (canReload && lifecycle.hasTimeZoneChanged()) {
		// The new runtime's observers draw the widget and schedule the reminders in local time.
		await flushAndReload(lifecycle, store.flushWrites);
		return;
	}

	reconcilePlan(store);
	if (clickAction === COMPLETE_SESSION_ACTION && typeof clickActionData?.sessionId === "string") {
		completeSession(store, clickActionData.sessionId);
	}
	await store.flushWrites();
	await widget.refreshWidget();

	// refreshWidget publishes only a changed plan, but an added or resized widget is not drawn yet.
	const plan = selectWidgetPlan(store.getState());
	renderWidget(renderPages(buildWidgetPages(plan), widgetInfo.height));
	await reminders.refreshReminders();
}
