import { finished } from "node:stream";
import type { FastifyRequest } from "fastify";

/**
 * Discards the unread part of the body. A phone reads the response only after it has sent the whole
 * body, so it would report an earlier error response as a network error and keep retrying.
 */
export function drainRequest(request: FastifyRequest): Promise<void> {
	return new Promise((resolve) => {
		finished(request.raw.unpipe().resume(), () => resolve());
	});
}
