import { Image } from "expo-image";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import EmptyState from "@/components/EmptyState";
import { useMediaUri } from "@/hooks/useMediaUri";
import { useUserRuntime } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import type { StoredMedia } from "@/store/storedRecords";
import { FIXED_COLORS } from "@/theme/colors";
import AudioPage from "./AudioPage";
import VideoPage from "./VideoPage";

type Props = { media: StoredMedia };

export default function MediaPage({ media }: Props): ReactNode {
	const { uri, hasFailed, retryLoad } = useMediaUri(
		useUserRuntime().mediaTransfer.loadFile,
		media.id,
	);
	if (hasFailed) {
		return (
			<EmptyState
				icon="cloud-download-outline"
				title={getText("media.loadFailedTitle")}
				message={getText("media.loadFailedMessage")}
				action={{ label: getText("common.retry"), onPress: retryLoad }}
			/>
		);
	}
	if (uri === null) {
		return <ActivityIndicator size="large" color={FIXED_COLORS.white} style={styles.page} />;
	}
	switch (media.kind) {
		case "photo":
			return (
				<Image
					accessible
					accessibilityLabel={getText("media.kinds.photo")}
					source={uri}
					cachePolicy="memory"
					contentFit="contain"
					style={styles.page}
				/>
			);
		case "video":
			return <VideoPage media={media} uri={uri} />;
		case "audio":
			return <AudioPage uri={uri} />;
	}
}

const styles = StyleSheet.create({
	page: { flex: 1 },
});
