import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useServices } from "@/hooks/useRuntime";
import { useSuspendedSound } from "@/hooks/useSuspendedSound";
import VoiceMemoBar, { type VoiceMemoProps } from "./VoiceMemoBar";

type Props = VoiceMemoProps & { uri: string };

/** Holds the native player of `uri`, and starts it on mount. */
export default function ActiveVoiceMemo({ uri, ...barProps }: Props): ReactNode {
	const { useAudioPlayback } = useServices();
	const { isPlaying, positionSec, durationSec, hasFailed, togglePlayback } = useAudioPlayback(uri);
	const startPlayback = useEffectEvent(togglePlayback);

	useSuspendedSound(isPlaying);
	useEffect(() => {
		startPlayback();
	}, []);

	if (hasFailed) {
		return <VoiceMemoBar {...barProps} status="unreadable" onPress={togglePlayback} />;
	}
	return (
		<VoiceMemoBar
			{...barProps}
			status={isPlaying ? "playing" : "paused"}
			progress={positionSec > 0 && durationSec > 0 ? { positionSec, durationSec } : undefined}
			onPress={togglePlayback}
		/>
	);
}
