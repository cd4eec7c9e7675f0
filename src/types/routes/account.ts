/** Both stacks have these screens, because a reset link can arrive in either. */
export type PasswordResetParams = {
	ForgotPassword: { email: string } | undefined;
	SetNewPassword: { token: string };
};

export type SignedOutParams = PasswordResetParams & {
	Welcome: undefined;
	SignIn: { email: string } | undefined;
	SignUp: { email: string } | undefined;
};

export type AccountParams = PasswordResetParams & {
	FirstDownload: undefined;
	Backup: undefined;
	ChangePassword: undefined;
	DeleteAccount: undefined;
};
