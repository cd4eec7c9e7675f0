import {
	createNativeStackNavigator,
	type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { SignedInParams } from "@/types/navigation";

export const Stack = createNativeStackNavigator<SignedInParams>();

// A screen that can open from a modal must be one too, or iOS shows it underneath.

export const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: "modal" };
export const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
	presentation: "fullScreenModal",
};
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
	presentation: "transparentModal",
	animation: "fade",
};
