import { buildResetPasswordUrl } from "@whittle/contract/links";
import escape from "lodash/escape";
import type { Page } from "../pages/sendPage";

export function buildResetPage(token: string): Page {
	return {
		title: "Reset your password",
		bodyHtml: `<p class="summary">Continue in the app to choose a new one.</p>
<a class="button" href="${escape(buildResetPasswordUrl(token))}">Open Whittle</a>
<p class="note">Nothing happening? Open this page on the phone that has Whittle. The link works once, for one hour.</p>`,
	};
}
