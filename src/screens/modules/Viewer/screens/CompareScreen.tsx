import type { ReactNode } from "react";
import DarkScreen from "@/components/DarkScreen";
import EmptyState from "@/components/EmptyState";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { getText } from "@/i18n/getText";
import { selectDatedHobbyMedia } from "@/store/selectors/gallerySelectors";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import type { ScreenProps } from "@/types/navigation";
import PhotoComparison from "../components/PhotoComparison";
import ViewerHeader from "../components/ViewerHeader";

export default function CompareScreen({ route }: ScreenProps<"Compare">): ReactNode {
	const { hobbyId, mediaId } = route.params;
	const state = useFocusedUserState();
	const hobby = selectHobby(state, hobbyId);
	const photos = selectDatedHobbyMedia(state, hobbyId)
		.filter(({ media }) => media.kind === "photo")
		.reverse();
	const [firstPhoto, ...laterPhotos] = photos;
	const laterPhoto = laterPhotos.find(({ media }) => media.id === mediaId) ?? laterPhotos.at(-1);

	return (
		<DarkScreen>
			<ViewerHeader title={getText("compare.title")} caption={hobby?.name ?? ""} />
			{firstPhoto && laterPhoto ? (
				<PhotoComparison photos={photos} defaultLeft={firstPhoto} defaultRight={laterPhoto} />
			) : (
				<EmptyState
					icon="git-compare-outline"
					title={getText("compare.emptyTitle")}
					message={getText("compare.emptyMessage")}
				/>
			)}
		</DarkScreen>
	);
}
