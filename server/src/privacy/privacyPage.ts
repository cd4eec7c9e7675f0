import { DELETE_ACCOUNT_PATH } from "@whittle/contract/links";
import escape from "lodash/escape";
import type { Page } from "../pages/sendPage";

export function buildPrivacyPage(serverHost: string, contactLinkHtml: string): Page {
	return {
		title: "Privacy",
		bodyHtml: `<p class="summary">Whittle keeps your practice so that it is backed up and reaches your other phones. It has no advertising, analytics or tracking.</p>
<section>
	<h2>What is stored</h2>
	<ul>
		<li><b>Your account:</b> your e-mail address, when you joined, and a one-way hash of your password.</li>
		<li><b>Your practice:</b> hobbies, schedules, reminder times, time off, and sessions with their dates, times and notes.</li>
		<li><b>Your media:</b> the photos, videos and voice memos that you attach to a session.</li>
		<li><b>Identifiers:</b> random numbers for your account, for each phone and for each sign-in.</li>
		<li><b>Your network address:</b> a hash of it, for a short time, to limit password guessing. The server's access log may record the address too.</li>
	</ul>
</section>
<section>
	<h2>Where it is stored</h2>
	<ul>
		<li><b>On the server</b> at ${escape(serverHost)}, and in its backups. No other user can see it. It is not end-to-end encrypted, so the server's operator can.</li>
		<li><b>On your phones.</b> Signing out removes a phone's copy once the server confirms that all of it is backed up. Until then, the sign-in screen says that the phone keeps it, and offers to remove it.</li>
		<li><b>With the operator's mail provider,</b> which gets your address only when you ask for a password link.</li>
	</ul>
</section>
<section>
	<h2>What the app asks for</h2>
	<p>The camera and the microphone are used only to take a photo, a video or a voice memo. From your photo library, Whittle sees only what you pick. Reminders are scheduled on your phone.</p>
</section>
<section>
	<h2>Your choices</h2>
	<ul>
		<li><b>Export</b> your sessions and notes in Settings.</li>
		<li><b>Delete</b> a session or a hobby, and its notes and media go with it.</li>
		<li><b>Delete your account</b> in Settings or <a href="${DELETE_ACCOUNT_PATH}">on this site</a>. Your data is kept until then. It is erased from the server at once, from each phone when it next connects, and from the backups as they are replaced. Only one-way hashes of its random identifiers stay, so that no phone can bring it back.</li>
	</ul>
</section>
<section>
	<h2>Contact</h2>
	<p>For any question about your data, write to this server's operator at ${contactLinkHtml}.</p>
</section>`,
	};
}
