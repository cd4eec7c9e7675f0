import type { ReactNode } from "react";
import { useStore } from "zustand";
import Banner from "@/components/Banner";
import { useServices } from "@/hooks/useRuntime";
import { useUserRuntime, useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectHasReminders } from "@/store/selectors/hobbySelectors";

export default function NotificationBanner(): ReactNode {
	const { lifecycle } = useServices();
	const { permissionStatus } = useStore(useUserRuntime().reminders);
	const hasReminders = useUserState(selectHasReminders);
	// Android reports a first denial as undetermined, because it would show its prompt once more.
	const isBlocked =
		permissionStatus === "denied" || (permissionStatus === "undetermined" && hasReminders);
	return (
		isBlocked && (
			<Banner
				icon="notifications-off-outline"
				message={getText("notifications.denied")}
				action={{ label: getText("common.openSettings"), onPress: lifecycle.openSystemSettings }}
			/>
		)
	);
}
