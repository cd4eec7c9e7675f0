import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createNanoEvents } from "nanoevents";
import { getText } from "@/i18n/getText";
import type { AmbientOutput } from "@/services/audio";
import birds from "../../../assets/sounds/birds.wav";
import lofi from "../../../assets/sounds/lofi.wav";
import piano from "../../../assets/sounds/piano.wav";
import rain from "../../../assets/sounds/rain.wav";
import river from "../../../assets/sounds/river.wav";
import { reportError } from "../reportError";
import { PLAYBACK_MODE } from "./audioModes";

const TRACK_ASSETS = { rain, river, birds, lofi, piano };

export function createAmbientOutput(): AmbientOutput {
	const emitter = createNanoEvents<{ status: (isPlaying: boolean) => void }>();
	// Created on first use, so that a launch for a background task creates no player.
	let player: AudioPlayer | undefined;
	let volume = 0;
	let hasLockScreenControls = false;

	function createPlayer(): AudioPlayer {
		// Without keepAudioSessionActive, a pause ends the iOS audio session, even under a voice memo.
		const newPlayer = createAudioPlayer(null, { keepAudioSessionActive: true });
		newPlayer.addListener("playbackStatusUpdate", ({ playing }) => emitter.emit("status", playing));
		return newPlayer;
	}

	/** On iOS each activation adds a headset handler, so a change of track only updates the title. */
	function showOnLockScreen(activePlayer: AudioPlayer, title: string): void {
		const metadata = { title, artist: getText("common.appName") };
		if (hasLockScreenControls) {
			activePlayer.updateLockScreenMetadata(metadata);
		} else {
			activePlayer.setActiveForLockScreen(true, metadata, { isLiveStream: true });
			hasLockScreenControls = true;
		}
	}

	return {
		playTrack(trackId, title) {
			setAudioModeAsync(PLAYBACK_MODE).catch(reportError);
			player ??= createPlayer();
			player.replace(TRACK_ASSETS[trackId]);
			player.loop = true;
			player.volume = volume;
			player.play();
			showOnLockScreen(player, title);
		},
		stopPlayback() {
			player?.pause();
			player?.clearLockScreenControls();
			hasLockScreenControls = false;
		},
		setVolume(nextVolume) {
			volume = nextVolume;
			if (player) {
				player.volume = volume;
			}
		},
		subscribeToStatus: (listener) => emitter.on("status", listener),
	};
}
