import type { Services } from "@/services/services";
import { buildSignedOutPages } from "./buildNoticePages";

/**
 * Publishes the signed-out state. Completions that are not imported yet stay in the widget for the
 * next sign-in. Never rejects.
 */
export async function clearWidget({
	widget,
	getNow,
	reportError,
}: Pick<Services, "widget" | "getNow" | "reportError">): Promise<void> {
	// A failed read must not leave the user's plan on the home screen.
	const completions = await widget.readCompletions().catch((error: unknown) => {
		reportError(error);
		return {};
	});
	await widget
		.publishTimeline([{ startsAt: getNow(), pages: buildSignedOutPages() }], completions)
		.catch(reportError);
}
