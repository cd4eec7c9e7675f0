import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Touchable from "@/components/Touchable";
import { getText, type TextKey } from "@/i18n/getText";
import { FIXED_COLORS } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { Shutter } from "../hooks/useShutter";

type Props = { mode: "photo" | "video"; shutter: Shutter; isReady: boolean };

export default function ShutterButton({ mode, shutter, isReady }: Props): ReactNode {
	const isStoppable = shutter.countdownSec !== null || shutter.recordingTimer !== null;
	const backgroundColor = mode === "video" ? FIXED_COLORS.recording : FIXED_COLORS.white;
	return (
		<Touchable
			aria-label={getText(getLabelKey(mode, shutter))}
			disabled={!isStoppable && (shutter.isBusy || !isReady)}
			onPress={shutter.pressShutter}
			style={styles.ring}
		>
			<View style={[isStoppable ? styles.square : styles.disc, { backgroundColor }]} />
		</Touchable>
	);
}

function getLabelKey(mode: Props["mode"], { countdownSec, recordingTimer }: Shutter): TextKey {
	if (countdownSec !== null) {
		return "camera.cancelTimer";
	}
	if (mode === "photo") {
		return "camera.takePhoto";
	}
	return recordingTimer ? "camera.stopRecording" : "camera.startRecording";
}

const styles = StyleSheet.create({
	ring: {
		alignItems: "center",
		justifyContent: "center",
		width: 76,
		height: 76,
		borderWidth: 4,
		borderColor: FIXED_COLORS.white,
		borderRadius: RADIUS.full,
	},
	disc: { width: 62, height: 62, borderRadius: RADIUS.full },
	square: { width: 30, height: 30, borderRadius: SPACING.sm },
});
