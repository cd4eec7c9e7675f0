import { useReducer } from "react";
import type { FilterId } from "@/domain/media/filters";
import type { CameraPreviewProps } from "@/services/media";

export type CameraSettings = Pick<CameraPreviewProps, "mode" | "facing" | "zoom"> & {
	filterId: FilterId;
	selfTimerSec: 0 | 3 | 10;
	hasGrid: boolean;
};

export type UpdateCameraSettings = (changes: Partial<CameraSettings>) => void;

const INITIAL_SETTINGS: CameraSettings = {
	mode: "photo",
	facing: "back",
	zoom: 0,
	filterId: "original",
	selfTimerSec: 0,
	hasGrid: false,
};

export function useCameraSettings(): [CameraSettings, UpdateCameraSettings] {
	return useReducer((settings, changes) => ({ ...settings, ...changes }), INITIAL_SETTINGS);
}
