import { type RefObject, useRef, useState } from "react";
import { getElapsedSec } from "@/domain/timing/getElapsedSec";
import { startTimer, ZERO_TIMER } from "@/domain/timing/timer";
import type { Timer } from "@/domain/timing/timerState";
import { useAttachCapture } from "@/hooks/useAttachCapture";
import { useFinishBeforeLeaving } from "@/hooks/useFinishBeforeLeaving";
import { useServices } from "@/hooks/useRuntime";
import type { CameraHandle, Capture } from "@/services/media";
import type { CameraSettings } from "./useCameraSettings";
import { useSelfTimer } from "./useSelfTimer";

export type Shutter = {
	/** The self-timer's remaining seconds, while it counts down. */
	countdownSec: number | null;
	/** The recording time, while a video is being recorded. */
	recordingTimer: Timer | null;
	/** True from the press of the shutter until the capture is attached or cancelled. */
	isBusy: boolean;
	/** Cancels a countdown, stops a recording, or else starts a capture. */
	pressShutter: () => void;
};

export function useShutter(
	cameraRef: RefObject<CameraHandle | null>,
	{ mode, filterId, selfTimerSec }: CameraSettings,
	resolveSessionId: () => string,
): Shutter {
	const { getNow, lifecycle } = useServices();
	const attachCaptures = useAttachCapture();
	const [recordingTimer, setRecordingTimer] = useState<Timer | null>(null);
	const [isCapturing, setIsCapturing] = useState(false);
	const activeCapture = useRef<Promise<void> | null>(null);

	async function captureMedia(camera: CameraHandle): Promise<Capture> {
		if (mode === "photo") {
			return { kind: "photo", uri: await camera.takePhoto(), durationSec: null };
		}
		const timer = startTimer(ZERO_TIMER, getNow());
		setRecordingTimer(timer);
		const uri = await camera.recordVideo().finally(() => setRecordingTimer(null));
		return { kind: "video", uri, durationSec: getElapsedSec(timer, getNow()), isCameraVideo: true };
	}

	function startCapture(): void {
		const camera = cameraRef.current;
		// On iOS the self-timer keeps counting in the background, where the camera is stopped.
		if (camera && lifecycle.isInForeground()) {
			setIsCapturing(true);
			activeCapture.current = attachCaptures(async () => {
				const capture = await captureMedia(camera);
				// This can create a session, so it runs only after the capture has succeeded.
				const sessionId = resolveSessionId();
				return [{ sessionId, capture, filterId }];
			}).then(() => setIsCapturing(false));
		}
	}

	const [countdownSec, setCountdownSec] = useSelfTimer(startCapture);

	async function finishCapture(): Promise<void> {
		if (recordingTimer) {
			cameraRef.current?.stopRecording();
		}
		await activeCapture.current;
	}

	function pressShutter(): void {
		if (isCapturing) {
			void finishCapture();
		} else if (selfTimerSec === 0) {
			startCapture();
		} else {
			setCountdownSec(countdownSec === null ? selfTimerSec : null);
		}
	}

	useFinishBeforeLeaving(isCapturing, finishCapture);
	return {
		countdownSec,
		recordingTimer,
		isBusy: isCapturing || countdownSec !== null,
		pressShutter,
	};
}
