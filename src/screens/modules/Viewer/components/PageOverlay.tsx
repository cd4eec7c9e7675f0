import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useMediaUri } from "@/hooks/useMediaUri";
import { useUserRuntime } from "@/hooks/useUserStore";
import { FIXED_COLORS } from "@/theme/colors";
import AudioPlayer from "./AudioPlayer";
import FailureMessage from "./FailureMessage";
import VideoPlayer, { type PageProps } from "./VideoPlayer";

/** The download state of the visible page, and then its player. */
export default function PageOverlay(props: PageProps): ReactNode {
	const { media } = props;
	const file = useMediaUri(useUserRuntime().mediaTransfer.loadFile, media.id);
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
		<VideoPlayer {...props} uri={file.uri} />
	) : (
		<AudioPlayer uri={file.uri} />
	);
}

const styles = StyleSheet.create({
	spinner: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
