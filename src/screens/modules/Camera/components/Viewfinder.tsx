import { useIsFocused } from "@react-navigation/native";
import clamp from "lodash/clamp";
import { type ReactNode, type Ref, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import EmptyState from "@/components/EmptyState";
import IconSlider from "@/components/IconSlider";
import FilteredView from "@/components/media/FilteredView";
import { FILTERS } from "@/domain/media/filters";
import { useServices } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import type { CameraHandle } from "@/services/media";
import { FIXED_COLORS } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { CameraPartProps } from "./cameraPartProps";
import FittedFrame from "./FittedFrame";
import ViewfinderOverlay from "./ViewfinderOverlay";

/** The zoom that is added when the distance between the fingers doubles. */
const ZOOM_PER_DOUBLING = 0.25;

/** The preview has the shape of the capture, so that it crops nothing that will be saved. */
const ASPECT_RATIOS = { photo: 3 / 4, video: 9 / 16 };

type Props = CameraPartProps & {
	cameraRef: Ref<CameraHandle>;
	onReadyChange: (isReady: boolean) => void;
};

export default function Viewfinder({
	settings,
	shutter,
	cameraRef,
	onChange,
	onReadyChange,
}: Props): ReactNode {
	const { CameraPreview } = useServices();
	const { mode, facing, zoom, filterId, hasGrid } = settings;
	const [hasFailed, setHasFailed] = useState(false);
	const [pinchStartZoom, setPinchStartZoom] = useState(zoom);
	// The camera is released while another screen covers this one, unless it is capturing.
	const isActive = (useIsFocused() || shutter.isBusy) && !hasFailed;

	useEffect(() => {
		if (!isActive) {
			return;
		}
		// CameraPreview reports when it is ready, but not when it unmounts.
		return () => onReadyChange(false);
	}, [isActive, onReadyChange]);

	if (hasFailed) {
		return (
			<EmptyState
				icon="camera-outline"
				title={getText("camera.unavailableTitle")}
				message={getText("camera.unavailableMessage")}
				action={{ label: getText("common.retry"), onPress: () => setHasFailed(false) }}
			/>
		);
	}

	const pinchGesture = Gesture.Pinch()
		.withTestId("camera-pinch")
		.runOnJS(true)
		.onBegin(() => setPinchStartZoom(zoom))
		.onUpdate(({ scale }) =>
			onChange({ zoom: clamp(pinchStartZoom + Math.log2(scale) * ZOOM_PER_DOUBLING, 0, 1) }),
		);

	return (
		<>
			<GestureDetector gesture={pinchGesture}>
				<View collapsable={false} style={StyleSheet.absoluteFill}>
					<FittedFrame aspectRatio={ASPECT_RATIOS[mode]}>
						<FilteredView filter={FILTERS[filterId]} style={StyleSheet.absoluteFill}>
							{isActive && (
								<CameraPreview
									ref={cameraRef}
									mode={mode}
									facing={facing}
									zoom={zoom}
									onReady={() => onReadyChange(true)}
									onError={() => setHasFailed(true)}
								/>
							)}
						</FilteredView>
						<ViewfinderOverlay hasGrid={hasGrid} shutter={shutter} />
					</FittedFrame>
				</View>
			</GestureDetector>
			<View style={styles.zoom}>
				<IconSlider
					label={getText("camera.zoom")}
					value={zoom}
					minimumIcon="remove"
					maximumIcon="add"
					onChange={(value) => onChange({ zoom: value })}
				/>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	zoom: {
		position: "absolute",
		bottom: SPACING.lg,
		left: "20%",
		right: "20%",
		paddingHorizontal: SPACING.xs,
		borderRadius: RADIUS.full,
		backgroundColor: FIXED_COLORS.scrim,
	},
});
