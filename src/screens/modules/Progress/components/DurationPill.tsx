import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import AppText from "@/components/AppText";
import TimeFigure from "@/components/TimeFigure";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";

type Props = { text: string; hobbyId: string; date?: CalendarDate };

export default function DurationPill({ text, hobbyId, date }: Props): ReactNode {
	const styles = useStyles();
	return (
		<TimeFigure hobbyId={hobbyId} date={date} style={styles.pill}>
			<AppText variant="captionStrong" isCentered isCompact>
				{text}
			</AppText>
		</TimeFigure>
	);
}

const useStyles = createThemedStyles((colors) => ({
	pill: {
		minWidth: 58,
		padding: SPACING.sm,
		borderRadius: RADIUS.field,
		backgroundColor: colors.fill,
	},
}));
