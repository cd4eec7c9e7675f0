import cors from "@fastify/cors";
import { API_VERSION_HEADER } from "@whittle/contract/api";
import type { FastifyInstance } from "fastify";

/** Lets the browser preview, which has another origin, call every route and load media. */
export function registerPreviewCors(app: FastifyInstance): void {
	app.register(cors, {
		methods: ["GET", "HEAD", "POST", "PUT", "DELETE"],
		exposedHeaders: ["Content-Range", "Retry-After", API_VERSION_HEADER],
	});
	app.addHook("onRequest", async (_request, reply) => {
		reply.header("cross-origin-resource-policy", "cross-origin");
	});
}
