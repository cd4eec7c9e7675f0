import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import ButtonRow from "@/components/ButtonRow";
import { useAttachCapture } from "@/hooks/useAttachCapture";
import { useServices } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";

type Props = { sessionId: string };

export default function AttachButtons({ sessionId }: Props): ReactNode {
	const navigation = useNavigation();
	const { pickFromLibrary } = useServices();
	const attachCaptures = useAttachCapture();
	const [isImporting, setIsImporting] = useState(false);

	async function handleLibraryPress(): Promise<void> {
		setIsImporting(true);
		await attachCaptures(async () =>
			(await pickFromLibrary()).map((capture) => ({ sessionId, capture })),
		);
		setIsImporting(false);
	}

	return (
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
					label: getText("media.memo"),
					"aria-label": getText("media.kinds.audio"),
					onPress: () => navigation.navigate("VoiceMemo", { sessionId }),
				},
			]}
		/>
	);
}
