import { createHash, randomBytes } from "node:crypto";

export function generateToken(): string {
	return randomBytes(32).toString("base64url");
}

export function hashSha256(text: string): string {
	return createHash("sha256").update(text).digest("hex");
}
