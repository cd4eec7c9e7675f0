import type { FastifyRequest } from "fastify";
import { ApiError } from "../http/ApiError";
import { requireAccount } from "../users/requireAccount";
import { findBearerToken } from "./repository";

declare module "fastify" {
	interface FastifyRequest {
		/** Set by the `authenticateRequest` hook. */
		userId: string;
	}
}

export async function authenticateRequest(request: FastifyRequest): Promise<void> {
	const bearerToken = await findBearerToken(request.server.database, readBearerToken(request));
	if (!bearerToken) {
		throw new ApiError("unauthorized", "headers.authorization: the token is unknown");
	}
	// A deletion takes precedence over a revocation, so that every phone erases its local copy.
	const userId = requireAccount(bearerToken.userId);
	if (bearerToken.isRevoked) {
		throw new ApiError("unauthorized", "headers.authorization: the token is revoked");
	}
	request.userId = userId;
}

export function readBearerToken(request: FastifyRequest): string {
	const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
	if (!token) {
		throw new ApiError("unauthorized", "headers.authorization: must hold a bearer token");
	}
	return token;
}
