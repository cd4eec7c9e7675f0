import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import TimerControls from "@/components/timer/TimerControls";
import type { FocusTimerState } from "@/domain/timing/focusTimer";
import { getTimerStatus } from "@/domain/timing/timer";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { adjustFocus, pauseFocus, resetFocus, startFocus } from "@/store/actions/focusActions";

type Props = { timer: FocusTimerState };

export default function FocusControls({ timer }: Props): ReactNode {
	const { ambientPlayer } = useRuntime();
	const store = useUserStore();
	const { mode, running } = timer;

	function handleResetPress(): void {
		resetFocus(store, mode);
		ambientPlayer.stopIfPreferred();
	}

	return (
		<View>
			<TimerControls
				size={76}
				isRunning={running}
				canAdjust
				onAdjust={(deltaSec) => adjustFocus(store, mode, deltaSec)}
				onToggle={() => (running ? pauseFocus(store, mode) : startFocus(store, mode))}
			/>
			<Button
				variant="plain"
				isCompact
				label={getText("focus.reset")}
				isDisabled={getTimerStatus(timer) === "ready"}
				onPress={handleResetPress}
				style={styles.reset}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	reset: { alignSelf: "center" },
});
