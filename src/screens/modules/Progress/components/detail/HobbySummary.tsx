import type { Hobby, Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HobbyBadge from "@/components/HobbyBadge";
import { calculateStreak } from "@/domain/progress/calculateStreak";
import { isDoneSession, sumDurationSec } from "@/domain/progress/practice";
import { useToday, useUserState } from "@/hooks/useUserStore";
import { formatDuration, formatTotalDuration } from "@/i18n/formatDuration";
import { formatSchedule } from "@/i18n/formatHobby";
import { getText } from "@/i18n/getText";
import { selectUsualLengthSec } from "@/store/selectors/sessionSelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import FigureCard from "../FigureCard";
import StreakCard from "../StreakCard";

type Props = { hobby: Hobby; sessions: readonly Session[] };

export default function HobbySummary({ hobby, sessions }: Props): ReactNode {
	const today = useToday();
	const usualLengthSec = useUserState((state) => selectUsualLengthSec(state, hobby.id));
	const totalSec = sumDurationSec(sessions.filter(isDoneSession));
	return (
		<>
			<View style={styles.heading}>
				<HobbyBadge hobby={hobby} size={56} />
				<View style={styles.name}>
					<AppText role="heading" variant="title">
						{hobby.name}
					</AppText>
					<AppText variant="detail" color="textMuted">
						{formatSchedule(hobby)}
					</AppText>
				</View>
			</View>
			<View style={styles.figures}>
				<StreakCard streak={calculateStreak({ sessions, today })} hasIcon={false} />
				<FigureCard
					value={formatDuration(usualLengthSec)}
					label={getText("progress.usualLength")}
					isTime
					hobbyId={hobby.id}
				/>
				<FigureCard
					value={formatTotalDuration(totalSec)}
					label={getText("progress.total")}
					isTime
					hobbyId={hobby.id}
				/>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	heading: { flexDirection: "row", alignItems: "center", gap: ROW_GAP, paddingBottom: SPACING.xs },
	name: { flex: 1 },
	figures: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
