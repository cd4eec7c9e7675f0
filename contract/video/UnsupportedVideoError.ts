/** A video's metadata cannot be removed, because the file is corrupt or has another format. */
export class UnsupportedVideoError extends Error {
	override name = "UnsupportedVideoError";
}
