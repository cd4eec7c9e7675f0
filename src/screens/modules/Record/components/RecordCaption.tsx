import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import WeekChartLink from "@/components/WeekChartLink";
import { getDisplayDate } from "@/domain/records";
import { useUserState } from "@/hooks/useUserStore";
import { formatRelativeDate, formatShortDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { formatCompletionTime, formatSessionState, formatUsualLength } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import { selectSession, selectUsualLengthSec } from "@/store/selectors/sessionSelectors";
import { selectSessionState } from "@/store/selectors/weekSelectors";
import type { UserState } from "@/store/userStore";
import type { SessionSummary } from "../utils/selectSessionSummary";

type Props = { session: SessionSummary };

/** The session's date and state, followed by the usual length while it is planned. */
export default function RecordCaption({ session: { id, hobbyId, status } }: Props): ReactNode {
	const text = useUserState((state) => selectCaptionText(state, id));
	const usualLengthSec = useUserState((state) =>
		status === "planned" ? selectUsualLengthSec(state, hobbyId) : null,
	);

	return (
		<View style={styles.row}>
			<AppText variant="caption" color="textMuted" isCompact>
				{usualLengthSec === null ? text : `${text} ·`}
			</AppText>
			{usualLengthSec !== null && (
				<WeekChartLink hobbyId={hobbyId}>
					<AppText variant="caption" color="textMuted" isCompact>
						{formatUsualLength(usualLengthSec)}
					</AppText>
				</WeekChartLink>
			)}
		</View>
	);
}

function selectCaptionText(state: UserState, sessionId: string): string {
	const session = selectSession(state, sessionId);
	if (!session) {
		return "";
	}
	const { today } = state;
	if (session.status === "done") {
		return joinCaption(
			getText("record.doneOn", { date: formatShortDate(session.practiceDate ?? today, today) }),
			formatCompletionTime(session),
		);
	}
	const sessionState = selectSessionState(state, session);
	return joinCaption(
		formatRelativeDate(getDisplayDate(session) ?? today, today),
		sessionState !== "planned" && formatSessionState(sessionState),
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", columnGap: 3 },
});
