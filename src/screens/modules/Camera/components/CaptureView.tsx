import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import PermissionGate from "@/components/media/PermissionGate";
import { useSuspendedSound } from "@/hooks/useSuspendedSound";
import type { CameraHandle } from "@/services/media";
import type { CameraSettings, UpdateCameraSettings } from "../hooks/useCameraSettings";
import { useShutter } from "../hooks/useShutter";
import CameraControls from "./CameraControls";
import CameraHeader from "./CameraHeader";
import Viewfinder from "./Viewfinder";

type Props = {
	hobbyName: string;
	sessionId: string | null;
	settings: CameraSettings;
	resolveSessionId: () => string;
	onSettingsChange: UpdateCameraSettings;
	onChangeTarget?: () => void;
};

export default function CaptureView({
	hobbyName,
	sessionId,
	settings,
	resolveSessionId,
	onSettingsChange,
	onChangeTarget,
}: Props): ReactNode {
	const cameraRef = useRef<CameraHandle>(null);
	const [isReady, setIsReady] = useState(false);
	const shutter = useShutter(cameraRef, settings, resolveSessionId);
	const isVideoMode = settings.mode === "video";
	useSuspendedSound(isVideoMode);

	const commonProps = { settings, shutter, onChange: onSettingsChange };
	const viewfinder = (
		<Viewfinder {...commonProps} cameraRef={cameraRef} onReadyChange={setIsReady} />
	);
	return (
		<>
			<CameraHeader {...commonProps} hobbyName={hobbyName} onChangeTarget={onChangeTarget} />
			<PermissionGate name="camera">
				<View style={styles.viewfinder}>
					{isVideoMode ? (
						<PermissionGate name="microphone">{viewfinder}</PermissionGate>
					) : (
						viewfinder
					)}
				</View>
				<CameraControls {...commonProps} sessionId={sessionId} isReady={isReady} />
			</PermissionGate>
		</>
	);
}

const styles = StyleSheet.create({
	viewfinder: { flex: 1 },
});
