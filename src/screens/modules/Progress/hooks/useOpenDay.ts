import { useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { useUserStore } from "@/hooks/useUserStore";
import { storeComputedSession } from "@/store/actions/sessionActions";

/** Returns a function that opens a day's only session, or a picker if it has several. */
export function useOpenDay(): (date: CalendarDate, sessions: readonly Session[]) => void {
	const navigation = useNavigation();
	const store = useUserStore();
	return (date, sessions) => {
		sessions.forEach((session) => storeComputedSession(store, session));
		const [session] = sessions;
		if (sessions.length > 1) {
			navigation.navigate("DaySessions", { date, sessionIds: sessions.map(({ id }) => id) });
		} else if (session) {
			navigation.navigate("Record", { sessionId: session.id });
		}
	};
}
