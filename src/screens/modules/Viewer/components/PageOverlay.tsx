import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { Size } from "react-native-zoom-toolkit";
import type { MediaUri } from "@/hooks/useMediaUri";
import type { StoredMedia } from "@/store/storedRecords";
import { FIXED_COLORS } from "@/theme/colors";
import AudioPlayer from "./AudioPlayer";
import FailureMessage from "./FailureMessage";
import VideoPlayer from "./VideoPlayer";

type Props = { media: StoredMedia; file: MediaUri; pageSize: Size<number> };

/** The download state of the visible page, and then its player. */
export default function PageOverlay({ media, file, pageSize }: Props): ReactNode {
	if (file.hasFailed) {
		return <FailureMessage reason="downloadFailed" onRetry={file.retryLoad} />;
	}
	if (media.localPath === null) {
		return <ActivityIndicator size="large" color={FIXED_COLORS.white} style={styles.spinner} />;
	}
	if (media.kind === "photo" || file.uri === null) {
		return null;
	}
	return media.kind === "video" ? (
		<VideoPlayer media={media} uri={file.uri} pageSize={pageSize} />
	) : (
		<AudioPlayer uri={file.uri} />
	);
}

const styles = StyleSheet.create({
	spinner: { pointerEvents: "none" },
});
