import type { AmbientOutput, TrackId } from "@/services/audio";
import { createEmitter } from "@/utils/createEmitter";

export type FakeAmbientOutput = AmbientOutput & {
	trackId: TrackId | null;
	volume: number;
	emitStatus: (isPlaying: boolean) => void;
};

export function createFakeAmbientOutput(): FakeAmbientOutput {
	const statusEmitter = createEmitter<boolean>();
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
		subscribeToStatus: statusEmitter.subscribe,
		emitStatus: statusEmitter.emit,
	};
	return output;
}
