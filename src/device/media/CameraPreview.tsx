import { MAX_MEDIA_FILE_BYTES, MAX_VIDEO_DURATION_SEC } from "@whittle/contract/limits";
import { CameraView } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import type { CameraPreviewProps } from "@/services/media";

/** A recording stops shortly after its size limit, so that limit is below the file size limit. */
const RECORDING_OPTIONS = {
	maxDuration: MAX_VIDEO_DURATION_SEC,
	maxFileSize: Math.floor(MAX_MEDIA_FILE_BYTES * 0.95),
};

/** A recording starts asynchronously, and a stop before its first frame is lost or fails it. */
const MIN_RECORDING_MS = 1000;

export default function CameraPreview({
	ref,
	mode,
	facing,
	zoom,
	onReady,
	onError,
}: CameraPreviewProps): ReactNode {
	const cameraRef = useRef<CameraView>(null);
	const earliestStopMs = useRef(0);
	const [mountedMode, setMountedMode] = useState<CameraPreviewProps["mode"] | null>(null);
	// An automatic screen lock would end a recording.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });

	// Each mode gets a new view, because iOS fires onCameraReady once per mount. It mounts one frame
	// after the previous view unmounts, because on Android that unmount unbinds every camera.
	useEffect(() => {
		const frameId = requestAnimationFrame(() => setMountedMode(mode));
		return () => cancelAnimationFrame(frameId);
	}, [mode]);

	useImperativeHandle(ref, () => ({
		takePhoto: async () => getCaptureUri(await cameraRef.current?.takePictureAsync()),
		async recordVideo() {
			earliestStopMs.current = Date.now() + MIN_RECORDING_MS;
			return getCaptureUri(await cameraRef.current?.recordAsync(RECORDING_OPTIONS));
		},
		stopRecording() {
			setTimeout(
				() => cameraRef.current?.stopRecording(),
				Math.max(0, earliestStopMs.current - Date.now()),
			);
		},
	}));

	if (mountedMode !== mode) {
		return null;
	}
	return (
		<CameraView
			ref={cameraRef}
			mode={mode === "photo" ? "picture" : "video"}
			facing={facing}
			zoom={zoom}
			videoQuality="720p"
			responsiveOrientationWhenOrientationLocked
			onCameraReady={onReady}
			onMountError={onError}
			style={StyleSheet.absoluteFill}
		/>
	);
}

function getCaptureUri(capture: { uri: string } | undefined): string {
	if (!capture) {
		throw new Error("the camera returned no capture");
	}
	return capture.uri;
}
