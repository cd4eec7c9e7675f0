import { buildResetPasswordUrl, RESET_PASSWORD_PATH } from "@whittle/contract/links";

const INSTRUCTION = "Open this link on your phone to choose a new password for Whittle.";
const NOTICE =
	"The link works once, for one hour. If you didn't ask for it, ignore this e-mail: your password stays the same.";

type Mail = { subject: string; text: string; html: string };

/** Some mail clients remove links with a custom scheme, so it also links to the reset page. */
export function buildResetMail(publicUrl: string, token: string): Mail {
	const appUrl = buildResetPasswordUrl(token);
	const pageUrl = `${publicUrl}/${RESET_PASSWORD_PATH}?token=${token}`;
	return {
		subject: "Reset your Whittle password",
		text: [INSTRUCTION, appUrl, "If it doesn't open, use this one:", pageUrl, NOTICE].join("\n\n"),
		html: `<div style="max-width: 440px; margin: 0 auto; padding: 24px; font: 16px/1.5 system-ui, sans-serif; color: #1D1B26; background: #FFFFFF">
	<h1 style="font-size: 24px">Reset your password</h1>
	<p>${INSTRUCTION}</p>
	<p><a href="${appUrl}" style="display: inline-block; padding: 14px 24px; border-radius: 16px; background: #BE3D0E; color: #FFFFFF; font-weight: 600; text-decoration: none">Set a new password</a></p>
	<p>Button not working? <a href="${pageUrl}" style="color: #BE3D0E">Continue in your browser</a>.</p>
	<p style="font-size: 14px; color: #625F70">${NOTICE}</p>
</div>`,
	};
}
