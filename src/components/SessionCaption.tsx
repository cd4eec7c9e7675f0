import type { Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useUserState } from "@/hooks/useUserStore";
import { formatSessionDuration, formatUsualLength } from "@/i18n/formatSession";
import { selectUsualLengthSec } from "@/store/selectors/sessionSelectors";
import { SPACING } from "@/theme/metrics";
import AppText from "./AppText";
import WeekChartLink from "./WeekChartLink";

type Props = { session: Session; text: string };

/** `text`, followed by a done session's duration or a planned session's usual length. */
export default function SessionCaption({ session, text }: Props): ReactNode {
	const usualLengthSec = useUserState((state) =>
		session.status === "planned" ? selectUsualLengthSec(state, session.hobbyId) : null,
	);
	const isDone = session.status === "done";
	const duration = isDone ? formatSessionDuration(session) : formatUsualLength(usualLengthSec);

	return (
		<View style={styles.row}>
			<AppText variant="caption" color="textMuted">
				{duration === null ? text : `${text} ·`}
			</AppText>
			{duration !== null && (
				<WeekChartLink
					// A tap near the usual length of a planned session is meant for its card.
					hitSlop={isDone ? SPACING.md : 0}
					hobbyId={session.hobbyId}
					date={session.practiceDate ?? undefined}
				>
					<AppText
						variant={isDone ? "captionStrong" : "caption"}
						color={isDone ? "primary" : "textMuted"}
					>
						{duration}
					</AppText>
				</WeekChartLink>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", columnGap: 3 },
});
