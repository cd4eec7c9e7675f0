import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import IconButton from "@/components/IconButton";
import MediaThumbnail from "@/components/media/MediaThumbnail";
import SegmentedControl from "@/components/SegmentedControl";
import { useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { SPACING } from "@/theme/metrics";
import type { CameraPartProps } from "./cameraPartProps";
import FilterCarousel from "./FilterCarousel";
import ShutterButton from "./ShutterButton";

const SIDE_BUTTON_SIZE = 52;

type Props = CameraPartProps & { sessionId: string | null; isReady: boolean };

export default function CameraControls({
	settings,
	shutter,
	sessionId,
	isReady,
	onChange,
}: Props): ReactNode {
	const { mode, facing, filterId } = settings;
	const { isBusy } = shutter;
	const latestMedia = useUserState((state) =>
		sessionId === null ? undefined : selectSessionMedia(state, sessionId)[0],
	);

	return (
		<View style={styles.controls}>
			<FilterCarousel
				value={filterId}
				isDisabled={isBusy}
				onChange={(value) => onChange({ filterId: value })}
			/>
			<View style={styles.modes}>
				<SegmentedControl
					label={getText("camera.mode")}
					options={["photo", "video"]}
					value={mode}
					isDisabled={isBusy}
					getOptionLabel={(option) => getText(`media.kinds.${option}`)}
					onChange={(value) => onChange({ mode: value })}
				/>
			</View>
			<View style={styles.shutterRow}>
				<View style={styles.thumbnail}>
					{latestMedia && !isBusy && (
						<MediaThumbnail media={latestMedia} hasLabels={false} style={styles.thumbnail} />
					)}
				</View>
				<ShutterButton mode={mode} shutter={shutter} isReady={isReady} />
				<IconButton
					icon="camera-reverse-outline"
					size={SIDE_BUTTON_SIZE}
					label={getText("camera.flip")}
					isDisabled={isBusy}
					onPress={() => onChange({ facing: facing === "back" ? "front" : "back", zoom: 0 })}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	controls: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
	modes: { alignSelf: "center", width: 180 },
	shutterRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-around" },
	thumbnail: { width: SIDE_BUTTON_SIZE },
});
