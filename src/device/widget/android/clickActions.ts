import type { ClickActionProps } from "react-native-android-widget";
import type { WidgetLink } from "@/services/widget";

export const COMPLETE_SESSION_ACTION = "COMPLETE_SESSION";

/** The library's native code handles OPEN_URI, without starting a task. */
export function buildLinkAction({ url, label }: WidgetLink): ClickActionProps {
	return { clickAction: "OPEN_URI", clickActionData: { uri: url }, accessibilityLabel: label };
}

export function buildCompletionAction(sessionId: string, label: string): ClickActionProps {
	return {
		clickAction: COMPLETE_SESSION_ACTION,
		clickActionData: { sessionId },
		accessibilityLabel: label,
	};
}
