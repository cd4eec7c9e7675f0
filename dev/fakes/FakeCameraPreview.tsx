import { type ReactNode, useEffect, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import type { CameraPreviewProps } from "@/services/media";

export default function FakeCameraPreview({
	ref,
	facing,
	zoom,
	onReady,
}: CameraPreviewProps): ReactNode {
	const resolveRecording = useRef<(uri: string) => void>(null);

	useEffect(() => {
		onReady();
	}, [onReady]);
	useImperativeHandle(ref, () => ({
		takePhoto: async () => "file:///cache/capture.jpg",
		recordVideo: () =>
			new Promise((resolve) => {
				resolveRecording.current = resolve;
			}),
		stopRecording: () => resolveRecording.current?.("file:///cache/capture.mov"),
	}));

	return <View aria-label={`${facing} camera at zoom ${zoom}`} />;
}
