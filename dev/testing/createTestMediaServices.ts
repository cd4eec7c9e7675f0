import { Blob } from "node:buffer";
import { useState } from "react";
import { createFakeFiles } from "@dev/fakes/createFakeFiles";
import { createFakeUploader } from "@dev/fakes/createFakeUploader";
import FakeCameraPreview from "@dev/fakes/FakeCameraPreview";
import { InjectedError } from "@dev/fakes/InjectedError";

function useFakePlayback() {
	const [isPlaying, setIsPlaying] = useState(false);
	const [positionSec, seekTo] = useState(0);
	return {
		isPlaying,
		positionSec,
		durationSec: 48,
		hasFailed: false,
		togglePlayback: () => setIsPlaying(!isPlaying),
		seekTo,
		view: null,
	};
}

export function createTestMediaServices(blobs = new Map()) {
	const uploader = createFakeUploader();
	const files = createFakeFiles({
		blobs,
		readTemporaryFile: async (uri) => new Blob([uri]),
		getUri: (path) => `file:///documents/${path}`,
	});
	return {
		blobs,
		uploader,
		files: {
			...files,
			uploadFile: uploader.uploadFile,
			downloadFile: jest.fn().mockRejectedValue(new InjectedError("the phone is offline")),
		},
		checkPermission: jest.fn().mockResolvedValue(true),
		processPhoto: jest.fn(async (uri) => uri),
		processVideo: jest.fn(async (uri) => uri),
		sanitizeStoredVideo: jest.fn().mockResolvedValue(undefined),
		createThumbnail: async (uri) => uri,
		pickFromLibrary: jest.fn().mockResolvedValue([]),
		saveToLibrary: jest.fn().mockResolvedValue(true),
		shareFile: jest.fn().mockResolvedValue(undefined),
		CameraPreview: FakeCameraPreview,
		useVoiceRecorder: jest.fn(() => ({
			durationSec: 48,
			level: 0.5,
			startRecording: async () => {},
			stopRecording: async () => ({
				kind: "audio",
				uri: "file:///cache/memo.m4a",
				durationSec: 48,
			}),
		})),
		useAudioPlayback: useFakePlayback,
		useVideoPlayback: useFakePlayback,
	};
}
