import type { WidgetTaskHandlerProps } from "react-native-android-widget";
import { buildSignedOutPages } from "@/observers/widget/buildNoticePages";
import { buildWidgetPages } from "@/observers/widget/buildWidgetPages";
import { selectWidgetPlan } from "@/observers/widget/selectWidgetPlan";
import type { WidgetController } from "@/observers/widget/startWidget";
import { completeSession } from "@/store/actions/completionActions";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import type { UserStore } from "@/store/userStore";
import { COMPLETE_SESSION_ACTION } from "./clickActions";
import { renderPages } from "./renderPages";

/** Resolves once the shared store is loaded, or to null when the user is signed out. */
export type GetUserRuntime = () => Promise<{ store: UserStore; widget: WidgetController } | null>;

/** Android may end the process once this resolves, so it awaits every write and publish. */
export async function handleWidgetTask(
	{ widgetAction, widgetInfo, clickAction, clickActionData, renderWidget }: WidgetTaskHandlerProps,
	getUserRuntime: GetUserRuntime,
): Promise<void> {
	if (widgetAction === "WIDGET_DELETED") {
		return;
	}
	const userRuntime = await getUserRuntime();
	if (!userRuntime) {
		renderWidget(renderPages(buildSignedOutPages(), widgetInfo.height));
		return;
	}

	const { store, widget } = userRuntime;
	reconcilePlan(store);
	if (clickAction === COMPLETE_SESSION_ACTION && typeof clickActionData?.sessionId === "string") {
		completeSession(store, clickActionData.sessionId);
	}
	await store.flushWrites();
	await widget.refreshWidget();

	// refreshWidget publishes only a changed plan, but an added or resized widget is not drawn yet.
	const plan = selectWidgetPlan(store.getState());
	renderWidget(renderPages(buildWidgetPages(plan), widgetInfo.height));
}
