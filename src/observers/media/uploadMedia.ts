import { type ErrorCode, uploadResponseSchema } from "@whittle/contract/api";
import attempt from "lodash/attempt";
import { getText, type TextKey } from "@/i18n/getText";
import { ApiError, hasErrorCode, isNonRetryableError } from "@/services/api/ApiError";
import { getAuthorizationHeaders } from "@/services/api/createRequestSender";
import { deleteMedia, updateFileState } from "@/store/actions/mediaActions";
import { selectMedia } from "@/store/selectors/mediaSelectors";
import { selectUploadQueue } from "@/store/selectors/syncSelectors";
import type { MediaContext } from "./mediaContext";

const REFUSAL_TEXT_KEYS: Partial<Record<ErrorCode, TextKey>> = {
	payload_too_large: "media.errors.tooLarge",
	quota_exceeded: "media.errors.quotaExceeded",
	unsupported_media_type: "media.errors.unsupportedType",
};

/**
 * Tries each queued upload, so that one failing file blocks no other. It passes each retryable
 * error to `onRetryableError` as it occurs, and finally rejects with the first one.
 */
export async function uploadQueuedMedia(
	context: MediaContext,
	signal: AbortSignal,
	onRetryableError: (error: unknown) => void,
): Promise<void> {
	const retryableErrors: unknown[] = [];
	for (const { id } of selectUploadQueue(context.store.getState())) {
		if (signal.aborted) {
			return;
		}
		try {
			await uploadMedia(context, id, signal);
		} catch (error) {
			recordFailure(context, id, error);
			if (!isNonRetryableError(error)) {
				retryableErrors.push(error);
				onRetryableError(error);
			}
		}
	}
	if (retryableErrors.length > 0) {
		throw retryableErrors[0];
	}
}

async function uploadMedia(
	{ store, services, sendAuthorized }: MediaContext,
	id: string,
	signal: AbortSignal,
): Promise<void> {
	const media = selectMedia(store.getState(), id);
	if (!media) {
		return;
	}
	const { sessionId, kind, localPath: path } = media;
	if (path === null || !services.files.hasFile(path)) {
		return updateFileState(store, id, {
			uploadState: "failed",
			syncError: getText("media.errors.missingFile"),
		});
	}
	const { remoteKey } = await sendAuthorized(async (token) => {
		const url = `${services.api.baseUrl}/media`;
		const headers = getAuthorizationHeaders(token);
		const { status, body } = await services.files
			.uploadFile({
				url,
				headers,
				path,
				fields: { id, sessionId, kind },
				signal,
			})
			.catch((cause) => {
				throw new ApiError(null, undefined, { cause });
			});
		const json: unknown = attempt(JSON.parse, body);
		if (status >= 400) {
			throw new ApiError(status, json);
		}
		return uploadResponseSchema.parse(json);
	});
	updateFileState(store, id, { remoteKey, uploadState: "uploaded" });
}

function recordFailure({ store }: MediaContext, id: string, error: unknown): void {
	if (hasErrorCode(error, "media_deleted")) {
		deleteMedia(store, id);
	} else if (isNonRetryableError(error)) {
		const textKey = error.code && REFUSAL_TEXT_KEYS[error.code];
		updateFileState(store, id, {
			uploadState: "failed",
			syncError: textKey ? getText(textKey) : error.message,
		});
	} else if (selectMedia(store.getState(), id)?.uploadState === "pending") {
		updateFileState(store, id, { uploadState: "failed" });
	}
}
