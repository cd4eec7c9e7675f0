import type { ReactNode } from "react";
import EmptyState from "@/components/EmptyState";
import { useServices } from "@/hooks/useRuntime";
import { formatClock } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import PlaybackControls from "./PlaybackControls";

type Props = { uri: string };

export default function AudioPage({ uri }: Props): ReactNode {
	const { useAudioPlayback } = useServices();
	const playback = useAudioPlayback(uri);
	return (
		<>
			<EmptyState
				icon="mic"
				title={getText("media.kinds.audio")}
				message={formatClock(playback.durationSec)}
			/>
			<PlaybackControls playback={playback} />
		</>
	);
}
