import type { ReactNode } from "react";
import { useServices } from "@/hooks/useRuntime";
import PlaybackControls from "./PlaybackControls";

type Props = { uri: string };

export default function AudioPlayer({ uri }: Props): ReactNode {
	const { useAudioPlayback } = useServices();
	return <PlaybackControls playback={useAudioPlayback(uri)} />;
}
