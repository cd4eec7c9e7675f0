import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import SectionTitle from "@/components/SectionTitle";
import { addDays } from "@/domain/calendar/calendarDate";
import { useToday } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { Agenda, AgendaEntry } from "@/store/selectors/homeSelectors";
import RestCard from "./RestCard";
import SessionCard from "./SessionCard";
import TimeOffCard from "./TimeOffCard";

type Props = {
	agenda: Agenda;
	streakDays: number;
	/** Unset while a card above these has the screen's main action. */
	hasPrimaryAction: boolean;
	expandedSessionId: string | null;
	onToggle: (sessionId: string) => void;
};

/** The large cards of Home: tonight's, today's and the unfinished sessions. */
export default function TodayCards({
	agenda,
	streakDays,
	hasPrimaryAction,
	expandedSessionId,
	onToggle,
}: Props): ReactNode {
	const navigation = useNavigation();
	const today = useToday();
	const { tonightEntries, todayEntries, unfinishedEntries, currentTimeOff } = agenda;
	const openEntries = [...tonightEntries, ...todayEntries].filter(
		({ session }) => session.status === "planned",
	);
	const nextEntry = openEntries.find(({ timer }) => timer.running) ?? openEntries[0];

	function renderCard(entry: AgendaEntry): ReactNode {
		return (
			<SessionCard
				key={entry.session.id}
				entry={entry}
				hasDate={unfinishedEntries.includes(entry)}
				isPrimary={hasPrimaryAction && entry === nextEntry}
				isExpanded={entry.session.id === expandedSessionId}
				onToggle={onToggle}
			/>
		);
	}

	return (
		<>
			{tonightEntries.length > 0 && (
				<>
					<SectionTitle
						title={getText("home.tonight")}
						trailing={
							<AppText variant="caption" color="textMuted">
								{getText("home.tonightCaption", {
									weekday: formatDate(addDays(today, -1), "weekday"),
								})}
							</AppText>
						}
					/>
					{tonightEntries.map(renderCard)}
					<SectionTitle title={formatDate(today, "weekday")} />
				</>
			)}
			{currentTimeOff && <TimeOffCard range={currentTimeOff} streakDays={streakDays} />}
			{todayEntries.map(renderCard)}
			{!currentTimeOff && todayEntries.length === 0 && (
				<RestCard
					icon="moon"
					title={getText("home.restDay")}
					message={getText(agenda.hasActiveHobby ? "home.restToday" : "home.allPaused")}
				/>
			)}
			{!currentTimeOff && todayEntries.length > 0 && (
				<Button
					variant="plain"
					isCompact
					icon="add-circle-outline"
					label={getText("home.practiseMore")}
					onPress={() => navigation.navigate("ExtraSession")}
				/>
			)}
			{unfinishedEntries.length > 0 && <SectionTitle title={getText("home.unfinished")} />}
			{unfinishedEntries.map(renderCard)}
		</>
	);
}
