import type { Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { FIXED_COLORS } from "@/theme/colors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SHORT_SPRING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import GoalCelebration from "./GoalCelebration";

type Props = {
	label: string;
	color: string;
	status: Session["status"];
	isGoalMet: boolean;
	onPress: () => void;
};

export default function DoneCheckbox({
	label,
	color,
	status,
	isGoalMet,
	onPress,
}: Props): ReactNode {
	const styles = useStyles();
	const isDone = status === "done";
	const fillStyle = useAnimatedStyle(() => ({
		transform: [{ scale: withSpring(isDone ? 1 : 0, SHORT_SPRING) }],
	}));

	return (
		<Touchable
			role="checkbox"
			aria-label={label}
			aria-checked={isDone}
			onPress={onPress}
			style={styles.target}
		>
			<GoalCelebration isActive={isDone && isGoalMet} color={color} />
			<View
				style={[
					styles.circle,
					styles.ring,
					status === "skipped" ? styles.skipped : { borderColor: color },
				]}
			/>
			<Animated.View style={[styles.circle, { backgroundColor: color }, fillStyle]}>
				<Icon name="checkmark" size={19} customColor={FIXED_COLORS.white} />
			</Animated.View>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	target: {
		alignItems: "center",
		justifyContent: "center",
		width: TOUCH_TARGET_SIZE,
		height: TOUCH_TARGET_SIZE,
	},
	circle: {
		position: "absolute",
		alignItems: "center",
		justifyContent: "center",
		width: 32,
		height: 32,
		borderRadius: RADIUS.full,
	},
	ring: { borderWidth: 2 },
	skipped: { borderStyle: "dashed", borderColor: colors.textMuted },
}));
