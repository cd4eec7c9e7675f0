import { useNavigation } from "@react-navigation/native";
import type { Media } from "@whittle/contract/records";

/** The viewer pages through the media of `hobbyId`, or else through the media of the session. */
export function useOpenViewer(hobbyId: string | undefined): (media: Media) => void {
	const navigation = useNavigation();
	return ({ id, sessionId }) =>
		navigation.navigate("MediaViewer", { mediaId: id, sessionId, hobbyId });
}
