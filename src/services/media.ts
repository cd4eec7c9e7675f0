import type { MediaKind } from "@whittle/contract/records";
import type { ComponentType, ReactNode, Ref } from "react";
import type { Filter } from "@/domain/media/filters";
import type { FileService } from "./files";

/** A temporary file from the camera, the microphone or the library. */
export type Capture = {
	kind: MediaKind;
	uri: string;
	durationSec: number | null;
	/** True for a video from the app's camera, which records no location. */
	isCameraVideo?: boolean;
};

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
	/** True if the player cannot decode the file. */
	hasFailed: boolean;
	togglePlayback: () => void;
	seekTo: (positionSec: number) => void;
};

/** A function that decodes a file rejects with UnreadableMediaError if it cannot. */
export type MediaServices = {
	files: FileService;
	/** Resolves to whether the permission is granted. `canPrompt` allows the system's prompt. */
	checkPermission: (name: PermissionName, canPrompt: boolean) => Promise<boolean>;
	/** Resolves to a temporary opaque image of limited size, with `filter` and without location. */
	processPhoto: (uri: string, filter: Filter) => Promise<string>;
	/** Resolves to a temporary video without location, or rejects with UnsupportedVideoError. */
	processVideo: (uri: string) => Promise<string>;
	/** Like processVideo, in place, for the file at `path` in the documents directory. */
	sanitizeStoredVideo: (path: string) => Promise<void>;
	/** Resolves to a small temporary JPEG of a photo or of a video's first frame. */
	createThumbnail: (uri: string, kind: MediaKind) => Promise<string>;
	pickFromLibrary: () => Promise<Capture[]>;
	/** Resolves to false if the user denies access to the library. */
	saveToLibrary: (uri: string) => Promise<boolean>;
	/** Opens the system's share sheet with a copy of `uri`, named `baseName` plus its extension. */
	shareFile: (uri: string, baseName: string) => Promise<void>;
	CameraPreview: ComponentType<CameraPreviewProps>;
	/** Calls `onBackground` when the app enters the background, where it cannot record. */
	useVoiceRecorder: (onBackground: () => void) => VoiceRecorder;
	useAudioPlayback: (uri: string) => Playback;
	useVideoPlayback: (uri: string) => Playback & { view: ReactNode };
};
