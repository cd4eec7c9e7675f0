import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
	Easing,
	interpolate,
	useAnimatedStyle,
	useDerivedValue,
	withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

const SIZE = 72;
const DURATION_MS = 900;
/** Eight rays, and a dot between each two. */
const RAYS_PATH =
	"M0 -24v-8M0 24v8M-24 0h-8M24 0h8M17 17l6 6M-17 17l-6 6M17 -17l6 -6M-17 -17l-6 -6";
const DOTS_PATH =
	"M10 -24h.1M24 -10h.1M24 10h.1M10 24h.1M-10 24h.1M-24 10h.1M-24 -10h.1M-10 -24h.1";

type Props = { isActive: boolean; color: string };

/** Rays that expand and fade when `isActive` becomes true. Mounting plays no animation. */
export default function GoalCelebration({ isActive, color }: Props): ReactNode {
	const progress = useDerivedValue<number>(() =>
		isActive ? withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }) : 0,
	);
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: interpolate(progress.get(), [0, 0.1, 0.75, 1], [0, 1, 1, 0]),
		transform: [{ scale: interpolate(progress.get(), [0, 1], [0.45, 1.05]) }],
	}));

	return (
		<Animated.View aria-hidden style={[styles.rays, animatedStyle]}>
			{isActive && (
				<Svg width={SIZE} height={SIZE} viewBox="-36 -36 72 72">
					<Path d={RAYS_PATH + DOTS_PATH} stroke={color} strokeWidth={3} strokeLinecap="round" />
				</Svg>
			)}
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	rays: { position: "absolute", width: SIZE, height: SIZE, pointerEvents: "none" },
});
