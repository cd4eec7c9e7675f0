import { useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import type { ButtonProps } from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import { getWeekEndDate } from "@/domain/calendar/calendarDate";
import { useRuntime } from "@/hooks/useRuntime";
import { useToday, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { skipSessions, unskipSessions } from "@/store/actions/sessionActions";

type Props = { weekStartDate: CalendarDate; sessions: readonly Session[] };

export default function WeekActions({ weekStartDate, sessions }: Props): ReactNode {
	const navigation = useNavigation();
	const { toasts } = useRuntime();
	const store = useUserStore();
	const today = useToday();
	const plannedSessions = sessions.filter(({ status }) => status === "planned");
	const skippedSessions = sessions.filter(({ status }) => status === "skipped");

	function handleExtraSessionPress(): void {
		const weekEndDate = getWeekEndDate(weekStartDate);
		navigation.navigate("ExtraSession", { initialDate: weekEndDate < today ? weekEndDate : today });
	}

	function handleSkipPress(): void {
		skipSessions(store, plannedSessions);
		toasts.showToast({
			message: getText("plan.weekSkipped", { count: plannedSessions.length }),
			action: {
				label: getText("common.undo"),
				onPress: () => unskipSessions(store, plannedSessions),
			},
		});
	}

	const isWeekSkipped = plannedSessions.length === 0 && skippedSessions.length > 0;
	const skipButton: ButtonProps = isWeekSkipped
		? {
				icon: "arrow-undo-outline",
				label: getText("plan.unskipWeek"),
				onPress: () => unskipSessions(store, skippedSessions),
			}
		: {
				icon: "airplane-outline",
				label: getText("plan.skipWeek"),
				isDisabled: plannedSessions.length === 0,
				onPress: handleSkipPress,
			};

	return (
		<ButtonRow
			variant="surface"
			buttons={[
				{ icon: "add", label: getText("plan.extraSession"), onPress: handleExtraSessionPress },
				skipButton,
			]}
		/>
	);
}
