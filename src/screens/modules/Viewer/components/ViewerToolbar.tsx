import { StackActions, useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import isMatch from "lodash/isMatch";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useServices } from "@/hooks/useRuntime";
import { useUserRuntime } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { deleteMedia } from "@/store/actions/mediaActions";
import type { StoredMedia } from "@/store/storedRecords";
import { useMediaExport } from "../hooks/useMediaExport";
import ToolbarButton from "./ToolbarButton";

type Props = {
	media: StoredMedia;
	hobbyId: string;
	/** The date of the media's session. */
	date: CalendarDate;
	onBeforeDelete: () => void;
};

export default function ViewerToolbar({ media, hobbyId, date, onBeforeDelete }: Props): ReactNode {
	const navigation = useNavigation();
	const services = useServices();
	const { store } = useUserRuntime();
	const sharing = useMediaExport(media.id, shareFile, getText("viewer.shareFailed"));
	const { id: mediaId, sessionId } = media;

	async function shareFile(uri: string): Promise<void> {
		const baseName = `whittle-${date}-${mediaId.slice(0, 4)}`;
		await services.shareFile(uri, baseName);
	}

	function handleSessionPress(): void {
		const routes = navigation.getState()?.routes ?? [];
		const sheetIndex = routes.findLastIndex((route) =>
			isMatch(route, { name: "Record", params: { sessionId } }),
		);
		if (sheetIndex === -1) {
			navigation.navigate("Record", { sessionId });
		} else {
			navigation.dispatch(StackActions.pop(routes.length - 1 - sheetIndex));
		}
	}

	async function handleDeletePress(): Promise<void> {
		const isConfirmed = await services.requestConfirmation({
			title: getText(`viewer.deleteTitle.${media.kind}`),
			message: getText("viewer.deleteMessage"),
			confirmLabel: getText("common.delete"),
			cancelLabel: getText("common.cancel"),
		});
		if (isConfirmed) {
			onBeforeDelete();
			deleteMedia(store, mediaId);
		}
	}

	return (
		<View style={styles.row}>
			<ToolbarButton
				icon={Platform.OS === "android" ? "share-social-outline" : "share-outline"}
				label={getText("viewer.share")}
				isDisabled={media.localPath === null || sharing.isPending}
				onPress={sharing.runAction}
			/>
			<ToolbarButton
				icon="git-compare-outline"
				label={getText("compare.title")}
				isDisabled={media.kind !== "photo"}
				onPress={() => navigation.navigate("Compare", { hobbyId, mediaId })}
			/>
			<ToolbarButton
				icon="open-outline"
				label={getText("viewer.session")}
				onPress={handleSessionPress}
			/>
			<ToolbarButton
				icon="trash-outline"
				label={getText("common.delete")}
				onPress={handleDeletePress}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
});
