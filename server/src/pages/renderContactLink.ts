import escape from "lodash/escape";
import parseAddresses from "nodemailer/lib/addressparser";

type ContactSettings = { CONTACT_EMAIL?: string; MAIL_FROM: string };

/** Links to the operator's address: CONTACT_EMAIL, or else the address in MAIL_FROM. */
export function renderContactLink({ CONTACT_EMAIL, MAIL_FROM }: ContactSettings): string {
	const [sender] = parseAddresses(MAIL_FROM, { flatten: true });
	const address = escape(CONTACT_EMAIL ?? sender?.address);
	return `<a href="mailto:${address}">${address}</a>`;
}
