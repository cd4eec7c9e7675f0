import {
	RecordingPresets,
	setAudioModeAsync,
	useAudioRecorder,
	useAudioRecorderState,
} from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import clamp from "lodash/clamp";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import type { VoiceRecorder } from "@/services/media";
import { reportError } from "../reportError";
import { PLAYBACK_MODE, RECORDING_MODE } from "./audioModes";

/** This preset writes an .m4a file on both platforms. */
const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const METER_INTERVAL_MS = 100;
const SILENCE_DBFS = -55;

export function useVoiceRecorder(onBackground: () => void): VoiceRecorder {
	const recorder = useAudioRecorder(RECORDING_OPTIONS);
	const { durationMillis, metering = SILENCE_DBFS } = useAudioRecorderState(
		recorder,
		METER_INTERVAL_MS,
	);
	// An automatic screen lock would end the recording.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	const durationSec = durationMillis / 1000;
	const handleBackground = useEffectEvent(onBackground);

	useEffect(() => {
		const subscription = AppState.addEventListener("change", (status) => {
			if (status === "background") {
				handleBackground();
			}
		});
		return () => subscription.remove();
	}, []);

	return {
		durationSec,
		level: clamp(1 - metering / SILENCE_DBFS, 0, 1),
		async startRecording() {
			await setAudioModeAsync(RECORDING_MODE);
			await recorder.prepareToRecordAsync();
			recorder.record();
		},
		async stopRecording() {
			await recorder.stop();
			setAudioModeAsync(PLAYBACK_MODE).catch(reportError);
			if (recorder.uri === null) {
				throw new Error("recorder.uri is null after the recording stopped");
			}
			return { kind: "audio", uri: recorder.uri, durationSec };
		},
	};
}
