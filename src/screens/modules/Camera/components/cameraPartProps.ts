import type { CameraSettings, UpdateCameraSettings } from "../hooks/useCameraSettings";
import type { Shutter } from "../hooks/useShutter";

export type CameraPartProps = {
	settings: CameraSettings;
	shutter: Shutter;
	onChange: UpdateCameraSettings;
};
