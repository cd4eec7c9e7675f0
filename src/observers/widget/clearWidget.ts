import type { Services } from "@/services/services";
import { buildNoticePages, getNotice } from "./buildNoticePages";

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
	const pages = buildNoticePages(getNotice("signedOut"), { hasCamera: false });
	await widget.publishTimeline([{ startsAt: getNow(), pages }], completions).catch(reportError);
}
