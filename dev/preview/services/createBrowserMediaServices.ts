import { useAudioPlayback } from "@/device/audio/useAudioPlayback";
import { useVoiceRecorder } from "@/device/audio/useVoiceRecorder";
import { pickFromLibrary } from "@/device/media/pickFromLibrary";
import { useVideoPlayback } from "@/device/media/useVideoPlayback";
import type { MediaServices } from "@/services/media";
import BrowserCameraPreview from "./BrowserCameraPreview";
import { createThumbnail, processPhoto, processVideo } from "./canvasProcessing";
import { createBrowserFiles } from "./createBrowserFiles";

export function downloadUri(href: string, fileName: string): void {
	Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

export async function createBrowserMediaServices(): Promise<MediaServices> {
	const files = await createBrowserFiles();
	return {
		files,
		// The browser shows its prompt when the camera or the microphone is opened.
		checkPermission: async (name) =>
			(await navigator.permissions.query({ name })).state !== "denied",
		processPhoto,
		processVideo,
		sanitizeStoredVideo: async (path) =>
			files.importFile(await processVideo(files.getUri(path)), path),
		createThumbnail,
		pickFromLibrary,
		async saveToLibrary(uri) {
			downloadUri(uri, "whittle");
			return true;
		},
		shareFile: async (uri, baseName) => downloadUri(uri, baseName),
		CameraPreview: BrowserCameraPreview,
		useVoiceRecorder,
		useAudioPlayback,
		useVideoPlayback,
	};
}
