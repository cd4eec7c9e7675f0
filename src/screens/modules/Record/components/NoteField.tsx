import { MAX_NOTE_LENGTH } from "@whittle/contract/limits";
import { countCharacters, removeUnstorableCharacters } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import TextField from "@/components/TextField";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { setSessionNote } from "@/store/actions/sessionActions";

type Props = { session: Session };

export default function NoteField({ session }: Props): ReactNode {
	const store = useUserStore();
	const [isTooLong, setIsTooLong] = useState(false);

	// An edit past the limit is refused whole: truncating it could cut off the existing text.
	function handleChangeText(text: string): void {
		const note = removeUnstorableCharacters(text);
		const exceedsLimit = countCharacters(note) > MAX_NOTE_LENGTH;
		setIsTooLong(exceedsLimit);
		if (!exceedsLimit) {
			setSessionNote(store, session.id, note);
		}
	}

	return (
		<TextField
			multiline
			label={getText("record.note")}
			placeholder={getText("record.notePlaceholder")}
			value={session.note}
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
