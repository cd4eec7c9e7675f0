import { launchImageLibraryAsync } from "expo-image-picker";
import { throwUnreadableMediaError } from "@/domain/media/UnreadableMediaError";
import type { Capture } from "@/services/media";

/** The picker's error codes for a copy that it could not write, as on a full disk. */
const WRITE_ERROR_CODES = [
	"ERR_FAILED_TO_CREATE_FILE",
	"ERR_FAILED_TO_WRITE_FILE",
	"ERR_FAILED_TO_WRITE_IMAGE",
];

/** The system's picker needs no permission, and returns copies in the cache directory. */
export async function pickFromLibrary(): Promise<Capture[]> {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: ["images", "videos"],
		allowsMultipleSelection: true,
		shouldDownloadFromNetwork: true,
	}).catch(throwPickerError);
	return (assets ?? []).map(({ type, uri, duration: durationMs }) => ({
		kind: type === "video" ? "video" : "photo",
		uri,
		durationSec: durationMs ? durationMs / 1000 : null,
	}));
}

function throwPickerError(error: { code?: string }): never {
	if (WRITE_ERROR_CODES.some((code) => code === error.code)) {
		throw error;
	}
	throwUnreadableMediaError(error);
}
