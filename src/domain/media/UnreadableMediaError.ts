/** A photo or video is corrupt, or has an unsupported format. */
export class UnreadableMediaError extends Error {
	override name = "UnreadableMediaError";
}

export function throwUnreadableMediaError(cause: unknown): never {
	throw new UnreadableMediaError("the file could not be decoded", { cause });
}
