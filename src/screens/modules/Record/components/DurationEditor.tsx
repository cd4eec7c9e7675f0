import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/components/AppText";
import ButtonRow from "@/components/ButtonRow";
import Card from "@/components/Card";
import TextField from "@/components/TextField";
import { parseDurationSec } from "@/domain/timing/parseDurationSec";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatDuration } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { ROW_GAP } from "@/theme/metrics";
import type { DurationDraft } from "../hooks/useDurationDraft";
import { useExceedsMaxDuration } from "../hooks/useExceedsMaxDuration";

type Props = { sessionId: string; draft: DurationDraft };

export default function DurationEditor({ sessionId, draft }: Props): ReactNode {
	const exceedsMaxDuration = useExceedsMaxDuration(sessionId);
	const text = draft.text ?? "";
	const durationSec = parseDurationSec(text);
	useAnnouncement(durationSec === null ? null : formatDuration(durationSec));
	return (
		<Card style={styles.card}>
			{exceedsMaxDuration && (
				<AppText variant="caption" color="warning">
					{getText("record.exceedsMaxDuration")}
				</AppText>
			)}
			<TextField
				isOnCard
				autoFocus
				label={getText("record.length")}
				placeholder={getText("record.lengthPlaceholder")}
				// Number pads have no colon or letters.
				keyboardType="numbers-and-punctuation"
				returnKeyType="done"
				autoCapitalize="none"
				autoCorrect={false}
				value={text}
				error={draft.error ? getText(`record.lengthErrors.${draft.error}`) : undefined}
				onChangeText={draft.setText}
				onSubmitEditing={draft.submitDraft}
			/>
			{draft.error === null && (
				<AppText variant="title" color={durationSec === null ? "textMuted" : "text"} isCentered>
					{formatDuration(durationSec)}
				</AppText>
			)}
			<ButtonRow
				buttons={[
					{ label: getText("common.cancel"), onPress: () => draft.setText(null) },
					{ label: getText("record.setLength"), variant: "primary", onPress: draft.submitDraft },
				]}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: ROW_GAP },
});
