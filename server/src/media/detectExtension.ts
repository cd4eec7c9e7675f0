import type { MediaKind } from "@whittle/contract/records";
import { fileTypeFromFile } from "file-type";
import { ApiError } from "../http/ApiError";

/** For each kind, the stored extension of each format that file-type can report. */
export const EXTENSIONS: Record<MediaKind, Record<string, string>> = {
	photo: { jpg: "jpg", png: "png", apng: "png", heic: "heic", webp: "webp", gif: "gif" },
	video: {
		mp4: "mp4",
		m4v: "mp4",
		mov: "mov",
		"3gp": "3gp",
		"3g2": "3g2",
		webm: "webm",
		mkv: "mkv",
	},
	// An M4A file from Android has a generic MP4 or 3GP brand, the same as a video.
	audio: {
		m4a: "m4a",
		mp4: "m4a",
		"3gp": "m4a",
		webm: "weba",
		ogg: "ogg",
		opus: "ogg",
		wav: "wav",
	},
};

/** Identifies a file by its content. The extension determines a download's Content-Type. */
export async function detectExtension(filePath: string, kind: MediaKind): Promise<string> {
	const format = await fileTypeFromFile(filePath);
	const extension = format && EXTENSIONS[kind][format.ext];
	if (!extension) {
		throw new ApiError(
			"unsupported_media_type",
			`body.file: must have a supported ${kind} format, detected ${format?.mime ?? "none"}`,
		);
	}
	return extension;
}
