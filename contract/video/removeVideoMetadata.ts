import { getRootBox } from "./boxes";
import { eraseBox, eraseBytes } from "./erase";
import { listFragmentRuns } from "./listFragmentRuns";
import { listTrackChunks } from "./listTrackChunks";
import { listUnusedBoxes } from "./listUnusedBoxes";
import { listUnusedMediaData } from "./listUnusedMediaData";
import type { ByteRange, RandomAccessFile } from "./randomAccessFile";
import { listPlaybackTracks, readTrackId } from "./tracks";
import { UnsupportedVideoError } from "./UnsupportedVideoError";

/**
 * Erases everything but the video and sound tracks of an MP4, MOV or 3GP file, in place. No byte
 * that playback needs moves or changes, and a file without metadata gets no write. Throws
 * UnsupportedVideoError, before any write, unless it can locate every sample.
 */
export function removeVideoMetadata(file: RandomAccessFile): void {
	const { boxes, mediaData } = findUnusedRanges(file);
	boxes.forEach((box) => eraseBox(file, box));
	mediaData.forEach((range) => eraseBytes(file, range));
}

function findUnusedRanges(file: RandomAccessFile): { boxes: ByteRange[]; mediaData: ByteRange[] } {
	try {
		const tracks = listPlaybackTracks(file);
		const trackIds = tracks.flatMap((track) => readTrackId(file, track) ?? []);
		const chunks = tracks.flatMap((track) => listTrackChunks(file, track));
		return {
			boxes: listUnusedBoxes(file, getRootBox(file), trackIds),
			mediaData: listUnusedMediaData(file, [...chunks, ...listFragmentRuns(file, trackIds)]),
		};
	} catch (error) {
		// A DataView throws RangeError for a field beyond its end.
		throw error instanceof RangeError
			? new UnsupportedVideoError("a box is shorter than its fields", { cause: error })
			: error;
	}
}
