import { randomUUID } from "node:crypto";

export const PASSWORD = "correct horse battery";
export const NEW_PASSWORD = "a different password";

export function buildLogin() {
	return { email: `${randomUUID()}@example.com`, password: PASSWORD };
}
