import { Asset, requestPermissionsAsync } from "expo-media-library";
import type { MediaServices } from "@/services/media";
import { useAudioPlayback } from "../audio/useAudioPlayback";
import { useVoiceRecorder } from "../audio/useVoiceRecorder";
import CameraPreview from "./CameraPreview";
import { checkPermission } from "./checkPermission";
import { createThumbnail } from "./createThumbnail";
import { fileService } from "./fileService";
import { pickFromLibrary } from "./pickFromLibrary";
import { processPhoto } from "./processPhoto";
import { processVideo, sanitizeStoredVideo } from "./processVideo";
import { shareFile } from "./shareFile";
import { useVideoPlayback } from "./useVideoPlayback";

async function saveToLibrary(uri: string): Promise<boolean> {
	const isWriteOnly = true;
	const { granted } = await requestPermissionsAsync(isWriteOnly, []);
	if (granted) {
		await Asset.create(uri);
	}
	return granted;
}

export const mediaServices: MediaServices = {
	files: fileService,
	checkPermission,
	processPhoto,
	processVideo,
	sanitizeStoredVideo,
	createThumbnail,
	pickFromLibrary,
	saveToLibrary,
	shareFile,
	CameraPreview,
	useVoiceRecorder,
	useAudioPlayback,
	useVideoPlayback,
};
