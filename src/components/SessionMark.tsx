import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { SessionState } from "@/domain/planning/planEntry";
import { FIXED_COLORS, getTintColor } from "@/theme/colors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS } from "@/theme/metrics";
import HobbyIcon from "./HobbyIcon";
import Icon from "./Icon";
import MissedMark from "./MissedMark";

const SIZE = 34;
const ICON_SIZE = 18;

type Props = {
	hobby: Pick<Hobby, "icon" | "color">;
	/** Undefined for a day without a session. */
	state: SessionState | undefined;
};

/** A day in a hobby's week. Each state has its own shape, so that none depends on color alone. */
export default function SessionMark({ hobby: { icon, color }, state }: Props): ReactNode {
	const styles = useStyles();
	switch (state) {
		case undefined:
			return <View style={styles.dot} />;
		case "done":
			return (
				<View style={[styles.circle, { borderColor: color, backgroundColor: color }]}>
					<Icon name="checkmark" size={ICON_SIZE} customColor={FIXED_COLORS.white} />
				</View>
			);
		case "planned":
			return (
				<View style={[styles.circle, { borderColor: color, backgroundColor: getTintColor(color) }]}>
					<HobbyIcon icon={icon} color={color} size={ICON_SIZE} />
				</View>
			);
		case "missed":
			return <MissedMark size={SIZE} />;
		case "skipped":
		case "excused":
		case "replaced":
			return (
				<View style={[styles.circle, styles.neutral]}>
					<Icon name="remove" size={ICON_SIZE} />
				</View>
			);
	}
}

const useStyles = createThemedStyles((colors) => ({
	dot: { width: 5, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.dot },
	circle: {
		alignItems: "center",
		justifyContent: "center",
		width: SIZE,
		height: SIZE,
		borderWidth: 2,
		borderRadius: RADIUS.full,
	},
	neutral: { borderStyle: "dashed", borderColor: colors.dot },
}));
