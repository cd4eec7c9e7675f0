import { createTransport, type Transporter } from "nodemailer";

/** Covers the connection, the greeting and the TLS handshake. */
export const SMTP_CONNECT_TIMEOUT_MS = 15_000;
const SMTP_IDLE_TIMEOUT_MS = 30_000;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Requires TLS except on loopback, because a reset link gives access to its account. */
export function createMailTransport(smtpUrl: string): Transporter {
	return createTransport({
		url: smtpUrl,
		requireTLS: !LOOPBACK_HOST_PATTERN.test(new URL(smtpUrl).hostname),
		connectionTimeout: SMTP_CONNECT_TIMEOUT_MS,
		socketTimeout: SMTP_IDLE_TIMEOUT_MS,
	});
}
