export const LINK_PREFIX = "whittle://";
export const RESET_PASSWORD_PATH = "reset-password";
export const PRIVACY_PATH = "privacy";
export const DELETE_ACCOUNT_PATH = "delete-account";

export function buildResetPasswordUrl(token: string): string {
	return `${LINK_PREFIX}${RESET_PASSWORD_PATH}?token=${encodeURIComponent(token)}`;
}
