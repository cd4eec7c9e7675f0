import type { FastifyInstance } from "fastify";
import { createBackgroundRunner } from "../http/backgroundRunner";
import { findAccountByEmail } from "../users/repository";
import { createMailTransport } from "./mailTransport";
import { issueResetToken } from "./repository";
import { buildResetMail } from "./resetMail";

const RETRY_DELAYS_MS = [1000, 5000, 15_000, 60_000, 5 * 60_000, 15 * 60_000];

/** Returns a function that mails a reset link in the background, if `email` has an account. */
export function createResetMailer(app: FastifyInstance): (email: string) => void {
	const { SMTP_URL, MAIL_FROM, PUBLIC_URL } = app.config;
	const transport = createMailTransport(SMTP_URL);
	const runInBackground = createBackgroundRunner(app);

	/** Each attempt issues a token of its own, so that a late mail's link is valid for a full hour. */
	async function sendResetMail(email: string): Promise<void> {
		const account = await findAccountByEmail(app.database, email);
		if (account) {
			const token = await issueResetToken(app.database, account.user.id);
			await transport.sendMail({
				from: MAIL_FROM,
				to: email,
				...buildResetMail(PUBLIC_URL, token),
			});
		}
	}

	return (email) => runInBackground("reset mail", () => sendResetMail(email), RETRY_DELAYS_MS);
}
