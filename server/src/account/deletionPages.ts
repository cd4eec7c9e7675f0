import escape from "lodash/escape";
import type { Page } from "../pages/sendPage";

/** A failed submission: the address as it was typed, and why nothing was deleted. */
type FormFailure = { email: string; message: string };

export const ACCOUNT_DELETED_PAGE: Page = {
	title: "Your account is deleted",
	bodyHtml: `<p class="summary">Your hobbies, sessions, notes and media are erased from the server. Each of your phones erases its copy when Whittle next connects.</p>`,
};

export function buildDeletionFormPage(contactLinkHtml: string, failure?: FormFailure): Page {
	return {
		title: "Delete your account",
		bodyHtml: `<p class="summary">This erases your Whittle account with its hobbies, sessions, notes and media, from the server and from your phones. To keep a copy, export it in the app's Settings first.</p>
<form method="post">
	${failure ? `<p class="error" role="alert">${escape(failure.message)}</p>` : ""}
	<label class="field">E-mail <input name="email" type="email" autocomplete="username" value="${escape(failure?.email)}" required></label>
	<label class="field">Password <input name="password" type="password" autocomplete="current-password" required></label>
	<label class="checkbox"><input name="confirmation" type="checkbox" required> I understand that this can't be undone.</label>
	<button class="button destructive">Delete everything</button>
</form>
<p class="note">Forgot your password? Reset it from the app's sign-in screen, or write to ${contactLinkHtml} from your account's address.</p>`,
	};
}
