import { Camera } from "expo-camera";
import type { PermissionName } from "@/services/media";

const PERMISSION_METHODS = {
	camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
	microphone: {
		get: Camera.getMicrophonePermissionsAsync,
		request: Camera.requestMicrophonePermissionsAsync,
	},
};

export async function checkPermission(name: PermissionName, canPrompt: boolean): Promise<boolean> {
	const { granted } = await PERMISSION_METHODS[name][canPrompt ? "request" : "get"]();
	return granted;
}
