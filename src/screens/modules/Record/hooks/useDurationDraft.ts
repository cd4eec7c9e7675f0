import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import {
	type DurationError,
	getDurationError,
	parseDurationSec,
} from "@/domain/timing/parseDurationSec";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { setTypedDuration } from "@/store/actions/timerActions";
import { selectSession } from "@/store/selectors/sessionSelectors";

export type DurationDraft = {
	/** Null while the user is not typing a duration. */
	text: string | null;
	/** Set by a failed submit, until the text changes. */
	error: DurationError | null;
	setText: (text: string | null) => void;
	/** Starts an empty draft. If one is already open, it gets an error. */
	requestDuration: () => void;
	/** Stores a valid duration and ends the draft. Returns false if the text is invalid. */
	submitDraft: () => boolean;
};

/**
 * Holds the duration that the user is typing. On unmount a valid one is stored, and an invalid one
 * gets a toast that reopens it.
 */
export function useDurationDraft(sessionId: string, initialText: string | null): DurationDraft {
	const navigation = useNavigation();
	const { toasts } = useRuntime();
	const store = useUserStore();
	const [{ text, error }, setDraft] = useState<Pick<DurationDraft, "text" | "error">>({
		text: initialText,
		error: null,
	});
	const durationText = text?.trim() ?? "";

	function setText(nextText: string | null): void {
		setDraft({ text: nextText, error: null });
	}

	function requestDuration(): void {
		setDraft({ text: "", error: text === null ? null : "unrecognized" });
	}

	/** Returns false if durationText is neither empty nor a duration. */
	function storeDuration(): boolean {
		const durationSec = parseDurationSec(durationText);
		if (durationSec !== null) {
			setTypedDuration(store, sessionId, durationSec);
		}
		return durationSec !== null || durationText === "";
	}

	function submitDraft(): boolean {
		const isValid = storeDuration();
		setDraft(
			isValid ? { text: null, error: null } : { text, error: getDurationError(durationText) },
		);
		return isValid;
	}

	const handleUnmount = useEffectEvent(() => {
		const isValid = storeDuration();
		if (!isValid && selectSession(store.getState(), sessionId)) {
			const params = { sessionId, shouldPromptForDuration: true, durationText };
			toasts.showToast({
				message: getText("record.lengthNotSaved", { text: durationText }),
				action: {
					label: getText("record.edit"),
					onPress: () => navigation.dispatch(StackActions.push("Record", params)),
				},
			});
		}
	});
	useEffect(() => {
		return () => handleUnmount();
	}, []);

	return { text, error, setText, requestDuration, submitDraft };
}
