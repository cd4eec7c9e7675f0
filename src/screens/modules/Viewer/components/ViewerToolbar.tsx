import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import DeleteButton from "@/components/DeleteButton";
import IconButton from "@/components/IconButton";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserRuntime } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { deleteMedia } from "@/store/actions/mediaActions";
import type { StoredMedia } from "@/store/storedRecords";
import { SPACING } from "@/theme/metrics";

type Props = { media: StoredMedia; hasSessionLink: boolean; onDeleted: () => void };

export default function ViewerToolbar({ media, hasSessionLink, onDeleted }: Props): ReactNode {
	const navigation = useNavigation();
	const { services, toasts } = useRuntime();
	const { store, mediaTransfer } = useUserRuntime();

	async function handleSavePress(): Promise<void> {
		try {
			const isSaved = await services.saveToLibrary(await mediaTransfer.loadFile(media.id));
			const action = {
				label: getText("common.openSettings"),
				onPress: services.lifecycle.openSystemSettings,
			};
			toasts.showToast(
				isSaved
					? { message: getText("media.saved") }
					: { message: getText("media.saveDenied"), action },
			);
		} catch {
			toasts.showToast({ message: getText("media.errors.saveFailed") });
		}
	}

	function handleDeleteConfirm(): void {
		deleteMedia(store, media.id);
		onDeleted();
	}

	return (
		<View style={styles.row}>
			<View style={styles.start}>
				{media.kind !== "audio" && (
					<IconButton
						icon="download-outline"
						label={getText("media.save")}
						isDisabled={media.localPath === null}
						onPress={handleSavePress}
					/>
				)}
			</View>
			{hasSessionLink && (
				<Button
					variant="tonal"
					isCompact
					label={getText("media.openSession")}
					onPress={() => navigation.navigate("Record", { sessionId: media.sessionId })}
				/>
			)}
			<View style={styles.end}>
				<DeleteButton
					label={getText("common.delete")}
					title={getText("media.deleteTitle")}
					message={getText("media.deleteMessage")}
					onConfirm={handleDeleteConfirm}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
	start: { flex: 1, alignItems: "flex-start" },
	end: { flex: 1, alignItems: "flex-end" },
});
