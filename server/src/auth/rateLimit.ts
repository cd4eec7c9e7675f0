import { callbackify } from "node:util";
import rateLimit, { type FastifyRateLimitStore, normalizeIP } from "@fastify/rate-limit";
import { lte, sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Database } from "../database/connection";
import { ApiError } from "../http/ApiError";
import { rateLimits } from "./tables";
import { hashSha256 } from "./tokens";

/** The route `config` that allows each client address AUTH_REQUESTS_PER_MINUTE on that route. */
export const RATE_LIMITED = { rateLimit: {} };

/** The request count in the current window, and the milliseconds until the window ends. */
type Counter = { current: number; ttl: number };

export function registerRateLimit(app: FastifyInstance): void {
	/** Counts in PostgreSQL, so that all server processes share one limit. */
	class DatabaseStore implements FastifyRateLimitStore {
		incr(key: string, callback: (error: Error | null, counter?: Counter) => void): void {
			callbackify(incrementCounter)(app.database, key, callback);
		}

		child(): FastifyRateLimitStore {
			return this;
		}
	}

	app.register(rateLimit, {
		global: false,
		store: DatabaseStore,
		max: app.config.AUTH_REQUESTS_PER_MINUTE,
		keyGenerator: (request) => `${request.routeOptions.url} ${normalizeIP(request.ip)}`,
		errorResponseBuilder: (_request, { after }) =>
			new ApiError("rate_limited", `too many requests, retry in ${after}`),
	});
}

async function incrementCounter(database: Database, key: string): Promise<Counter | undefined> {
	await database.delete(rateLimits).where(lte(rateLimits.expiresAt, sql`now()`));
	const [counter] = await database
		.insert(rateLimits)
		.values({
			keyHash: hashSha256(key),
			requestCount: 1,
			expiresAt: sql`now() + interval '1 minute'`,
		})
		.onConflictDoUpdate({
			target: rateLimits.keyHash,
			set: { requestCount: sql`${rateLimits.requestCount} + 1` },
		})
		.returning({
			current: rateLimits.requestCount,
			ttl: sql`extract(epoch FROM ${rateLimits.expiresAt} - now()) * 1000`.mapWith(Number),
		});
	return counter;
}
