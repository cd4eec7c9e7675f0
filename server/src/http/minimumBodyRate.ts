import type { FastifyRequest } from "fastify";

export const BODY_INTERVAL_MS = 60_000;
/** About 2 kbit/s, which is a tenth of a 2G uplink. */
export const MIN_BYTES_PER_INTERVAL = 16 * 1024;

/**
 * Disconnects a client whose unfinished body grows by less than MIN_BYTES_PER_INTERVAL in an
 * interval. Node's `requestTimeout` limits the total time instead, so it would end a large upload.
 */
export function enforceMinimumBodyRate(request: FastifyRequest): void {
	const { raw, socket } = request;
	let previousByteCount = socket.bytesRead;

	const timer = setInterval(() => {
		const receivedByteCount = socket.bytesRead - previousByteCount;
		previousByteCount = socket.bytesRead;
		if (raw.complete) {
			clearInterval(timer);
		} else if (receivedByteCount < MIN_BYTES_PER_INTERVAL) {
			clearInterval(timer);
			request.log.info({ req: request }, "request body timed out");
			socket.destroy();
		}
	}, BODY_INTERVAL_MS).unref();
	raw.once("close", () => clearInterval(timer));
}
