import {
	RecordingPresets,
	setAudioModeAsync,
	useAudioRecorder,
	useAudioRecorderState,
} from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import clamp from "lodash/clamp";
import type { VoiceRecorder } from "@/services/media";
import { PLAYBACK_MODE, RECORDING_MODE } from "./audioModes";

/** This preset writes an .m4a file on both platforms. */
const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const METER_INTERVAL_MS = 100;
const SILENCE_DBFS = -55;

export function useVoiceRecorder(): VoiceRecorder {
	const recorder = useAudioRecorder(RECORDING_OPTIONS);
	const { durationMillis, metering = SILENCE_DBFS } = useAudioRecorderState(
		recorder,
		METER_INTERVAL_MS,
	);
	// An automatic screen lock would pause the recording.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	const durationSec = durationMillis / 1000;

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
			void setAudioModeAsync(PLAYBACK_MODE);
			if (recorder.uri === null) {
				throw new Error("recorder.uri is null after the recording stopped");
			}
			return { kind: "audio", uri: recorder.uri, durationSec };
		},
	};
}
