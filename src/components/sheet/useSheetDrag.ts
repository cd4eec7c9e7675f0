import { useEffect } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
	type AnimatedStyle,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { SHORT_SPRING } from "@/theme/metrics";

const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 900;

type SheetDrag = { dragGesture: PanGesture; panelStyle: AnimatedStyle<ViewStyle> };

/** Slides a sheet in, follows a downward drag, and calls `onClose` after a long or fast one. */
export function useSheetDrag(onClose: () => void): SheetDrag {
	const offsetY = useSharedValue(useWindowDimensions().height);

	useEffect(() => {
		offsetY.set(withSpring(0, SHORT_SPRING));
	}, [offsetY]);

	const dragGesture = Gesture.Pan()
		.withTestId("sheet-drag")
		.activeOffsetY(ACTIVATION_DISTANCE)
		.onUpdate(({ translationY }) => {
			offsetY.set(translationY);
		})
		.onEnd(({ translationY, velocityY }, isCompleted) => {
			if (isCompleted && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) {
				scheduleOnRN(onClose);
			} else {
				offsetY.set(withSpring(0, SHORT_SPRING));
			}
		});

	const panelStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: Math.max(0, offsetY.get()) }],
	}));
	return { dragGesture, panelStyle };
}
