import { type Media, mediaKindSchema } from "@whittle/contract/records";

export type MediaIdentity = Pick<Media, "id" | "sessionId" | "kind">;

const DEFAULT_EXTENSIONS = { photo: "jpg", video: "mp4", audio: "m4a" };

// Paths are relative to the documents directory, whose location changes with each iOS update.

export function getMediaDirectory(userId: string): string {
	return `media/${userId}`;
}

/**
 * The file name holds the identity of `media`, so that a file whose record was never written can be
 * recovered. The extension is that of `sourceName`, a URI or a remoteKey.
 */
export function buildMediaPath(
	userId: string,
	{ id, sessionId, kind }: MediaIdentity,
	sourceName: string,
): string {
	const extension = /\.(\w{2,4})$/.exec(sourceName)?.[1] ?? DEFAULT_EXTENSIONS[kind];
	return `${getMediaDirectory(userId)}/${id}_${sessionId}_${kind}.${extension.toLowerCase()}`;
}

export function parseMediaPath(path: string): MediaIdentity | null {
	const [, id, sessionId, kindText] = /([\w-]{36})_([\w-]{36})_(\w+)\.\w+$/.exec(path) ?? [];
	const kind = mediaKindSchema.options.find((option) => option === kindText);
	return id && sessionId && kind ? { id, sessionId, kind } : null;
}

export function buildThumbnailPath(userId: string, mediaId: string): string {
	return `${getMediaDirectory(userId)}/thumbnails/${mediaId}.jpg`;
}
