import { randomUUID } from "node:crypto";
import type { AuthResponse } from "@whittle/contract/api";
import type { SyncedRecord } from "@whittle/contract/records";
import type { ChangesResponse } from "@whittle/contract/sync";
import { omit } from "lodash";
import { PASSWORD } from "../logins";

type Method = "GET" | "POST" | "PUT" | "DELETE";
type Headers = Record<string, string>;
type Resource = "hobbies" | "time-off" | "sessions" | "media";

/** Takes and returns what `fetch` does, with a path in place of the URL. */
export type Transport = (
	path: string,
	request: { method: Method; headers: Headers; body?: string | FormData },
) => Promise<Response>;

export type ApiClient = ReturnType<typeof createApiClient>;
export type UserClient = Awaited<ReturnType<ApiClient["signUp"]>>;

export function createHttpClient(baseUrl: string) {
	return createApiClient((path, request) => fetch(baseUrl + path, request));
}

export function createApiClient(transport: Transport) {
	/** Sends a string or FormData `payload` as it is, and any other as JSON. */
	async function sendRequest(
		method: Method,
		path: string,
		payload?: unknown,
		headers: Headers = {},
	) {
		const isRaw =
			payload === undefined || typeof payload === "string" || payload instanceof FormData;
		const response = await transport(path, {
			method,
			headers: isRaw ? headers : { "content-type": "application/json", ...headers },
			body: isRaw ? payload : JSON.stringify(payload),
		});
		const bytes = Buffer.from(await response.arrayBuffer());
		const isJson = response.headers.get("content-type")?.startsWith("application/json");
		return {
			status: response.status,
			headers: response.headers,
			body: isJson ? JSON.parse(bytes.toString()) : bytes,
		};
	}

	function createUserClient({ token, user }: AuthResponse) {
		const sendAsUser: typeof sendRequest = (method, path, payload, headers) =>
			sendRequest(method, path, payload, { authorization: `Bearer ${token}`, ...headers });

		async function pullPage(cursor = 0): Promise<ChangesResponse> {
			return requireSuccess(await sendAsUser("GET", `/changes?cursor=${cursor}`));
		}

		return {
			token,
			user,
			sendRequest: sendAsUser,
			pullPage,
			async pullAllPages(cursor = 0) {
				let page = await pullPage(cursor);
				const pages = [page];
				while (page.hasMore) {
					page = await pullPage(page.cursor);
					pages.push(page);
				}
				return pages;
			},
			/** Sends `record` without its fieldVersions, so the latest updatedAt wins. */
			putRecord: <T extends SyncedRecord>(resource: Resource, record: T) =>
				sendAsUser("PUT", `/${resource}/${record.id}`, omit(record, "fieldVersions")),
			putBatch: (resource: Resource, records: unknown[], query = "") =>
				sendAsUser("PUT", `/${resource}?${query}`, { records }),
			/** Sends a tombstone of `record` that is 1 ms newer. */
			deleteRecord<T extends SyncedRecord>(resource: Resource, record: T) {
				const deletedAt = new Date(Date.parse(record.updatedAt) + 1).toISOString();
				const tombstone = { ...omit(record, "fieldVersions"), updatedAt: deletedAt, deletedAt };
				return sendAsUser("DELETE", `/${resource}/${record.id}`, tombstone);
			},
			uploadFile: (media: UploadFields, content: Blob) =>
				sendAsUser("POST", "/media", buildUploadForm(media, content)),
			downloadFile: (id: string, headers?: Headers) =>
				sendAsUser("GET", `/media/${id}/file`, undefined, headers),
		};
	}

	return {
		sendRequest,
		createUserClient,
		async signUp(email = `${randomUUID()}@example.com`, password = PASSWORD) {
			return createUserClient(
				requireSuccess(await sendRequest("POST", "/auth/signup", { email, password })),
			);
		},
		async logIn(email: string, password = PASSWORD) {
			return createUserClient(
				requireSuccess(await sendRequest("POST", "/auth/login", { email, password })),
			);
		},
	};
}

/** Returns the body of a 2xx response, and throws for any other. */
export function requireSuccess<Body>({ status, body }: { status: number; body: Body }) {
	if (status >= 300) {
		throw new Error(`expected a 2xx status, received ${status} ${JSON.stringify(body)}`);
	}
	return body;
}

export type UploadFields = { id: string; sessionId: string; kind: string };

/** Puts the fields before the file, as expo-file-system does on both platforms. */
export function buildUploadForm({ id, sessionId, kind }: UploadFields, content: Blob) {
	const form = new FormData();
	form.append("id", id);
	form.append("sessionId", sessionId);
	form.append("kind", kind);
	form.append("file", content, "capture");
	return form;
}
