export const LINK_PREFIX = "whittle://";
export const RESET_PASSWORD_PATH = "reset-password";

export function buildResetPasswordUrl(token: string): string {
	return `${LINK_PREFIX}${RESET_PASSWORD_PATH}?token=${encodeURIComponent(token)}`;
}
