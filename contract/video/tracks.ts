import { type Box, findBoxes, getBox, getFourCc, getRootBox, readContent } from "./boxes";
import type { RandomAccessFile } from "./randomAccessFile";

/** Action cameras, dashcams and drones record their route in a track of another handler type. */
const PLAYBACK_HANDLER_TYPES = ["vide", "soun"];

// Offsets in a box's content, which starts with a byte of version and three of flags.
const HANDLER_TYPE_OFFSET = 8;
const TRACK_ID_OFFSET = 4;
const TKHD_ID_OFFSETS = { version0: 12, version1: 20 };

/** Lists the trak boxes of the video and sound tracks. */
export function listPlaybackTracks(file: RandomAccessFile): Box[] {
	return findBoxes(file, getRootBox(file), ["moov", "trak"]).filter((track) =>
		PLAYBACK_HANDLER_TYPES.includes(readHandlerType(file, track)),
	);
}

export function readHandlerType(file: RandomAccessFile, track: Box): string {
	return getFourCc(readContent(file, getBox(file, track, ["mdia", "hdlr"])), HANDLER_TYPE_OFFSET);
}

/** Returns the id of the track that `box` describes, or null if its type has no track id. */
export function readTrackId(file: RandomAccessFile, box: Box): number | null {
	switch (box.type) {
		case "trak": {
			const header = readContent(file, getBox(file, box, ["tkhd"]));
			return header.getUint32(TKHD_ID_OFFSETS[header.getUint8(0) === 0 ? "version0" : "version1"]);
		}
		case "traf":
			return readContent(file, getBox(file, box, ["tfhd"])).getUint32(TRACK_ID_OFFSET);
		case "trex":
		case "sidx":
		case "tfra":
			return readContent(file, box).getUint32(TRACK_ID_OFFSET);
		default:
			return null;
	}
}
