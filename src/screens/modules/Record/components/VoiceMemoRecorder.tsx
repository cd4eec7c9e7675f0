import { useNavigation } from "@react-navigation/native";
import { MAX_VOICE_MEMO_DURATION_SEC } from "@whittle/contract/limits";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import Button from "@/components/Button";
import Card from "@/components/Card";
import FieldError from "@/components/FieldError";
import ClockText from "@/components/timer/ClockText";
import { useAttachCapture } from "@/hooks/useAttachCapture";
import { useFinishBeforeLeaving } from "@/hooks/useFinishBeforeLeaving";
import { useServices } from "@/hooks/useRuntime";
import { useSuspendedSound } from "@/hooks/useSuspendedSound";
import { formatClock } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import LevelMeter from "./LevelMeter";

type Props = { sessionId: string };

/** Leaving the screen or the app in any way stops and saves the recording. */
export default function VoiceMemoRecorder({ sessionId }: Props): ReactNode {
	const navigation = useNavigation();
	const { useVoiceRecorder, reportError } = useServices();
	const attachCaptures = useAttachCapture();
	const [status, setStatus] = useState<"idle" | "starting" | "recording" | "failed">("idle");
	const pendingSave = useRef<Promise<void> | null>(null);
	const isRecording = status === "recording";
	const recorder = useVoiceRecorder(() => {
		if (isRecording) {
			navigation.goBack();
		}
	});
	const hasReachedLimit = recorder.durationSec >= MAX_VOICE_MEMO_DURATION_SEC;

	function saveRecording(): Promise<void> {
		pendingSave.current ??= attachCaptures(async () => [
			{ sessionId, capture: await recorder.stopRecording() },
		]);
		return pendingSave.current;
	}

	async function handleStartPress(): Promise<void> {
		setStatus("starting");
		try {
			await recorder.startRecording();
			setStatus("recording");
		} catch (error) {
			reportError(error);
			setStatus("failed");
		}
	}

	useSuspendedSound();
	useFinishBeforeLeaving(isRecording, saveRecording);
	useEffect(() => {
		if (hasReachedLimit) {
			navigation.goBack();
		}
	}, [hasReachedLimit, navigation]);

	return (
		<>
			<Card style={styles.card}>
				<ClockText text={formatClock(recorder.durationSec)} fontSize={60} />
				<LevelMeter level={isRecording ? recorder.level : 0} />
			</Card>
			{status === "failed" && <FieldError message={getText("media.errors.recordingFailed")} />}
			{isRecording ? (
				<Button icon="stop" label={getText("voiceMemo.stop")} onPress={navigation.goBack} />
			) : (
				<Button
					icon="mic"
					label={getText("camera.startRecording")}
					isBusy={status === "starting"}
					onPress={handleStartPress}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.sm, paddingVertical: SPACING.lg },
});
