import { MAX_NOTE_LENGTH } from "@whittle/contract/limits";
import { countCharacters, removeUnstorableCharacters } from "@whittle/contract/primitives";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import TextField from "@/components/TextField";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { setSessionNote } from "@/store/actions/sessionActions";
import { selectSession } from "@/store/selectors/sessionSelectors";

type Props = { sessionId: string };

/** Stores every edit at once. No other part of the sheet subscribes to the note. */
export default function NoteField({ sessionId }: Props): ReactNode {
	const store = useUserStore();
	const storedNote = useUserState((state) => selectSession(state, sessionId)?.note ?? "");
	const [isTooLong, setIsTooLong] = useState(false);

	// An edit over the limit is rejected, because truncating it could remove existing text.
	function handleChangeText(text: string): void {
		const note = removeUnstorableCharacters(text);
		// A note merged from two phones can already exceed MAX_NOTE_LENGTH, and must stay editable.
		const exceedsLimit = note.length > storedNote.length && countCharacters(note) > MAX_NOTE_LENGTH;
		setIsTooLong(exceedsLimit);
		if (!exceedsLimit) {
			setSessionNote(store, sessionId, note);
		}
	}

	return (
		<TextField
			multiline
			label={getText("record.note")}
			placeholder={getText("record.notePlaceholder")}
			value={storedNote}
			error={
				isTooLong
					? getText("record.noteTooLong", { max: MAX_NOTE_LENGTH.toLocaleString() })
					: undefined
			}
			onChangeText={handleChangeText}
			style={styles.input}
		/>
	);
}

const styles = StyleSheet.create({
	input: { minHeight: 84, maxHeight: 160, textAlignVertical: "top" },
});
