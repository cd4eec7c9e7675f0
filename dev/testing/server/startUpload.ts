import { once } from "node:events";
import { type IncomingMessage, request as createRequest } from "node:http";
import { json } from "node:stream/consumers";
import type { UploadFields } from "./apiClient";

const BOUNDARY = "b7f3a1c9-5d24-4e86-9a10-3c8e2f6d4b57";

/** Sends an upload's fields, and leaves the caller to send the file chunk by chunk. */
export function startUpload(url: string, token: string, { id, sessionId, kind }: UploadFields) {
	const request = createRequest(`${url}/media`, {
		method: "POST",
		headers: {
			authorization: `Bearer ${token}`,
			connection: "close",
			"content-type": `multipart/form-data; boundary=${BOUNDARY}`,
		},
	});
	const responseEvent = once(request, "response") as Promise<[IncomingMessage]>;
	// An interrupted upload never calls finish, which would handle the rejection.
	responseEvent.catch(() => {});

	const partHeader = `--${BOUNDARY}\r\nContent-Disposition: form-data`;
	for (const [name, value] of Object.entries({ id, sessionId, kind })) {
		request.write(`${partHeader}; name="${name}"\r\n\r\n${value}\r\n`);
	}
	request.write(`${partHeader}; name="file"; filename="capture"\r\n\r\n`);

	return {
		writeChunk: (chunk: Buffer) =>
			new Promise<void>((resolve, reject) => {
				request.write(chunk, (error) => (error ? reject(error) : resolve()));
			}),
		abort: () => request.destroy(),
		async finish() {
			request.end(`\r\n--${BOUNDARY}--\r\n`);
			const [response] = await responseEvent;
			return { status: response.statusCode!, body: await json(response) };
		},
	};
}
