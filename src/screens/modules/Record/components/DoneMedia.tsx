import type { ReactNode } from "react";
import MediaMosaic from "@/components/media/MediaMosaic";
import VoiceMemoPlayer from "@/components/media/VoiceMemoPlayer";
import { useUserState } from "@/hooks/useUserStore";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";

type Props = { sessionId: string; color: string };

export default function DoneMedia({ sessionId, color }: Props): ReactNode {
	const media = useUserState((state) => selectSessionMedia(state, sessionId));
	return (
		<>
			<MediaMosaic media={media} aspectRatio={3 / 2} />
			{media
				.filter(({ kind }) => kind === "audio")
				.map((voiceMemo) => (
					<VoiceMemoPlayer key={voiceMemo.id} media={voiceMemo} color={color} />
				))}
		</>
	);
}
