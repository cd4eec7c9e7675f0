import type { Unsubscribe } from "./system";

export const TRACK_IDS = ["rain", "river", "birds", "lofi", "piano"] as const;

export type TrackId = (typeof TRACK_IDS)[number];

/** One looping player that continues while the phone is locked. */
export type AmbientOutput = {
	/**
	 * Replaces the current track. `title` is shown on the lock screen. Throws if the system denies
	 * playback, as iOS does during a call.
	 */
	playTrack: (trackId: TrackId, title: string) => void;
	stopPlayback: () => void;
	setVolume: (volume: number) => void;
	/** Reports each change, and periodically during playback, also when JS timers are suspended. */
	subscribeToStatus: (listener: (isPlaying: boolean) => void) => Unsubscribe;
};
