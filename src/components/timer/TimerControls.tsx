import type { ReactNode } from "react";
import { View } from "react-native";
import { ADJUSTMENT_STEP_SEC } from "@/domain/timing/timer";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS } from "@/theme/metrics";
import AppText from "../AppText";
import IconButton from "../IconButton";
import Touchable from "../Touchable";

const STEP_BUTTON_SCALE = 0.72;

type Props = {
	size: number;
	isRunning: boolean;
	canAdjust: boolean;
	canSubtract?: boolean;
	onAdjust: (deltaSec: number) => void;
	/** Without it, there is no start button. */
	onToggle?: () => void;
};

export default function TimerControls({
	size,
	isRunning,
	canAdjust,
	canSubtract = true,
	onAdjust,
	onToggle,
}: Props): ReactNode {
	const styles = useStyles();
	const stepStyle = [styles.step, { width: size * STEP_BUTTON_SCALE }];
	return (
		<View style={styles.row}>
			<Touchable
				aria-label={getText("timer.subtractMinutes")}
				disabled={!canAdjust || !canSubtract}
				isRepeatable
				onPress={() => onAdjust(-ADJUSTMENT_STEP_SEC)}
				style={stepStyle}
			>
				<AppText variant="section" isCompact>
					−5
				</AppText>
			</Touchable>
			{onToggle && (
				<IconButton
					variant="primary"
					size={size}
					icon={isRunning ? "pause" : "play"}
					label={getText(isRunning ? "timer.pause" : "timer.start")}
					onPress={onToggle}
				/>
			)}
			<Touchable
				aria-label={getText("timer.addMinutes")}
				disabled={!canAdjust}
				isRepeatable
				onPress={() => onAdjust(ADJUSTMENT_STEP_SEC)}
				style={stepStyle}
			>
				<AppText variant="section" isCompact>
					+5
				</AppText>
			</Touchable>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "center",
		justifyContent: "space-evenly",
		width: "100%",
		maxWidth: 280,
	},
	step: {
		alignItems: "center",
		justifyContent: "center",
		aspectRatio: 1,
		borderRadius: RADIUS.full,
		backgroundColor: colors.fill,
	},
}));
