import type { WidgetService } from "@/services/widget";
import { buildSignedOutPages } from "./buildNoticePages";

/**
 * Publishes the signed-out state. Completions that are not imported yet stay in the widget for the
 * next sign-in. Never rejects.
 */
export async function clearWidget(widget: WidgetService): Promise<void> {
	// A failed read must not leave the user's plan on the home screen.
	const completions = await widget.readCompletions().catch(() => ({}));
	await widget
		.publishTimeline([{ startsAt: new Date(), pages: buildSignedOutPages() }], completions)
		.catch((error: unknown) => console.warn("clearWidget failed", error));
}
