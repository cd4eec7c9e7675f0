import difference from "lodash/difference";
import {
	buildThumbnailPath,
	getMediaDirectory,
	type MediaIdentity,
	parseMediaPath,
} from "@/domain/media/mediaPaths";
import type { FileService } from "@/services/files";
import type { Services } from "@/services/services";
import { isDeletedWithSession } from "@/store/actions/cascadeDeletions";
import { addMedia, updateFileState } from "@/store/actions/mediaActions";
import {
	type MediaFile,
	selectDeletedMediaFiles,
	selectLocalPaths,
} from "@/store/selectors/mediaSelectors";
import { selectStoredRecord } from "@/store/selectors/recordSelectors";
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
		} else if (identity && !media) {
			recoverFile(store, files, { ...identity, localPath });
		}
	}
}

/** The launch's sync can have brought the tombstone of the file's session by now. */
function recoverFile(store: UserStore, files: FileService, file: MediaIdentity & MediaFile): void {
	const state = store.getState();
	const session = selectStoredRecord(state, "sessions", file.sessionId);
	if (!session) {
		return;
	}
	if (isDeletedWithSession(state, session, file.id)) {
		deleteMediaFiles(files, state.user.id, file);
	} else {
		addMedia(store, { ...file, durationSec: null, filterId: null });
	}
}

/** Deletes the files of deleted media, but never before their tombstones are in storage. */
export async function deleteObsoleteFiles(store: UserStore, files: FileService): Promise<void> {
	const state = store.getState();
	const obsoleteFiles = selectDeletedMediaFiles(state);
	if (obsoleteFiles.length === 0 || !(await store.flushWrites())) {
		return;
	}
	for (const file of obsoleteFiles) {
		deleteMediaFiles(files, state.user.id, file);
		updateFileState(store, file.id, { localPath: null });
	}
}

function deleteMediaFiles(files: FileService, userId: string, { id, localPath }: MediaFile): void {
	files.deleteFile(localPath);
	files.deleteFile(buildThumbnailPath(userId, id));
}
