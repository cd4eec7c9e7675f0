import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useStore } from "zustand";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserRuntime, useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { useTheme } from "@/theme/ThemeContext";

export default function FirstDownloadScreen(): ReactNode {
	const { account } = useRuntime();
	const { sync } = useUserRuntime();
	const { status, failureKind } = useStore(sync);
	const { colors } = useTheme();
	const count = useUserState((state) => state.downloadedSessionCount);

	return (
		<Screen>
			{status === "failed" && failureKind !== null ? (
				<EmptyState
					icon="cloud-offline-outline"
					title={getText("auth.downloadTitle")}
					message={getText(`backup.failure.${failureKind}`)}
					action={{ label: getText("common.retry"), onPress: sync.syncNow }}
				/>
			) : (
				<EmptyState
					illustration={<ActivityIndicator size="large" color={colors.primary} />}
					title={getText("auth.downloadTitle")}
					message={getText("auth.downloadProgress", { count })}
				/>
			)}
			<Button variant="plain" label={getText("settings.signOut")} onPress={account.signOut} />
		</Screen>
	);
}
