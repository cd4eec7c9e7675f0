import type { AuthResponse, LoginRequest, SignUpRequest } from "@whittle/contract/api";
import { type DatabasePool, runTransaction } from "../database/connection";
import { ApiError } from "../http/ApiError";
import {
	type Account,
	findAccountByEmail,
	getAccount,
	insertUser,
	isUserDeleted,
} from "../users/repository";
import { runUserWrite } from "../users/userWrite";
import { hashPassword, verifyPassword } from "./passwords";
import { issueBearerToken } from "./repository";

export async function signUpUser(
	pool: DatabasePool,
	{ email, password, userId }: SignUpRequest,
): Promise<AuthResponse> {
	const passwordHash = await hashPassword(password);
	return runTransaction(pool, async (transaction) => {
		if (userId !== undefined && (await isUserDeleted(transaction, userId))) {
			throw new ApiError("account_deleted", "body.userId: belongs to a deleted account");
		}
		const user = await insertUser(transaction, { id: userId, email, passwordHash });
		if (!user) {
			throw new ApiError("email_taken", "body.email: an account has this address, or body.userId");
		}
		return { token: await issueBearerToken(transaction, user.id), user };
	});
}

export async function logInUser(
	pool: DatabasePool,
	credentials: LoginRequest,
): Promise<AuthResponse> {
	const account = await getAccountByCredentials(pool, credentials);
	return runUserWrite(pool, account.user.id, async ({ transaction, userId }) => {
		// A reset that committed during the verification has invalidated the password.
		const { user, passwordHash } = await getAccount(transaction, userId);
		if (passwordHash !== account.passwordHash) {
			throw createCredentialsError();
		}
		return { token: await issueBearerToken(transaction, userId), user };
	});
}

/** Throws the same error for an unknown `email` and for a wrong `password`. */
export async function getAccountByCredentials(
	pool: DatabasePool,
	{ email, password }: LoginRequest,
): Promise<Account> {
	const account = await findAccountByEmail(pool, email);
	const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
	if (!account || !isPasswordCorrect) {
		throw createCredentialsError();
	}
	return account;
}

function createCredentialsError(): ApiError {
	return new ApiError("invalid_credentials", "email and password match no account");
}
