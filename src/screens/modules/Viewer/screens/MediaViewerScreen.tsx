import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import DarkScreen from "@/components/DarkScreen";
import { getDisplayDate } from "@/domain/records";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatShortDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import { selectHobbyMedia } from "@/store/selectors/gallerySelectors";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { selectSession, selectSessionHobby } from "@/store/selectors/sessionSelectors";
import type { ScreenProps } from "@/types/navigation";
import MediaPager from "../components/MediaPager";
import SaveButton from "../components/SaveButton";
import ViewerHeader from "../components/ViewerHeader";
import ViewerNote from "../components/ViewerNote";
import ViewerToolbar from "../components/ViewerToolbar";

export default function MediaViewerScreen({
	navigation,
	route,
}: ScreenProps<"MediaViewer">): ReactNode {
	const { sessionId, hobbyId } = route.params;
	const state = useFocusedUserState();
	const isFocused = useIsFocused();
	const [mediaId, setMediaId] = useState(route.params.mediaId);

	const mediaList =
		hobbyId === undefined ? selectSessionMedia(state, sessionId) : selectHobbyMedia(state, hobbyId);
	const index = mediaList.findIndex(({ id }) => id === mediaId);
	const media = mediaList[index];
	const session = media && selectSession(state, media.sessionId);
	const hobby = media && selectSessionHobby(state, media.sessionId);
	const isDeleted = !media || !session || !hobby;

	useEffect(() => {
		if (isDeleted && isFocused) {
			navigation.goBack();
		}
	}, [isDeleted, isFocused, navigation]);

	function showAdjacentMedia(): void {
		const adjacentMedia = mediaList[index + 1] ?? mediaList[index - 1];
		if (adjacentMedia) {
			setMediaId(adjacentMedia.id);
		}
	}

	if (isDeleted) {
		return <DarkScreen>{null}</DarkScreen>;
	}
	const mediaIds = mediaList.map(({ id }) => id);
	const date = getDisplayDate(session) ?? state.today;
	const position = getText("viewer.position", { number: index + 1, count: mediaList.length });
	return (
		<DarkScreen>
			<ViewerHeader
				title={hobby.name}
				caption={joinCaption(formatShortDate(date, state.today), mediaList.length > 1 && position)}
				trailing={media.kind !== "audio" && <SaveButton media={media} />}
			/>
			<MediaPager
				// The pager addresses pages by index, so any other list needs a new one.
				key={mediaIds.join()}
				mediaIds={mediaIds}
				media={media}
				positionText={position}
				onMediaIdChange={setMediaId}
			/>
			<ViewerNote key={session.id} note={session.note} syncError={media.syncError} />
			<ViewerToolbar
				media={media}
				hobbyId={hobby.id}
				date={date}
				onBeforeDelete={showAdjacentMedia}
			/>
		</DarkScreen>
	);
}
