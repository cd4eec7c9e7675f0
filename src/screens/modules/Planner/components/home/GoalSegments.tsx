import times from "lodash/times";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { WeekProgress } from "@/domain/planning/classifySessions";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS } from "@/theme/metrics";

type Props = { progress: WeekProgress; color: string };

/** One segment for each session of a week's goal. The done ones have `color`. */
export default function GoalSegments({ progress, color }: Props): ReactNode {
	const styles = useStyles();
	if (progress.goalCount === 0) {
		return null;
	}
	return (
		<View style={styles.row}>
			{times(progress.goalCount, (index) => (
				<View
					key={index}
					style={[styles.segment, index < progress.doneCount && { backgroundColor: color }]}
				/>
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: { flexDirection: "row", gap: 3, maxWidth: 80 },
	segment: {
		flexShrink: 1,
		width: 13,
		height: 6,
		borderRadius: RADIUS.full,
		backgroundColor: colors.hatch,
	},
}));
