import type { ReactNode } from "react";
import { useToday, useUserState, useUserStore } from "@/hooks/useUserStore";
import { formatShortDate } from "@/i18n/formatDate";
import { formatDuration } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { acknowledgeReplacedDuration } from "@/store/actions/noticeActions";
import { selectSession, selectSessionHobby } from "@/store/selectors/sessionSelectors";
import Banner from "./Banner";

/** Tells the user, one session at a time, that another phone's duration replaced this phone's. */
export default function ReplacedDurationBanner(): ReactNode {
	const store = useUserStore();
	const today = useToday();
	const session = useUserState((state) =>
		state.notices.replacedDurationSessionIds
			.flatMap((sessionId) => selectSession(state, sessionId) ?? [])
			.find(({ replacedDurationSec }) => replacedDurationSec !== null),
	);
	const hobby = useUserState((state) => session && selectSessionHobby(state, session.id));

	if (!session || !hobby) {
		return null;
	}
	return (
		<Banner
			isFloating
			icon="sync-outline"
			message={getText("session.durationReplaced", {
				name: hobby.name,
				date: formatShortDate(session.practiceDate ?? today, today),
				duration: formatDuration(session.durationSec),
				replacedDuration: formatDuration(session.replacedDurationSec),
			})}
			action={{
				label: getText("common.ok"),
				onPress: () => acknowledgeReplacedDuration(store, session.id),
			}}
		/>
	);
}
