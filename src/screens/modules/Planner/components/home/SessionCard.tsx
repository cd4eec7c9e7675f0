import type { Session } from "@whittle/contract/records";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import AppText from "@/components/AppText";
import ButtonRow from "@/components/ButtonRow";
import Card from "@/components/Card";
import HobbyBadge from "@/components/HobbyBadge";
import IconButton from "@/components/IconButton";
import SessionCaption from "@/components/SessionCaption";
import Touchable from "@/components/Touchable";
import { getDisplayDate } from "@/domain/records";
import { useToday, useUserState } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { formatSessionStatus } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import { useSessionActions } from "../../hooks/useSessionActions";
import { formatCardStatus } from "../../utils/formatCardStatus";
import DoneCheckbox from "./DoneCheckbox";

type Props = { session: Session; isExpanded: boolean; onToggle: (sessionId: string) => void };

function SessionCard({ session, isExpanded, onToggle }: Props): ReactNode {
	const today = useToday();
	const hobby = useUserState((state) => selectHobby(state, session.hobbyId));
	const getActions = useSessionActions();
	if (!hobby) {
		return null;
	}

	const actions = getActions(session, hobby);
	const isDone = session.status === "done";
	const label = `${hobby.name}, ${formatDate(getDisplayDate(session) ?? today, "longDate")}`;
	const planButtons = session.plannedDate === null ? [] : [actions.move, actions.skip];
	const buttonsByStatus = {
		planned: [actions.start, actions.photo, ...planButtons],
		skipped: [actions.open, actions.unskip],
		done: [actions.open, actions.photo, actions.reopen],
	};

	return (
		<Card style={styles.card}>
			<View style={styles.row}>
				<Touchable
					aria-label={`${label}, ${formatSessionStatus(session, today)}`}
					onPress={actions.open.onPress}
					style={styles.summary}
				>
					<HobbyBadge hobby={hobby} />
					<View style={styles.text}>
						<AppText
							variant="bodyStrong"
							color={session.status === "skipped" ? "textMuted" : "text"}
							numberOfLines={2}
						>
							{hobby.name}
						</AppText>
						<SessionCaption session={session} text={formatCardStatus(session)} />
					</View>
				</Touchable>
				<IconButton
					icon={isExpanded ? "chevron-up" : "chevron-down"}
					variant="muted"
					label={getText("home.actions", { session: label })}
					aria-expanded={isExpanded}
					onPress={() => onToggle(session.id)}
				/>
				<DoneCheckbox
					label={getText("home.doneCheckbox", { session: label })}
					color={hobby.color}
					status={session.status}
					onPress={isDone ? actions.reopen.onPress : actions.complete.onPress}
				/>
			</View>
			{isExpanded && (
				<Animated.View entering={FadeInUp.duration(160)} style={styles.actions}>
					<ButtonRow buttons={buttonsByStatus[session.status]} />
				</Animated.View>
			)}
		</Card>
	);
}

export default memo(SessionCard);

const styles = StyleSheet.create({
	card: { marginBottom: SPACING.sm, padding: 0 },
	row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.sm },
	summary: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: ROW_GAP,
		paddingVertical: ROW_GAP,
		paddingLeft: ROW_GAP,
	},
	text: { flex: 1 },
	actions: { paddingHorizontal: ROW_GAP, paddingBottom: ROW_GAP },
});
