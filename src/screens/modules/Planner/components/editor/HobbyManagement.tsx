import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import { useHobbyActions } from "../../hooks/useHobbyActions";

/** Lets the rows scroll clear of the toast that follows a pause or a resume. */
const BOTTOM_PADDING = 56;

type Props = { hobby: Hobby; onDeleted: () => void };

export default function HobbyManagement({ hobby, onDeleted }: Props): ReactNode {
	const { togglePaused, confirmAndDelete } = useHobbyActions();

	async function handleDeletePress(): Promise<void> {
		if (await confirmAndDelete(hobby)) {
			onDeleted();
		}
	}

	return (
		<View style={styles.container}>
			<ListCard>
				<ListRow
					icon={hobby.archived ? "play-circle-outline" : "pause-circle-outline"}
					title={getText(hobby.archived ? "editor.resume" : "editor.pause")}
					onPress={() => togglePaused(hobby)}
				/>
				<ListRow
					icon="trash-outline"
					title={getText("editor.delete")}
					isDestructive
					onPress={handleDeletePress}
				/>
			</ListCard>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { paddingTop: SPACING.md, paddingBottom: BOTTOM_PADDING },
});
