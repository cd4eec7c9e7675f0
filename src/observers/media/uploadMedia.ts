import type { ErrorCode } from "@whittle/contract/api";
import { UnsupportedVideoError } from "@whittle/contract/video/UnsupportedVideoError";
import { getText, type TextKey } from "@/i18n/getText";
import { type ApiError, hasErrorCode, isNonRetryableError } from "@/services/api/ApiError";
import { getAuthorizationHeaders } from "@/services/api/createRequestSender";
import { updateFileState } from "@/store/actions/mediaActions";
import { selectMedia } from "@/store/selectors/mediaSelectors";
import { selectUploadQueue } from "@/store/selectors/syncSelectors";
import type { UserStore } from "@/store/userStore";
import type { MediaContext } from "./mediaContext";
import { parseUploadResult } from "./parseUploadResult";
import { runTransfer } from "./runTransfer";

const ERROR_TEXT_KEYS: Partial<Record<ErrorCode, TextKey>> = {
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
	const { store } = context;
	const retryableErrors: unknown[] = [];
	for (const { id } of selectUploadQueue(store.getState())) {
		if (signal.aborted) {
			return;
		}
		try {
			await uploadMedia(context, id, signal);
		} catch (error) {
			if (error instanceof UnsupportedVideoError) {
				markRejected(store, id, getText("media.errors.videoNotExported"));
			} else if (isPermanentFailure(error)) {
				markRejected(store, id, formatUploadError(error));
			} else {
				markFailed(store, id);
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
		markRejected(store, id, getText("media.errors.missingFile"));
		return;
	}
	if (kind === "video") {
		await services.sanitizeStoredVideo(path);
	}
	const url = `${services.api.baseUrl}/media`;
	const fields = { id, sessionId, kind };
	const remoteKey = await sendAuthorized(async (token) => {
		const headers = getAuthorizationHeaders(token);
		const result = await runTransfer(signal, (control) =>
			services.files.uploadFile({ url, headers, path, fields, ...control }),
		);
		return parseUploadResult(url, result);
	});
	updateFileState(store, id, { remoteKey, uploadState: "uploaded" });
}

function isPermanentFailure(error: unknown): error is ApiError {
	// The next sync resolves these: it deletes the media, or restores its session on the server.
	const isResolvedBySync =
		hasErrorCode(error, "media_deleted") || hasErrorCode(error, "parent_not_found");
	return isNonRetryableError(error) && !isResolvedBySync;
}

function formatUploadError({ code, message }: ApiError): string {
	const textKey = code && ERROR_TEXT_KEYS[code];
	return textKey ? getText(textKey) : message;
}

/** Removes the media from the queue. Backup shows `syncError` as the reason. */
function markRejected(store: UserStore, id: string, syncError: string): void {
	updateFileState(store, id, { uploadState: "failed", syncError });
}

/** A repeated failure writes nothing. */
function markFailed(store: UserStore, id: string): void {
	if (selectMedia(store.getState(), id)?.uploadState === "pending") {
		updateFileState(store, id, { uploadState: "failed" });
	}
}
