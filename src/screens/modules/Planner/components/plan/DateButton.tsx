import { useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import Touchable from "@/components/Touchable";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";
import { joinLabel } from "../../utils/formatLabel";
import DayLabel from "../DayLabel";

type Props = { date: CalendarDate; isToday: boolean; isTimeOff: boolean };

/** A column's heading. It takes the date off, or edits the time off that the date is in. */
export default function DateButton({ date, isToday, isTimeOff }: Props): ReactNode {
	const styles = useStyles();
	const navigation = useNavigation();

	function handlePress(): void {
		if (isTimeOff) {
			navigation.navigate("TimeOff", { date, isDateSelected: true });
		} else {
			navigation.navigate("BusyDay", { date });
		}
	}

	return (
		<Touchable
			aria-label={joinLabel(formatDate(date, "longDate"), isTimeOff && getText("timeOff.title"))}
			accessibilityHint={getText("plan.dateHint")}
			onPress={handlePress}
			style={[styles.button, isToday && styles.today]}
		>
			<DayLabel date={date} isHighlighted={isToday} />
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	button: { flex: 1, paddingVertical: SPACING.xs, borderRadius: RADIUS.field },
	today: { backgroundColor: colors.primaryContainer },
}));
