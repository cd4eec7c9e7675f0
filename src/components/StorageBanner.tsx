import type { ReactNode } from "react";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { acknowledgeCorruptData } from "@/store/actions/noticeActions";
import Banner from "./Banner";

export default function StorageBanner(): ReactNode {
	const store = useUserStore();
	const hasWriteError = useUserState((state) => state.hasWriteError);
	const hasCorruptData = useUserState((state) => state.hasCorruptData);

	if (hasWriteError) {
		return (
			<Banner
				isFloating
				icon="alert-circle-outline"
				message={getText("failure.write")}
				action={{ label: getText("common.retry"), onPress: store.flushWrites }}
			/>
		);
	}
	if (hasCorruptData) {
		return (
			<Banner
				isFloating
				icon="alert-circle-outline"
				message={getText("failure.corrupt")}
				action={{ label: getText("common.ok"), onPress: () => acknowledgeCorruptData(store) }}
			/>
		);
	}
	return null;
}
