import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import ListCard from "@/components/ListCard";
import SectionTitle from "@/components/SectionTitle";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { AgendaDay } from "@/store/selectors/homeSelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import DateColumn from "./DateColumn";
import UpcomingRow from "./UpcomingRow";

type Props = {
	days: readonly AgendaDay[];
	expandedSessionId: string | null;
	onToggle: (sessionId: string) => void;
};

export default function UpcomingDays({ days, expandedSessionId, onToggle }: Props): ReactNode {
	if (days.length === 0) {
		return null;
	}
	return (
		<>
			<SectionTitle title={getText("home.comingUp")} />
			<ListCard>
				{days.map((day) => (
					<View key={day.date} style={styles.day}>
						{day.entries.length === 0 && <EmptyDayRow day={day} />}
						{day.entries.map((entry, index) => (
							<UpcomingRow
								key={entry.session.id}
								entry={entry}
								hasDate={index === 0}
								isExpanded={entry.session.id === expandedSessionId}
								onToggle={onToggle}
							/>
						))}
					</View>
				))}
			</ListCard>
		</>
	);
}

function EmptyDayRow({ day: { date, isTimeOff } }: { day: AgendaDay }): ReactNode {
	const text = getText(isTimeOff ? "timeOff.title" : "home.restDay");
	return (
		<View
			accessible
			aria-label={`${formatDate(date, "longDate")}, ${text}`}
			style={styles.emptyRow}
		>
			<DateColumn date={date} />
			<View style={styles.emptyIcon}>
				<Icon name={isTimeOff ? "airplane-outline" : "moon-outline"} size={18} />
			</View>
			<AppText variant="detail" color="textMuted">
				{text}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	day: { paddingVertical: SPACING.xs },
	emptyRow: { flexDirection: "row", alignItems: "center", gap: ROW_GAP, minHeight: 46 },
	emptyIcon: { alignItems: "center", width: 30 },
});
