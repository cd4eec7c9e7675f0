import type { AudioMode } from "expo-audio";

// setAudioModeAsync resets every field that it is not given, so each mode is complete.

export const PLAYBACK_MODE: AudioMode = {
	playsInSilentMode: true,
	shouldPlayInBackground: true,
	// Lock screen controls require it, and without them Android ends background playback.
	interruptionMode: "doNotMix",
	shouldRouteThroughEarpiece: false,
	allowsRecording: false,
	allowsBackgroundRecording: false,
};

export const RECORDING_MODE: AudioMode = { ...PLAYBACK_MODE, allowsRecording: true };
