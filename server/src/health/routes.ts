import { sql } from "drizzle-orm";
import type { FastifyPluginAsync } from "fastify";
import { ApiError } from "../http/ApiError";

export const healthRoutes: FastifyPluginAsync = async (app) => {
	app.get("/health", async (request) => {
		try {
			await app.database.execute(sql`SELECT 1`);
		} catch (error) {
			request.log.error({ err: error }, "health check failed");
			throw new ApiError("unavailable", "the database does not respond");
		}
		return { status: "ok" };
	});
};
