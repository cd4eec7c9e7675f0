import { useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";

/** Returns a function that opens a day's only session, or a picker if it has several. */
export function useOpenDay(): (date: CalendarDate, sessions: readonly Session[]) => void {
	const navigation = useNavigation();
	return (date, sessions) => {
		const [session] = sessions;
		if (sessions.length > 1) {
			navigation.navigate("DaySessions", { date, sessionIds: sessions.map(({ id }) => id) });
		} else if (session) {
			navigation.navigate("Record", { sessionId: session.id });
		}
	};
}
