import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode, useState } from "react";
import ButtonRow from "@/components/ButtonRow";
import MediaStrip from "@/components/media/MediaStrip";
import { useAttachCapture } from "@/hooks/useAttachCapture";
import { useServices } from "@/hooks/useRuntime";
import { useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";

type Props = { sessionId: string };

function SessionJournal({ sessionId }: Props): ReactNode {
	const navigation = useNavigation();
	const { pickFromLibrary } = useServices();
	const attachCaptures = useAttachCapture();
	const media = useUserState((state) => selectSessionMedia(state, sessionId));
	const [isImporting, setIsImporting] = useState(false);

	async function handleLibraryPress(): Promise<void> {
		setIsImporting(true);
		await attachCaptures(async () =>
			(await pickFromLibrary()).map((capture) => ({ sessionId, capture })),
		);
		setIsImporting(false);
	}

	return (
		<>
			<ButtonRow
				variant="surface"
				buttons={[
					{
						icon: "camera-outline",
						label: getText("media.camera"),
						onPress: () => navigation.navigate("Camera", { sessionId }),
					},
					{
						icon: "images-outline",
						label: getText("media.library"),
						isBusy: isImporting,
						onPress: handleLibraryPress,
					},
					{
						icon: "mic-outline",
						label: getText("media.kinds.audio"),
						onPress: () => navigation.navigate("VoiceMemo", { sessionId }),
					},
				]}
			/>
			{media.length > 0 && <MediaStrip media={media} />}
		</>
	);
}

export default memo(SessionJournal);
