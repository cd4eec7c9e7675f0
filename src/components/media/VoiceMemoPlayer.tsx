import type { ReactNode } from "react";
import { useMediaUri } from "@/hooks/useMediaUri";
import { useUserRuntime } from "@/hooks/useUserStore";
import ActiveVoiceMemo from "./ActiveVoiceMemo";
import { useExclusivePlayer } from "./useExclusivePlayer";
import VoiceMemoBar, { type VoiceMemoProps } from "./VoiceMemoBar";

/** Plays a voice memo in place. It downloads the file and creates a native player on first play. */
export default function VoiceMemoPlayer(props: VoiceMemoProps): ReactNode {
	const { loadFile } = useUserRuntime().mediaTransfer;
	const { isActive, activatePlayer } = useExclusivePlayer();
	const { uri, hasFailed, retryLoad } = useMediaUri(loadFile, isActive ? props.media.id : null, {
		// An automatic retry would start the sound long after the press.
		shouldAutoRetry: false,
	});

	if (uri !== null) {
		return <ActiveVoiceMemo {...props} uri={uri} />;
	}
	if (hasFailed) {
		return <VoiceMemoBar {...props} status="downloadFailed" onPress={retryLoad} />;
	}
	return (
		<VoiceMemoBar {...props} status={isActive ? "loading" : "paused"} onPress={activatePlayer} />
	);
}
