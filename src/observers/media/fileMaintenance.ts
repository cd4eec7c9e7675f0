import difference from "lodash/difference";
import { buildThumbnailPath, getMediaDirectory, parseMediaPath } from "@/domain/media/mediaPaths";
import type { FileService } from "@/services/files";
import type { Services } from "@/services/services";
import { addMedia, updateFileState } from "@/store/actions/mediaActions";
import { selectDeletedMediaFiles, selectLocalPaths } from "@/store/selectors/mediaSelectors";
import { selectStoredRecord } from "@/store/selectors/recordSelectors";
import { selectSession } from "@/store/selectors/sessionSelectors";
import type { UserStore } from "@/store/userStore";

/**
 * Deletes the temporary files of a killed process, such as the copy that iOS makes for an upload.
 * It is not retried, because a later run would delete files that are in use.
 */
export function deleteStaleTemporaryFiles({ files, reportError }: Services): void {
	try {
		files.clearTemporaryFiles();
	} catch (error) {
		reportError(error);
	}
}

/** Restores the record of each file whose record write was lost to a kill or a full disk. */
export function recoverUnrecordedFiles(store: UserStore, files: FileService): void {
	const paths = files.listFilePaths(getMediaDirectory(store.getState().user.id));
	for (const localPath of difference(paths, selectLocalPaths(store.getState()))) {
		const identity = parseMediaPath(localPath);
		const media = identity && selectStoredRecord(store.getState(), "media", identity.id);
		if (media?.localPath === null) {
			updateFileState(store, media.id, { localPath });
		} else if (identity && !media && selectSession(store.getState(), identity.sessionId)) {
			addMedia(store, { ...identity, localPath, durationSec: null, filterId: null });
		}
	}
}

/** Deletes the files of deleted media, but never before their tombstones are in storage. */
export async function deleteObsoleteFiles(store: UserStore, files: FileService): Promise<void> {
	const state = store.getState();
	const obsoleteFiles = selectDeletedMediaFiles(state);
	if (obsoleteFiles.length === 0 || !(await store.flushWrites())) {
		return;
	}
	for (const { id, localPath } of obsoleteFiles) {
		files.deleteFile(localPath);
		files.deleteFile(buildThumbnailPath(state.user.id, id));
		updateFileState(store, id, { localPath: null });
	}
}
