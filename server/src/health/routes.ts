import { sql } from "drizzle-orm";
import type { FastifyPluginAsync, FastifyRequest } from "fastify";
import { ApiError } from "../http/ApiError";

const HEALTH_TIMEOUT_MS = 3000;

export const healthRoutes: FastifyPluginAsync = async (app) => {
	app.get(
		"/health",
		{ handlerTimeout: HEALTH_TIMEOUT_MS, errorHandler: throwUnavailableError },
		async () => {
			await app.database.execute(sql`SELECT 1`);
			return { status: "ok" };
		},
	);
};

function throwUnavailableError(error: Error, request: FastifyRequest): never {
	request.log.error({ err: error }, "health check failed");
	throw new ApiError("unavailable", "the database does not respond");
}
