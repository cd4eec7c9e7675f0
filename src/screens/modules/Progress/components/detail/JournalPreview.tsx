import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Card from "@/components/Card";
import MediaStrip from "@/components/media/MediaStrip";
import SectionTitle from "@/components/SectionTitle";
import { getText } from "@/i18n/getText";
import type { StoredMedia } from "@/store/storedRecords";

const PREVIEW_COUNT = 8;

type Props = { hobbyId: string; media: readonly StoredMedia[] };

export default function JournalPreview({ hobbyId, media }: Props): ReactNode {
	const navigation = useNavigation();
	const hasMedia = media.length > 0;
	return (
		<>
			<SectionTitle
				title={getText("progress.journal")}
				trailing={
					hasMedia && (
						<Button
							variant="plain"
							isCompact
							label={getText("progress.seeAll")}
							onPress={() => navigation.navigate("HobbyJournal", { hobbyId })}
						/>
					)
				}
			/>
			{hasMedia ? (
				<MediaStrip media={media.slice(0, PREVIEW_COUNT)} hobbyId={hobbyId} />
			) : (
				<Card>
					<AppText variant="detail" color="textMuted">
						{getText("progress.emptyJournal")}
					</AppText>
				</Card>
			)}
		</>
	);
}
