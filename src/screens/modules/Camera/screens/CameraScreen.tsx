import { type ReactNode, useState } from "react";
import DarkScreen from "@/components/DarkScreen";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { addUnscheduledSession } from "@/store/actions/sessionActions";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import type { ScreenProps } from "@/types/navigation";
import CaptureView from "../components/CaptureView";
import TargetPicker from "../components/TargetPicker";
import { useCameraSettings } from "../hooks/useCameraSettings";
import { type CaptureTarget, selectInitialTarget } from "../utils/selectInitialTarget";

/** Without a `sessionId`, as from the widget, the user can choose what the captures attach to. */
export default function CameraScreen({ route }: ScreenProps<"Camera">): ReactNode {
	const fixedSessionId = route.params.sessionId;
	const store = useUserStore();
	const [target, setTarget] = useState(() => selectInitialTarget(store.getState(), fixedSessionId));
	const [isChangingTarget, setIsChangingTarget] = useState(false);
	const [settings, updateSettings] = useCameraSettings();
	const hobby = useUserState((state) => target && selectHobby(state, target.hobbyId));

	/** A new session is created by its first capture, so cancelling creates nothing. */
	function resolveSessionId({ hobbyId, sessionId }: CaptureTarget): string {
		const resolvedId =
			sessionId ?? addUnscheduledSession(store, hobbyId, store.getState().openDate);
		setTarget({ hobbyId, sessionId: resolvedId });
		return resolvedId;
	}

	function handleTargetSelect(nextTarget: CaptureTarget): void {
		setTarget(nextTarget);
		setIsChangingTarget(false);
	}

	return (
		<DarkScreen>
			{target && hobby && !isChangingTarget ? (
				<CaptureView
					hobbyName={hobby.name}
					sessionId={target.sessionId}
					settings={settings}
					resolveSessionId={() => resolveSessionId(target)}
					onSettingsChange={updateSettings}
					onChangeTarget={
						fixedSessionId === undefined ? () => setIsChangingTarget(true) : undefined
					}
				/>
			) : (
				<TargetPicker
					onSelect={handleTargetSelect}
					onCancel={hobby ? () => setIsChangingTarget(false) : undefined}
				/>
			)}
		</DarkScreen>
	);
}
