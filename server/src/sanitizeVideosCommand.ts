import { parseConfig } from "./config";
import { sanitizeStoredVideos } from "./media/sanitizeStoredVideos";
import { createMediaStorage } from "./media/storage";

// A process of its own, because parsing is synchronous and would block the server's requests.

async function main(): Promise<void> {
	const storage = createMediaStorage(parseConfig(process.env).MEDIA_DIRECTORY);
	const { videoCount, failures } = await sanitizeStoredVideos(storage);
	failures.forEach(({ key, error }) => console.error(`${key}: ${error}`));
	console.log(`${videoCount - failures.length} of ${videoCount} videos have no metadata.`);
	process.exitCode = failures.length === 0 ? 0 : 1;
}

main().catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
