import type { MediaKind } from "@whittle/contract/records";
import type { ComponentType, ReactNode, Ref } from "react";
import type { Filter } from "@/domain/media/filters";
import type { FileService } from "./files";

/** A temporary file from the camera, the microphone or the library. */
export type Capture = { kind: MediaKind; uri: string; durationSec: number | null };

export type PermissionName = "camera" | "microphone";

export type CameraHandle = {
	takePhoto: () => Promise<string>;
	/** Resolves to the file's URI when the recording is stopped, interrupted or at its limit. */
	recordVideo: () => Promise<string>;
	stopRecording: () => void;
};

export type CameraPreviewProps = {
	ref: Ref<CameraHandle>;
	mode: "photo" | "video";
	facing: "back" | "front";
	/** From 0 to 1. */
	zoom: number;
	onReady: () => void;
	onError: () => void;
};

export type VoiceRecorder = {
	durationSec: number;
	/** The input level, from 0 to 1. */
	level: number;
	startRecording: () => Promise<void>;
	stopRecording: () => Promise<Capture>;
};

export type Playback = {
	isPlaying: boolean;
	positionSec: number;
	durationSec: number;
	togglePlayback: () => void;
	seekTo: (positionSec: number) => void;
};

export type MediaServices = {
	files: FileService;
	/** Resolves to whether the permission is granted. `canPrompt` allows the system's prompt. */
	checkPermission: (name: PermissionName, canPrompt: boolean) => Promise<boolean>;
	/** Resolves to a temporary JPEG of limited size, without location data, with `filter` applied. */
	processPhoto: (uri: string, filter: Filter) => Promise<string>;
	/** Resolves to a small temporary JPEG of a photo or of a video's first frame. */
	createThumbnail: (uri: string, kind: MediaKind) => Promise<string>;
	pickFromLibrary: () => Promise<Capture[]>;
	/** Resolves to false if the user denies access to the library. */
	saveToLibrary: (uri: string) => Promise<boolean>;
	CameraPreview: ComponentType<CameraPreviewProps>;
	useVoiceRecorder: () => VoiceRecorder;
	useAudioPlayback: (uri: string) => Playback;
	useVideoPlayback: (uri: string) => Playback & { view: ReactNode };
};
