import type { TimeOfDay } from "@whittle/contract/primitives";
import { updateRecord } from "@/domain/records";
import { markPending } from "../storedRecords";
import type { UserStore } from "../userStore";

export function setDailyReminderTime(store: UserStore, dailyReminderTime: TimeOfDay | null): void {
	store.setState(({ user }) => ({
		user: markPending(updateRecord(user, { dailyReminderTime }, store.getNow())),
	}));
}

export function acknowledgeCorruptData(store: UserStore): void {
	store.setState({ hasCorruptData: false });
}
