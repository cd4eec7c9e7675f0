import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import ListCard from "@/components/ListCard";
import Touchable from "@/components/Touchable";
import { useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectMissedSessions } from "@/store/selectors/planSelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import MissedSessionRow from "./MissedSessionRow";

export default function MissedSessions(): ReactNode {
	const sessions = useUserState(selectMissedSessions);
	const [isExpanded, setIsExpanded] = useState(false);
	if (sessions.length === 0) {
		return null;
	}
	return (
		<View style={styles.container}>
			<ListCard>
				<Touchable
					aria-expanded={isExpanded}
					onPress={() => setIsExpanded(!isExpanded)}
					style={styles.summary}
				>
					<Icon name="time-outline" size={20} color="warning" />
					<AppText variant="label" style={styles.title}>
						{getText("home.missedCount", { count: sessions.length })}
					</AppText>
					<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} />
				</Touchable>
				{isExpanded &&
					sessions.map((session) => <MissedSessionRow key={session.id} session={session} />)}
			</ListCard>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { marginBottom: SPACING.sm },
	summary: { flexDirection: "row", alignItems: "center", gap: ROW_GAP, minHeight: 48 },
	title: { flex: 1 },
});
