import type { ReactNode } from "react";
import Button from "@/components/Button";
import {
	canResetFocusTimer,
	type FocusTimerState,
	isFocusRunning,
} from "@/domain/timing/focusTimer";
import { getTimerStatus } from "@/domain/timing/timer";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { resetFocus } from "@/store/actions/focusActions";

type Props = { timer: FocusTimerState };

export default function ResetButton({ timer }: Props): ReactNode {
	const { ambientPlayer } = useRuntime();
	const store = useUserStore();

	function handlePress(): void {
		const wasStarted = getTimerStatus(timer) !== "ready";
		resetFocus(store, timer.mode);
		if (wasStarted && !isFocusRunning(store.getState().focus)) {
			ambientPlayer.stopIfPreferred();
		}
	}

	return (
		<Button
			variant="accent"
			isCompact
			icon="refresh"
			label={getText("focus.reset")}
			isDisabled={!canResetFocusTimer(timer)}
			onPress={handlePress}
		/>
	);
}
