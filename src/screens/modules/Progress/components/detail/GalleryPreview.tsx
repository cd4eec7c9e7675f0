import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import MediaGrid from "@/components/media/MediaGrid";
import SectionTitle from "@/components/SectionTitle";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { getText } from "@/i18n/getText";
import { selectGallery } from "@/store/selectors/gallerySelectors";
import HintCard from "./HintCard";
import LinkedSectionTitle from "./LinkedSectionTitle";

const PREVIEW_COUNT = 6;

type Props = { hobbyId: string };

function GalleryPreview({ hobbyId }: Props): ReactNode {
	const navigation = useNavigation();
	const latestMedia = selectGallery(useFocusedUserState(), hobbyId, PREVIEW_COUNT)
		.flatMap(({ data }) => data)
		.slice(0, PREVIEW_COUNT);

	if (latestMedia.length === 0) {
		return (
			<>
				<SectionTitle title={getText("gallery.title")} />
				<HintCard icon="images-outline" message={getText("gallery.emptyMessage")} />
			</>
		);
	}
	return (
		<>
			<LinkedSectionTitle
				title={getText("gallery.title")}
				linkLabel={getText("gallery.seeAll")}
				onLinkPress={() => navigation.navigate("Gallery", { hobbyId })}
			/>
			<MediaGrid media={latestMedia} hobbyId={hobbyId} />
		</>
	);
}

export default memo(GalleryPreview);
