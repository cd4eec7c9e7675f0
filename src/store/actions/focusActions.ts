import {
	adjustFocusTimer,
	finishCountdown,
	type FocusMode,
	type FocusTimerState,
	getRemainingSec,
	resetFocusTimer,
	startFocusTimer,
} from "@/domain/timing/focusTimer";
import { pauseTimer } from "@/domain/timing/timer";
import type { UserStore } from "../userStore";

export function setFocusMode(store: UserStore, selectedMode: FocusMode): void {
	store.setState(({ focus }) => ({ focus: { ...focus, selectedMode } }));
}

export function startFocus(store: UserStore, mode: FocusMode): void {
	updateFocusTimer(store, mode, startFocusTimer);
}

export function pauseFocus(store: UserStore, mode: FocusMode): void {
	updateFocusTimer(store, mode, pauseTimer);
}

export function adjustFocus(store: UserStore, mode: FocusMode, deltaSec: number): void {
	updateFocusTimer(store, mode, (timer, now) => adjustFocusTimer(timer, deltaSec, now));
}

export function resetFocus(store: UserStore, mode: FocusMode): void {
	updateFocusTimer(store, mode, resetFocusTimer);
}

export function finishExpiredCountdown(store: UserStore): void {
	const { countdown } = store.getState().focus;
	if (countdown.running && getRemainingSec(countdown, store.getNow()) === 0) {
		updateFocusTimer(store, "countdown", finishCountdown);
	}
}

function updateFocusTimer(
	store: UserStore,
	mode: FocusMode,
	updateTimer: (timer: FocusTimerState, now: Date) => FocusTimerState,
): void {
	store.setState(({ focus }) => ({
		focus: { ...focus, [mode]: updateTimer(focus[mode], store.getNow()) },
	}));
}
