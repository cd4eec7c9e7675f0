import type { ReactNode } from "react";
import { View } from "react-native";
import type { Size } from "react-native-zoom-toolkit";
import EmptyState from "@/components/EmptyState";
import { useUserState } from "@/hooks/useUserStore";
import { formatClock } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { selectMedia } from "@/store/selectors/mediaSelectors";
import FittedImage from "./FittedImage";

type Props = { mediaId: string; pageSize: Size<number> };

/** The static content of a page: a photo, a video's first frame or a voice memo's cover. */
export default function MediaPage({ mediaId, pageSize }: Props): ReactNode {
	const media = useUserState((state) => selectMedia(state, mediaId));
	// A photo is preloaded beside the visible page. Other files are downloaded only when visible.
	if (!media || (media.kind !== "photo" && media.localPath === null)) {
		return null;
	}
	if (media.kind === "audio") {
		return (
			<View style={{ width: pageSize.width }}>
				<EmptyState
					icon="mic"
					title={getText("media.kinds.audio")}
					message={media.durationSec === null ? "" : formatClock(media.durationSec)}
				/>
			</View>
		);
	}
	// The key restarts a failed load once a retry elsewhere has downloaded the file.
	return <FittedImage key={media.localPath} media={media} containerSize={pageSize} />;
}
