import { listTrackChunks } from "./listTrackChunks";
import {
	type Box,
	type ByteRange,
	eraseBox,
	eraseBytes,
	findBoxes,
	listBoxes,
	type RandomAccessFile,
} from "./mp4Boxes";
import { throwUnreadableMediaError, UnreadableMediaError } from "./UnreadableMediaError";

/** These hold the location: `udta` as ©xyz or loci, `meta` as Apple's key, and `uuid` as XMP. */
const METADATA_BOX_TYPES = ["udta", "meta", "uuid"];

/** Action cameras and drones record their GPS route in a timed metadata or subtitle track. */
const METADATA_HANDLER_TYPES = ["meta", "camm", "sbtl", "text"];
const HANDLER_TYPE_OFFSET = 8;

/**
 * Erases the metadata boxes and tracks of `file` in place, so that its sample offsets and rotation
 * stay valid. Reads no samples. Throws UnreadableMediaError unless `file` is a complete MP4, MOV or
 * 3GP file.
 */
export function removeVideoMetadata(file: RandomAccessFile): void {
	const root = { contentOffset: 0, endOffset: file.sizeBytes };
	const movies = findBoxes(file, root, ["moov"]);
	const tracks = findBoxes(file, root, ["moov", "trak"]);
	if (tracks.length === 0 || findBoxes(file, root, ["mdat"]).length === 0) {
		throw new UnreadableMediaError("file must contain complete moov, trak and mdat boxes");
	}

	[root, ...movies, ...tracks]
		.flatMap((parent) => listBoxes(file, parent))
		.filter(({ type }) => METADATA_BOX_TYPES.includes(type))
		.forEach((box) => eraseBox(file, box));
	tracks
		.filter((track) => isMetadataTrack(file, track))
		.forEach((track) => eraseTrack(file, track));
}

function isMetadataTrack(file: RandomAccessFile, track: Box): boolean {
	return findBoxes(file, track, ["mdia", "hdlr"])
		.map(({ contentOffset }) => file.readBytes(contentOffset + HANDLER_TYPE_OFFSET, 4))
		.some((typeBytes) => METADATA_HANDLER_TYPES.includes(String.fromCharCode(...typeBytes)));
}

function eraseTrack(file: RandomAccessFile, track: Box): void {
	const chunks = readChunks(file, track);
	if (chunks.some(({ endOffset }) => endOffset > file.sizeBytes)) {
		throw new UnreadableMediaError(`each chunk must end within sizeBytes (${file.sizeBytes})`);
	}
	// A track without chunks belongs to a fragmented file, whose fragments refer to it.
	if (chunks.length > 0) {
		chunks.forEach((chunk) => eraseBytes(file, chunk));
		eraseBox(file, track);
	}
}

function readChunks(file: RandomAccessFile, track: Box): ByteRange[] {
	try {
		return listTrackChunks(file, track);
	} catch (error) {
		throwUnreadableMediaError(error);
	}
}
