import { createNanoEvents } from "nanoevents";
import type { AmbientOutput, TrackId } from "@/services/audio";

export type FakeAmbientOutput = AmbientOutput & {
	trackId: TrackId | null;
	volume: number;
	emitStatus: (isPlaying: boolean) => void;
};

export function createFakeAmbientOutput(): FakeAmbientOutput {
	const emitter = createNanoEvents<{ status: (isPlaying: boolean) => void }>();
	const output: FakeAmbientOutput = {
		trackId: null,
		volume: 1,
		playTrack(trackId) {
			output.trackId = trackId;
		},
		stopPlayback() {
			output.trackId = null;
		},
		setVolume(volume) {
			output.volume = volume;
		},
		subscribeToStatus: (listener) => emitter.on("status", listener),
		emitStatus: (isPlaying) => emitter.emit("status", isPlaying),
	};
	return output;
}
