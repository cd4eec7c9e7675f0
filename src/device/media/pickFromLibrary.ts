import { launchImageLibraryAsync } from "expo-image-picker";
import type { Capture } from "@/services/media";

/** The system's picker needs no permission, and returns copies in the cache directory. */
export async function pickFromLibrary(): Promise<Capture[]> {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: ["images", "videos"],
		allowsMultipleSelection: true,
		shouldDownloadFromNetwork: true,
	});
	return (assets ?? []).map(({ type, uri, duration: durationMs }) => ({
		kind: type === "video" ? "video" : "photo",
		uri,
		durationSec: durationMs ? durationMs / 1000 : null,
	}));
}
