// Replaces the native module of expo-audio, so that the library's own JavaScript runs.
import { SharedObject } from "expo";

export const createdPlayers: AudioPlayer[] = [];

class AudioPlayer extends SharedObject {
	currentStatus = { playing: false, currentTime: 0, duration: 48, error: null };

	constructor() {
		super();
		createdPlayers.push(this);
	}

	updateStatus(changes) {
		this.currentStatus = { ...this.currentStatus, didJustFinish: false, ...changes };
		this.emit("playbackStatusUpdate", this.currentStatus);
	}

	play() {
		this.updateStatus({ playing: true });
	}

	pause() {
		this.updateStatus({ playing: false });
	}

	async seekTo(currentTime) {
		this.updateStatus({ currentTime });
	}

	release() {}
}

class AudioRecorder extends SharedObject {
	uri = "file:///cache/memo.m4a";

	getStatus() {
		return { durationMillis: 48_000, metering: -11 };
	}

	async prepareToRecordAsync() {}

	record() {}

	async stop() {}

	release() {}
}

export default { AudioPlayer, AudioRecorder, setAudioModeAsync: jest.fn(async () => {}) };
