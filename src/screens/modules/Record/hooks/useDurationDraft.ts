import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { parseDurationSec } from "@/domain/timing/parseDurationSec";
import { useUserStore } from "@/hooks/useUserStore";
import { setTypedDuration } from "@/store/actions/timerActions";

export type DurationDraft = {
	/** Null while the user is not typing a duration. */
	text: string | null;
	isInvalid: boolean;
	setText: (text: string | null) => void;
	/** Stores a valid duration and ends the draft. Returns false if the text is invalid. */
	submitDraft: () => boolean;
};

/** Holds the duration that the user is typing. Closing the sheet stores a valid one. */
export function useDurationDraft(sessionId: string, isInitiallyOpen: boolean): DurationDraft {
	const navigation = useNavigation();
	const store = useUserStore();
	const [{ text, isInvalid }, setDraft] = useState({
		text: isInitiallyOpen ? "" : null,
		isInvalid: false,
	});

	function setText(nextText: string | null): void {
		setDraft({ text: nextText, isInvalid: false });
	}

	function submitDraft(): boolean {
		if (text) {
			const durationSec = parseDurationSec(text);
			if (durationSec === null) {
				setDraft({ text, isInvalid: true });
				return false;
			}
			setTypedDuration(store, sessionId, durationSec);
		}
		setText(null);
		return true;
	}

	const handleClose = useEffectEvent(submitDraft);
	useEffect(() => navigation.addListener("beforeRemove", () => handleClose()), [navigation]);

	return { text, isInvalid, setText, submitDraft };
}
