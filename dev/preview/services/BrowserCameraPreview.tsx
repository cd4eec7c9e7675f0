import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { FILTERS } from "@/domain/media/filters";
import type { CameraPreviewProps } from "@/services/media";
import { drawJpeg } from "./canvasProcessing";

/** expo-camera cannot record video in a browser, so this uses the webcam directly. */
export default function BrowserCameraPreview({
	ref,
	zoom,
	onReady,
	onError,
}: CameraPreviewProps): ReactNode {
	const videoRef = useRef<HTMLVideoElement>(null);
	const recorderRef = useRef<MediaRecorder>(null);
	const handleError = useEffectEvent(onError);

	useEffect(() => {
		const streamRequest = navigator.mediaDevices.getUserMedia({ video: true }).then(
			(stream) => {
				Object.assign(videoRef.current ?? {}, { srcObject: stream });
				recorderRef.current = new MediaRecorder(stream);
				return stream;
			},
			() => handleError(),
		);
		return () =>
			void streamRequest.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
	}, []);

	useImperativeHandle(ref, () => ({
		takePhoto: () => drawJpeg(videoRef.current as HTMLVideoElement, FILTERS.original),
		recordVideo: () =>
			new Promise((resolve) => {
				recorderRef.current?.addEventListener(
					"dataavailable",
					({ data }) => resolve(URL.createObjectURL(data)),
					{ once: true },
				);
				recorderRef.current?.start();
			}),
		stopRecording: () => recorderRef.current?.stop(),
	}));

	return (
		<video
			ref={videoRef}
			autoPlay
			muted
			onPlaying={onReady}
			style={{ height: "100%", objectFit: "cover", scale: 1 + 3 * zoom }}
		/>
	);
}
