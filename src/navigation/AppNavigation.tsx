import type { ReactNode } from "react";
import { useStore } from "zustand";
import RecoveryView from "@/components/RecoveryView";
import { useRuntime } from "@/hooks/useRuntime";
import { UserRuntimeContext } from "@/hooks/useUserStore";
import AuthStack from "./AuthStack";
import MainStack from "./MainStack";

export default function AppNavigation(): ReactNode {
	const { account } = useRuntime();
	const { status, userRuntime } = useStore(account);

	if (status === "loadFailed") {
		return <RecoveryView failure="load" onRetry={account.restoreAccount} />;
	}
	if (!userRuntime) {
		return <AuthStack />;
	}
	return (
		<UserRuntimeContext value={userRuntime}>
			<MainStack key={userRuntime.instanceId} />
		</UserRuntimeContext>
	);
}
