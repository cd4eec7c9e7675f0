import { z } from "zod";
import { MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "./limits";
import { countCharacters, idSchema } from "./primitives";
import { userSchema } from "./records";

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

const newPasswordSchema = z.string().refine((password) => {
	const length = countCharacters(password);
	return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
}, `must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`);

/** A password that is too short is reported as wrong, like any other mistyped one. */
const currentPasswordSchema = z
	.string()
	.min(1)
	.refine(
		(password) => countCharacters(password) <= MAX_PASSWORD_LENGTH,
		`must have at most ${MAX_PASSWORD_LENGTH} characters`,
	);

export const signUpRequestSchema = z.object({
	email: emailSchema,
	password: newPasswordSchema,
	/** The id that the account had before a restore dropped it. The default is a random one. */
	userId: idSchema.optional(),
});
export const loginRequestSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const forgotRequestSchema = z.object({ email: emailSchema });
export const resetCheckRequestSchema = z.object({ token: z.string() });
export const resetRequestSchema = z.object({ token: z.string(), password: newPasswordSchema });
export const changePasswordRequestSchema = z.object({
	currentPassword: currentPasswordSchema,
	newPassword: newPasswordSchema,
});
export const deleteAccountRequestSchema = z.object({ password: currentPasswordSchema });

export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type ResetRequest = z.infer<typeof resetRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const authResponseSchema = z.object({ token: z.string(), user: userSchema });
export const resetCheckResponseSchema = z.object({ email: z.string() });
export const uploadResponseSchema = z.object({ remoteKey: z.string() });

export type AuthResponse = z.infer<typeof authResponseSchema>;
export type ResetCheckResponse = z.infer<typeof resetCheckResponseSchema>;
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

/** Every response of our server has this header. A proxy's or a captive portal's does not. */
export const API_VERSION_HEADER = "whittle-api-version";
export const API_VERSION = 2;

export const ERROR_STATUS_CODES = {
	invalid_request: 400,
	invalid_credentials: 401,
	unauthorized: 401,
	wrong_password: 403,
	not_found: 404,
	email_taken: 409,
	parent_not_found: 409,
	cursor_ahead: 409,
	reset_token_invalid: 410,
	account_deleted: 410,
	media_deleted: 410,
	payload_too_large: 413,
	quota_exceeded: 413,
	record_limit_exceeded: 413,
	unsupported_media_type: 415,
	rate_limited: 429,
	internal_error: 500,
	unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;
export const errorResponseSchema = z.object({
	code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
	message: z.string(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
