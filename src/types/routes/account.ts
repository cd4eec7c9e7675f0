/** Both stacks have these screens, because a reset link can arrive in either. */
export type PasswordResetParams = {
	ForgotPassword: { email: string } | undefined;
	SetNewPassword: { token: string };
};

export type SignedOutParams = PasswordResetParams & {
	Welcome: undefined;
	SignIn: undefined;
	SignUp: undefined;
};

export type AccountParams = PasswordResetParams & {
	FirstDownload: undefined;
	Backup: undefined;
	ChangePassword: undefined;
	DeleteAccount: undefined;
};
