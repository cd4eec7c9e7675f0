import { isEqual, omit, sortBy } from "lodash";
import { isNotDeleted } from "@/domain/records";
import { selectSession } from "@/store/selectors/sessionSelectors";
import { selectHasUnsyncedData } from "@/store/selectors/syncSelectors";
import { listRecords } from "@/utils/recordIndex";
import { createHttpClient } from "@dev/testing/server/apiClient";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { simulateHistory } from "./simulateHistory";

const MAX_ROUND_COUNT = 5;
/** These have different dates at all times. */
const TIME_ZONES = ["Pacific/Kiritimati", "Pacific/Pago_Pago"];

/** Syncs the phones in turn, each in its own time zone. Resolves to whether they stop writing. */
async function syncUntilAtRest(phones) {
	for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
		const revision = Math.max(...phones.map(({ store }) => store.getState().phone.seenRevision));
		for (const [index, phone] of phones.entries()) {
			setTimeZone(TIME_ZONES[index % TIME_ZONES.length]);
			await phone.syncRecords();
		}
		if (
			phones.every(
				({ store }) =>
					store.getState().phone.seenRevision === revision &&
					!selectHasUnsyncedData(store.getState()),
			)
		) {
			return true;
		}
	}
	return false;
}

function listSyncedRecords({ store }) {
	const { user, hobbies, timeOff, sessions, media } = store.getState();
	const records = [
		...hobbies,
		...timeOff,
		...listRecords(sessions.byShard),
		...listRecords(media.byShard),
	].filter(isNotDeleted);
	return [user, ...sortBy(records, "id")].map((record) => omit(record, "localPath", "syncError"));
}

async function isItemStored(state, client, { kind, value, session: { id } }) {
	const session = selectSession(state, id);
	const checks = {
		line: () => session.note.split("\n").includes(value),
		completion: () => session.status === "done",
		duration: () => session.durationSource === "typed",
		photo: async () => (await client.downloadFile(value)).status === 200,
	};
	return session !== undefined && checks[kind]();
}

/** Simulates `history`, and returns what holds of the phones and the server afterwards. */
export async function checkHistory(history) {
	const { auth, phones, items } = await simulateHistory(history);
	const isAtRest = await syncUntilAtRest(phones);
	const state = phones.at(-1).store.getState();
	const client = createHttpClient(server.url).createUserClient(auth);
	const storedFlags = await Promise.all(items.map((item) => isItemStored(state, client, item)));
	const lines = listRecords(state.sessions.byShard).flatMap(({ note }) =>
		note.split("\n").filter(Boolean),
	);
	return {
		isAtRest,
		hasConverged: phones.every((phone) =>
			isEqual(listSyncedRecords(phone), listSyncedRecords(phones[0])),
		),
		lostItems: items
			.filter((_item, index) => !storedFlags[index])
			.map(({ kind, stepIndex }) => `${kind} of step ${stepIndex}`),
		repeatedLines: lines.filter((line, index) => lines.indexOf(line) !== index),
	};
}
