import { Alert } from "react-native";
import type { ConfirmationRequest } from "@/services/system";

export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
	return new Promise((resolve) => {
		Alert.alert(
			request.title,
			request.message,
			[
				{ text: request.cancelLabel, style: "cancel", onPress: () => resolve(false) },
				{ text: request.confirmLabel, style: "destructive", onPress: () => resolve(true) },
			],
			{ cancelable: true, onDismiss: () => resolve(false) },
		);
	});
}
