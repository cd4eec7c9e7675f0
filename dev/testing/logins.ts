import { randomUUID } from "node:crypto";

export const PASSWORD = "correct horse battery";
export const NEW_PASSWORD = "a different password";

export type Login = { email: string; password: string };

export function buildLogin(): Login {
	return { email: `${randomUUID()}@example.com`, password: PASSWORD };
}
