import clamp from "lodash/clamp";
import { type ReactNode, useState } from "react";
import Banner from "@/components/Banner";
import DarkScreen from "@/components/DarkScreen";
import NavigationHeader from "@/components/NavigationHeader";
import { useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectHobbyMedia, selectSessionMedia } from "@/store/selectors/mediaSelectors";
import type { ScreenProps } from "@/types/navigation";
import MediaPager from "../components/MediaPager";
import ViewerToolbar from "../components/ViewerToolbar";

export default function MediaViewerScreen({
	navigation,
	route,
}: ScreenProps<"MediaViewer">): ReactNode {
	const { mediaId, sessionId, hobbyId } = route.params;
	const mediaList = useUserState((state) =>
		hobbyId === undefined ? selectSessionMedia(state, sessionId) : selectHobbyMedia(state, hobbyId),
	);
	const [requestedIndex, setRequestedIndex] = useState(() =>
		mediaList.findIndex(({ id }) => id === mediaId),
	);
	const index = clamp(requestedIndex, 0, mediaList.length - 1);
	const media = mediaList[index];

	function handleDeleted(): void {
		if (mediaList.length === 1) {
			navigation.goBack();
		}
	}

	return (
		<DarkScreen>
			<NavigationHeader
				title={media && getText("media.position", { number: index + 1, count: mediaList.length })}
				exit="close"
			/>
			{media && (
				<>
					<MediaPager mediaList={mediaList} index={index} onIndexChange={setRequestedIndex} />
					{media.syncError !== undefined && (
						<Banner icon="cloud-offline-outline" message={media.syncError} />
					)}
					<ViewerToolbar
						media={media}
						hasSessionLink={hobbyId !== undefined}
						onDeleted={handleDeleted}
					/>
				</>
			)}
		</DarkScreen>
	);
}
