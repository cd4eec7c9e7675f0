import { useNavigation } from "@react-navigation/native";
import type { Hobby } from "@whittle/contract/records";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import HobbyBadge from "@/components/HobbyBadge";
import MediaMosaic from "@/components/media/MediaMosaic";
import VoiceMemoPlayer from "@/components/media/VoiceMemoPlayer";
import Touchable from "@/components/Touchable";
import WeekChartLink from "@/components/WeekChartLink";
import type { SessionState } from "@/domain/planning/planEntry";
import { formatDate } from "@/i18n/formatDate";
import { formatSessionDuration, formatSessionState } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import type { JournalEntry } from "@/store/selectors/journalSelectors";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import EntryNote from "./EntryNote";

type Props = JournalEntry & { hobby: Hobby; sessionState: SessionState; terms: readonly string[] };

function EntryCard({ session, date, media, hobby, sessionState, terms }: Props): ReactNode {
	const navigation = useNavigation();
	const note = session.note.trim();
	const memos = media.filter(({ kind }) => kind === "audio");

	function handleOpen(): void {
		navigation.navigate("Record", { sessionId: session.id });
	}

	return (
		<Card style={styles.card}>
			<View style={styles.header}>
				<Touchable
					aria-label={`${hobby.name}, ${formatDate(date, "longDate")}`}
					accessibilityHint={getText("journal.openHint")}
					onPress={handleOpen}
					style={styles.title}
				>
					<HobbyBadge hobby={hobby} size={28} />
					<AppText variant="bodyStrong" style={styles.name}>
						{hobby.name}
					</AppText>
				</Touchable>
				<View style={styles.details}>
					<AppText aria-hidden variant="caption" color="textMuted" isCompact>
						{`${formatDate(date, "weekdayAndDay")} ·`}
					</AppText>
					{session.status === "done" ? (
						<WeekChartLink hobbyId={hobby.id} date={date} hitSlop={SPACING.md}>
							<AppText variant="captionStrong" color="primary" isCompact>
								{formatSessionDuration(session)}
							</AppText>
						</WeekChartLink>
					) : (
						<AppText variant="captionStrong" color="textMuted" isCompact>
							{formatSessionState(sessionState)}
						</AppText>
					)}
				</View>
			</View>
			<View style={styles.body}>
				{note !== "" && (
					<Touchable accessibilityHint={getText("journal.openHint")} onPress={handleOpen}>
						<EntryNote note={note} terms={terms} />
					</Touchable>
				)}
				<MediaMosaic media={media} hobbyId={hobby.id} />
				{memos.map((item) => (
					<VoiceMemoPlayer key={item.id} media={item} color={hobby.color} hobbyId={hobby.id} />
				))}
			</View>
		</Card>
	);
}

export default memo(EntryCard);

const styles = StyleSheet.create({
	card: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm, paddingTop: SPACING.sm },
	header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
	title: {
		flexGrow: 1,
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		minHeight: TOUCH_TARGET_SIZE,
		paddingVertical: SPACING.xs,
	},
	name: { flexShrink: 1 },
	details: { flexDirection: "row", gap: SPACING.xs, paddingVertical: SPACING.xs },
	body: { gap: SPACING.sm },
});
