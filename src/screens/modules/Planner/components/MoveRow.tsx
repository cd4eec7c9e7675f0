import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HobbyBadge from "@/components/HobbyBadge";
import Icon from "@/components/Icon";
import { formatDate } from "@/i18n/formatDate";
import { formatSessionState } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import { ROW_GAP } from "@/theme/metrics";

type Props = {
	hobby: Hobby;
	session: Session;
	/** The destination, in the week of `session`. Without one, the session is excused. */
	date: CalendarDate | undefined;
};

/** What a proposed change does to one session, such as "Guitar  Wed → Sat". */
export default function MoveRow({ hobby, session: { plannedDate }, date }: Props): ReactNode {
	const isMoved = plannedDate !== null && date !== undefined;
	const label = isMoved
		? getText("replan.move", {
				name: hobby.name,
				from: formatDate(plannedDate, "weekday"),
				to: formatDate(date, "weekday"),
			})
		: `${hobby.name}, ${formatSessionState("excused")}`;

	return (
		<View accessible aria-label={label} style={styles.row}>
			<HobbyBadge hobby={hobby} size={30} />
			<AppText numberOfLines={2} style={styles.name}>
				{hobby.name}
			</AppText>
			<AppText variant="detail" color="textMuted" isCompact>
				{isMoved ? formatDate(plannedDate, "shortWeekday") : formatSessionState("excused")}
			</AppText>
			{isMoved && (
				<>
					<Icon name="arrow-forward" size={15} />
					<AppText variant="label" isCompact style={styles.destination}>
						{formatDate(date, "shortWeekday")}
					</AppText>
				</>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: ROW_GAP },
	name: { flex: 1 },
	destination: { minWidth: 34 },
});
