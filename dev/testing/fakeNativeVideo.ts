// Replaces the native module of expo-video, so that the library's own JavaScript runs.
import { SharedObject } from "expo";

export const createdPlayers: VideoPlayer[] = [];

class VideoPlayer extends SharedObject {
	status = "readyToPlay";
	playing = false;
	currentTime = 0;
	duration = 30;

	constructor() {
		super();
		createdPlayers.push(this);
	}

	play() {
		this.emit("playingChange", { isPlaying: true });
	}

	pause() {
		this.emit("playingChange", { isPlaying: false });
	}

	seekBy(offsetSec) {
		this.currentTime += offsetSec;
		this.emit("timeUpdate", { currentTime: this.currentTime });
	}

	release() {}
}

export default { VideoPlayer };
