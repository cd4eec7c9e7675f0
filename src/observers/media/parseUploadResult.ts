import { API_VERSION_HEADER, uploadResponseSchema } from "@whittle/contract/api";
import attempt from "lodash/attempt";
import { ApiError, IncompatibleResponseError } from "@/services/api/ApiError";
import type { UploadResult } from "@/services/files";

/** Returns the remoteKey of the response from `url`, or throws as any other API request does. */
export function parseUploadResult(url: string, { status, headers, body }: UploadResult): string {
	// A body that is not JSON becomes a SyntaxError value, which matches no schema.
	const json: unknown = attempt(JSON.parse, body);
	if (status >= 400) {
		throw new ApiError(status, json);
	}
	const { data, error: cause } = uploadResponseSchema.safeParse(json);
	if (data) {
		return data.remoteKey;
	}
	const isFromOurServer = Object.keys(headers).some(
		(name) => name.toLowerCase() === API_VERSION_HEADER,
	);
	throw isFromOurServer
		? new IncompatibleResponseError(url, { cause })
		: new ApiError(null, undefined, { cause });
}
