import type { ReactNode } from "react";
import PermissionGate from "@/components/media/PermissionGate";
import Sheet from "@/components/sheet/Sheet";
import { getText } from "@/i18n/getText";
import type { ScreenProps } from "@/types/navigation";
import VoiceMemoRecorder from "../components/VoiceMemoRecorder";

export default function VoiceMemoScreen({ route }: ScreenProps<"VoiceMemo">): ReactNode {
	return (
		<Sheet title={getText("media.kinds.audio")} caption={getText("voiceMemo.hint")}>
			<PermissionGate name="microphone">
				<VoiceMemoRecorder sessionId={route.params.sessionId} />
			</PermissionGate>
		</Sheet>
	);
}
