import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import AppText from "@/components/AppText";
import WeekChartLink from "@/components/WeekChartLink";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";

type Props = { text: string; hobbyId: string; date?: CalendarDate };

export default function DurationPill({ text, hobbyId, date }: Props): ReactNode {
	const styles = useStyles();
	return (
		<WeekChartLink hobbyId={hobbyId} date={date} style={styles.pill}>
			<AppText variant="captionStrong" isCentered isCompact>
				{text}
			</AppText>
		</WeekChartLink>
	);
}

const useStyles = createThemedStyles((colors) => ({
	pill: {
		minWidth: 52,
		padding: SPACING.sm,
		borderRadius: RADIUS.field,
		backgroundColor: colors.fill,
	},
}));
