import { Blob } from "node:buffer";
import { useState } from "react";
import { createFakeFiles } from "@dev/fakes/createFakeFiles";
import { createFakeUploader } from "@dev/fakes/createFakeUploader";
import FakeCameraPreview from "@dev/fakes/FakeCameraPreview";

function useFakePlayback() {
	const [isPlaying, setIsPlaying] = useState(false);
	const [positionSec, seekTo] = useState(0);
	return {
		isPlaying,
		positionSec,
		durationSec: 48,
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
		files: { ...files, uploadFile: uploader.uploadFile },
		checkPermission: jest.fn().mockResolvedValue(true),
		processPhoto: jest.fn(async (uri) => uri),
		createThumbnail: async (uri) => uri,
		pickFromLibrary: jest.fn().mockResolvedValue([]),
		saveToLibrary: jest.fn().mockResolvedValue(true),
		CameraPreview: FakeCameraPreview,
		useVoiceRecorder: () => ({
			durationSec: 48,
			level: 0.5,
			startRecording: async () => {},
			stopRecording: async () => ({
				kind: "audio",
				uri: "file:///cache/memo.m4a",
				durationSec: 48,
			}),
		}),
		useAudioPlayback: useFakePlayback,
		useVideoPlayback: useFakePlayback,
	};
}
